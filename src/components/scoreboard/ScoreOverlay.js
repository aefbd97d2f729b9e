import { StyleSheet, View } from 'react-native'
import { useTranslation } from 'react-i18next'
import { buildOverlayShapes, getOverlaySize } from '../../scoreboard'
import { themes } from '../../theme'
import renderShape from './Shape'

/** The score band over a live or replayed picture. A null `bout` is no signal. */
const ScoreOverlay = ({ bout, recording, pictureSize }) => {
  const { t } = useTranslation()
  const size = getOverlaySize(pictureSize)
  return (
    <View testID="overlay" style={[styles.band, size]}>
      {buildOverlayShapes(bout, recording, size, { colors: themes.dark.colors, t }).map(
        renderShape,
      )}
    </View>
  )
}

const styles = StyleSheet.create({ band: { alignSelf: 'center' } })

export default ScoreOverlay
