import { View } from 'react-native'
import { useTranslation } from 'react-i18next'
import { useTheme } from 'react-native-paper'
import { IconAction } from '../../components'
import { centred, themedStyles, TOUCH_TARGET } from '../../theme'
import RecordButton from './RecordButton'
import useRecorder from './useRecorder'

export const CONTROLS_THICKNESS = 108

const ZOOM_STEP = 1 / 8

/** Swap, record and zoom: along the bottom edge, or the right one if `isVertical`. */
const Controls = ({ isVertical, onStart }) => {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const styles = useStyles()
  const [recorder, { boxId, swapped, zoom }] = useRecorder()

  return (
    <View style={[styles.controls, isVertical ? styles.vertical : styles.horizontal]}>
      <View style={styles.end}>
        {boxId && (
          <IconAction
            icon="swap-horizontal"
            label={t('common.swapSides')}
            color={swapped ? colors.onPrimary : colors.onSurface}
            style={swapped ? styles.swapped : styles.onPicture}
            onPress={recorder.swapSides}
          />
        )}
      </View>
      <RecordButton onStart={onStart} />
      <View style={styles.end}>
        <View style={[styles.onPicture, !isVertical && styles.zoomHorizontal]}>
          <IconAction
            icon="magnify-plus-outline"
            label={t('recorder.zoomIn')}
            disabled={zoom === 1}
            onPress={() => recorder.sendEvent('zoomChanged', zoom + ZOOM_STEP)}
          />
          <IconAction
            icon="magnify-minus-outline"
            label={t('recorder.zoomOut')}
            disabled={zoom === 0}
            onPress={() => recorder.sendEvent('zoomChanged', zoom - ZOOM_STEP)}
          />
        </View>
      </View>
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  controls: { position: 'absolute', right: 0, bottom: 0, alignItems: 'center' },
  vertical: { top: 0, width: CONTROLS_THICKNESS },
  horizontal: { left: 0, height: CONTROLS_THICKNESS, flexDirection: 'row' },
  end: { ...centred, flex: 1 },
  onPicture: { borderRadius: TOUCH_TARGET / 2, backgroundColor: colors.stageScrim },
  swapped: { backgroundColor: colors.primary },
  zoomHorizontal: { flexDirection: 'row-reverse' },
}))

export default Controls
