import { StyleSheet, View } from 'react-native'
import { useTranslation } from 'react-i18next'
import { Text, ThemeProvider } from 'react-native-paper'
import { centred, themes } from '../../theme'
import Icon from '../controls/Icon'
import { bandLayout } from './layout'
import Scoreboard from './Scoreboard'

const { colors } = themes.dark
const MIN_WIDTH = 270
const BAND_RATIO = 8.5

/** The score band for a picture of this width, live or replayed. A null `bout` is no signal. */
const ScoreOverlay = ({ bout, swapped, pictureWidth }) => {
  const { t } = useTranslation()
  const width = Math.min(Math.max(pictureWidth * 0.52, MIN_WIDTH), pictureWidth * 0.92)
  const height = width / BAND_RATIO

  return (
    <ThemeProvider theme={themes.dark}>
      <View
        testID="overlay"
        style={[styles.band, { padding: height / 8, borderRadius: height / 3.5 }]}
      >
        <View style={[{ width, height }, !bout && styles.noSignal]}>
          {bout ? (
            <Scoreboard
              bout={bout}
              width={width}
              height={height}
              layOut={bandLayout}
              swapped={swapped}
            />
          ) : (
            <>
              <Icon name="signal-off" size={height * 0.6} color={colors.warning} />
              <Text variant="titleMedium" allowFontScaling={false}>
                {t('board.noSignal')}
              </Text>
            </>
          )}
        </View>
      </View>
    </ThemeProvider>
  )
}

const styles = StyleSheet.create({
  band: { alignSelf: 'center', backgroundColor: colors.stageScrim },
  noSignal: { ...centred, flexDirection: 'row', gap: 8 },
})

export default ScoreOverlay
