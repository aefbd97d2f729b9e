import { useState } from 'react'
import { View } from 'react-native'
import { useIsFocused, usePreventRemove } from '@react-navigation/native'
import { StatusBar } from 'expo-status-bar'
import { useTranslation } from 'react-i18next'
import { TouchableRipple, useTheme } from 'react-native-paper'
import { useKeepAwake } from '../../hooks'
import { centred, circle, fill, themedStyles, TOUCH_TARGET } from '../../theme'
import RadioBanner from '../box/RadioBanner'
import Icon from '../controls/Icon'
import Screen from './Screen'

const ExitFullScreenButton = ({ onPress }) => {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const styles = useStyles()
  return (
    <TouchableRipple
      role="button"
      aria-label={t('common.exitFullScreen')}
      borderless
      style={styles.exitTarget}
      onPress={onPress}
    >
      <View style={styles.exitDisc}>
        <Icon name="fullscreen-exit" color={colors.onWell} />
      </View>
    </TouchableRipple>
  )
}

/**
 * A screen of live boxes: it keeps the display on, and has a full-screen mode.
 * `renderAppBar` receives the app bar action that enters that mode.
 */
const RepeaterScreen = ({ renderAppBar, footer, children }) => {
  const { t } = useTranslation()
  const isFocused = useIsFocused()
  const [isFullScreen, setIsFullScreen] = useState(false)
  const exitFullScreen = () => setIsFullScreen(false)
  useKeepAwake()
  usePreventRemove(isFullScreen, exitFullScreen)

  const fullScreenAction = {
    icon: 'fullscreen',
    label: t('common.fullScreen'),
    onPress: () => setIsFullScreen(true),
  }

  return (
    <Screen appBar={!isFullScreen && renderAppBar(fullScreenAction)}>
      <RadioBanner />
      <View style={fill}>
        {children}
        {isFullScreen ? <ExitFullScreenButton onPress={exitFullScreen} /> : footer}
      </View>
      {isFullScreen && isFocused && <StatusBar hidden style="light" />}
    </Screen>
  )
}

const useStyles = themedStyles((colors) => ({
  exitTarget: { ...circle(TOUCH_TARGET), ...centred, position: 'absolute', top: 0, right: 0 },
  exitDisc: {
    ...circle(34),
    ...centred,
    borderWidth: 1,
    borderColor: colors.onWell,
    backgroundColor: colors.housing,
  },
}))

export default RepeaterScreen
