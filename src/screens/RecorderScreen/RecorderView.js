import { useEffect, useRef } from 'react'
import { StyleSheet, View } from 'react-native'
import { getLiveBout } from '../../boxes'
import { ScoreOverlay } from '../../components'
import { useBox, useServices } from '../../hooks'
import { logError } from '../../logger'
import { isRecorderBusy } from '../../recordings'
import Controls, { CONTROLS_THICKNESS } from './Controls'
import ExitGuard from './ExitGuard'
import TopBar from './TopBar'
import useRecorder from './useRecorder'

const LiveOverlay = ({ pictureSize }) => {
  const { feed } = useServices()
  const [recorder, { boxId, swapped }] = useRecorder()
  const bout = useBox(boxId, getLiveBout)
  useEffect(
    () =>
      feed.subscribe(boxId, {
        onIdChange: (nextId) => recorder.sendEvent('boxIdChanged', { boxId: nextId }),
      }),
    [feed, recorder, boxId],
  )
  return <ScoreOverlay bout={bout} recording={{ swapped }} pictureSize={pictureSize} />
}

/** The camera's picture, with the live overlay and the controls over it. */
const RecorderView = ({ size }) => {
  const { camera, screen } = useServices()
  const [recorder, state] = useRecorder()
  const cameraHandle = useRef(null)
  const isLandscape = size.width > size.height
  const orientationMode = isRecorderBusy(state) ? 'locked' : 'camera'

  useEffect(() => screen.setOrientationMode(orientationMode), [screen, orientationMode])
  useEffect(() => () => screen.setOrientationMode('system'), [screen])
  // Android fixes a video's rotation when the camera mounts. A recording camera ignores this event.
  useEffect(() => () => void recorder.sendEvent('cameraInvalidated'), [recorder, isLandscape])

  function handleCameraError(error) {
    logError('Opening the camera', error)
    recorder.sendEvent('cameraFailed')
  }

  return (
    <>
      <camera.Viewfinder
        key={state.cameraKey}
        ref={cameraHandle}
        zoom={state.zoom}
        onOrientationChange={() => recorder.sendEvent('cameraInvalidated')}
        onReady={() => recorder.sendEvent('cameraOpened')}
        onError={handleCameraError}
      />
      <TopBar />
      <View style={[styles.overlay, !isLandscape && styles.aboveControls]}>
        {state.boxId && <LiveOverlay pictureSize={size} />}
      </View>
      <Controls
        isVertical={isLandscape}
        onStart={() => recorder.startRecording(cameraHandle.current, isLandscape ? 16 / 9 : 9 / 16)}
      />
      <ExitGuard />
    </>
  )
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', bottom: 12, alignSelf: 'center' },
  aboveControls: { bottom: CONTROLS_THICKNESS + 4 },
})

export default RecorderView
