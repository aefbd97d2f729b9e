import { useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useTranslation } from 'react-i18next'
import { Portal } from 'react-native-paper'
import { useSelector } from 'react-redux'
import { getLiveBout } from '../../boxes'
import { ConfirmDialog, ScoreOverlay } from '../../components'
import { useBox, useServices } from '../../hooks'
import { selectRecorder } from '../../redux'
import Controls, { CONTROLS_THICKNESS } from './Controls'
import TopBar from './TopBar'
import useFilming from './useFilming'

const LiveOverlay = ({ pictureSize }) => {
  const { boxId, swapped } = useSelector(selectRecorder)
  const bout = useBox(boxId, getLiveBout)
  return boxId && <ScoreOverlay bout={bout} recording={{ swapped }} pictureSize={pictureSize} />
}

/** The camera's picture, with the live overlay and the controls over it. */
const Studio = ({ size }) => {
  const { t } = useTranslation()
  const { Viewfinder } = useServices().camera
  const isLandscape = size.width > size.height
  const { cameraKey, ...filming } = useFilming(isLandscape)
  const camera = useRef(null)
  const [report, setReport] = useState({})
  const [zoom, setZoom] = useState(0)
  const cameraState = report.cameraKey === cameraKey ? report.state : 'starting'

  return (
    <>
      <Viewfinder
        key={cameraKey}
        ref={camera}
        zoom={zoom}
        onOrientationChange={filming.remountIdleCamera}
        onReady={() => setReport({ cameraKey, state: 'ready' })}
        onError={() => setReport({ cameraKey, state: 'failed' })}
      />
      <TopBar hasCameraFailed={cameraState === 'failed'} />
      <View style={[styles.overlay, !isLandscape && styles.aboveControls]}>
        <LiveOverlay pictureSize={size} />
      </View>
      <Controls
        isUpright={isLandscape}
        isCameraReady={cameraState === 'ready'}
        zoom={zoom}
        onZoom={setZoom}
        onStart={() => filming.start(camera.current)}
        onStop={filming.stop}
      />
      <Portal>
        {filming.isAskingToLeave && (
          <ConfirmDialog
            title={t('recorder.leaveQuestion')}
            help={t('recorder.leaveHelp')}
            closeLabel={t('recorder.keepRecording')}
            confirmLabel={t('recorder.leaveConfirm')}
            isDestructive={false}
            onConfirm={filming.stopAndLeave}
            onClose={filming.stay}
          />
        )}
      </Portal>
    </>
  )
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', bottom: 12, alignSelf: 'center' },
  aboveControls: { bottom: CONTROLS_THICKNESS + 4 },
})

export default Studio
