import { View } from 'react-native'
import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { ThemeProvider, useTheme } from 'react-native-paper'
import { IconAction } from '../../components'
import { row, themedStyles, themes } from '../../theme'
import SpeedPicker from './SpeedPicker'
import TimelineStrip from './TimelineStrip'
import Transport from './Transport'

// In landscape the controls keep to the top and the side, away from the fencers' feet.
export const TOP_BAND_HEIGHT = 52

export const TopBand = ({ review, onToggleList, children }) => {
  const { t } = useTranslation()
  const { onAppBar } = useTheme().colors
  const styles = useStyles()
  const navigation = useNavigation()

  return (
    <View style={styles.topBand}>
      <IconAction
        icon="arrow-left"
        label={t('common.back')}
        color={onAppBar}
        onPress={navigation.goBack}
      />
      <ThemeProvider theme={themes.dark}>
        <TimelineStrip review={review} isInline />
      </ThemeProvider>
      <IconAction
        icon="format-list-bulleted"
        label={t('player.details')}
        color={onAppBar}
        onPress={onToggleList}
      />
      {children}
    </View>
  )
}

export const SideRail = ({ review }) => {
  const styles = useStyles()
  return (
    <ThemeProvider theme={themes.dark}>
      <View style={styles.rail}>
        <Transport review={review} isVertical />
        <SpeedPicker review={review} />
      </View>
    </ThemeProvider>
  )
}

const useStyles = themedStyles((colors) => ({
  topBand: {
    ...row,
    position: 'absolute',
    width: '100%',
    height: TOP_BAND_HEIGHT,
    paddingHorizontal: 4,
    backgroundColor: colors.stageScrim,
  },
  rail: {
    width: 168,
    marginTop: TOP_BAND_HEIGHT,
    paddingHorizontal: 6,
    justifyContent: 'center',
    gap: 12,
  },
}))
