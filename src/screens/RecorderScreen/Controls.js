import { View } from 'react-native'
import { useTranslation } from 'react-i18next'
import { useTheme } from 'react-native-paper'
import { useDispatch, useSelector } from 'react-redux'
import { IconAction } from '../../components'
import { recorderSidesSwapped, selectRecorder } from '../../redux'
import { centred, themedStyles, TOUCH_TARGET } from '../../theme'
import Shutter from './Shutter'

export const CONTROLS_THICKNESS = 108

const ZOOM_STEP = 1 / 8

/** Swap, shutter and zoom: along the bottom edge, or upright along the right one. */
const Controls = ({ isUpright, zoom, onZoom, ...shutter }) => {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const styles = useStyles()
  const dispatch = useDispatch()
  const { boxId, swapped } = useSelector(selectRecorder)

  return (
    <View style={[styles.controls, isUpright ? styles.upright : styles.lying]}>
      <View style={styles.end}>
        {boxId && (
          <IconAction
            icon="swap-horizontal"
            label={t('common.swapSides')}
            color={swapped ? colors.onPrimary : colors.onSurface}
            style={swapped ? styles.swapped : styles.onPicture}
            onPress={() => dispatch(recorderSidesSwapped())}
          />
        )}
      </View>
      <Shutter {...shutter} />
      <View style={styles.end}>
        <View style={[styles.onPicture, !isUpright && styles.zoomLying]}>
          <IconAction
            icon="magnify-plus-outline"
            label={t('recorder.zoomIn')}
            disabled={zoom === 1}
            onPress={() => onZoom(zoom + ZOOM_STEP)}
          />
          <IconAction
            icon="magnify-minus-outline"
            label={t('recorder.zoomOut')}
            disabled={zoom === 0}
            onPress={() => onZoom(zoom - ZOOM_STEP)}
          />
        </View>
      </View>
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  controls: { position: 'absolute', right: 0, bottom: 0, alignItems: 'center' },
  upright: { top: 0, width: CONTROLS_THICKNESS },
  lying: { left: 0, height: CONTROLS_THICKNESS, flexDirection: 'row' },
  end: { ...centred, flex: 1 },
  onPicture: { borderRadius: TOUCH_TARGET / 2, backgroundColor: colors.stageScrim },
  swapped: { backgroundColor: colors.primary },
  zoomLying: { flexDirection: 'row-reverse' },
}))

export default Controls
