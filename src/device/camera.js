import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react'
import { Linking, Platform, StyleSheet } from 'react-native'
import { Camera, CameraView } from 'expo-camera'
import { getOrientationAsync } from 'expo-screen-orientation'
import { VIDEO_BITS_PER_SECOND } from '../recordings'
import { SECOND } from '../time'

/**
 * @typedef {object} Camera
 * @property {Function} Viewfinder The preview component. `zoom` ranges from 0 to 1, and `ref`
 *   receives `{ record, stop }`. It calls `onReady()` or `onError(error)`. After it calls
 *   `onOrientationChange()`, remount it, or the video has the wrong rotation.
 * @property {() => Promise<boolean>} hasAccess To both the camera and the microphone.
 * @property {() => Promise<boolean>} requestAccess
 * @property {() => void} openSettings
 * @property {() => boolean} mustStopInBackground
 */

// On Android, an unmounting CameraView unbinds all cameras. The next one must mount after that.
const MOUNT_DELAY_MS = 150
// A busy camera on Android reports neither readiness nor an error.
const OPEN_TIMEOUT_MS = 6 * SECOND
const ORIENTATION_POLL_INTERVAL_MS = 400

// The library's zoom is a power of the lens's maximum on iOS, and a share of it on Android.
// Both are limited to about 5×, past which a strip is a blur.
function getLensZoom(zoom) {
  if (Platform.OS === 'ios') return zoom * 0.35
  return zoom && 0.1 + zoom * 0.45
}

/** Polls the orientation, because Android emits no event for a 180° rotation. */
function useAndroidOrientationPolling(onOrientationChange) {
  const emitOrientationChange = useEffectEvent(onOrientationChange)
  useEffect(() => {
    if (Platform.OS !== 'android') return
    const initialOrientationPromise = getOrientationAsync()
    const timer = setInterval(async () => {
      const initialOrientation = await initialOrientationPromise
      const orientation = await getOrientationAsync()
      if (orientation !== initialOrientation) emitOrientationChange()
    }, ORIENTATION_POLL_INTERVAL_MS)
    return () => clearInterval(timer)
  }, [])
}

const Viewfinder = ({ ref, zoom, onReady, onError, onOrientationChange }) => {
  const view = useRef(null)
  const [hasMountDelayElapsed, setHasMountDelayElapsed] = useState(false)
  const [isReady, setIsReady] = useState(false)
  const handleOpenTimeout = useEffectEvent(() => {
    if (!isReady) onError(new Error(`The camera did not open within ${OPEN_TIMEOUT_MS} ms`))
  })

  useAndroidOrientationPolling(onOrientationChange)
  useEffect(() => {
    const timers = [
      setTimeout(() => setHasMountDelayElapsed(true), MOUNT_DELAY_MS),
      setTimeout(handleOpenTimeout, OPEN_TIMEOUT_MS),
    ]
    return () => timers.forEach((timer) => clearTimeout(timer))
  }, [])

  useImperativeHandle(ref, () => ({
    // iOS ignores the bitrate unless a codec is named.
    record: async () => view.current.recordAsync({ codec: 'avc1' }),
    stop: () => view.current?.stopRecording(),
  }))

  function handleReady() {
    setIsReady(true)
    onReady()
  }

  if (!hasMountDelayElapsed) return null
  return (
    <CameraView
      ref={view}
      style={StyleSheet.absoluteFill}
      mode="video"
      videoQuality="1080p"
      videoBitrate={VIDEO_BITS_PER_SECOND}
      videoStabilizationMode={Platform.OS === 'android' ? 'off' : 'standard'}
      // iOS then reads the video's rotation from the accelerometer, even under a rotation lock.
      responsiveOrientationWhenOrientationLocked
      zoom={getLensZoom(zoom)}
      onCameraReady={handleReady}
      onMountError={onError}
    />
  )
}

async function areBothGranted(getCameraPermission, getMicrophonePermission) {
  return (await getCameraPermission()).granted && (await getMicrophonePermission()).granted
}

function hasAccess() {
  return areBothGranted(Camera.getCameraPermissionsAsync, Camera.getMicrophonePermissionsAsync)
}

// A request pauses an Android app, and so restarts its Bluetooth scan.
async function requestAccess() {
  if (await hasAccess()) return true
  return areBothGranted(
    Camera.requestCameraPermissionsAsync,
    Camera.requestMicrophonePermissionsAsync,
  )
}

/** @type {Camera} */
export const camera = {
  Viewfinder,
  hasAccess,
  requestAccess,
  openSettings: () => Linking.openSettings(),
  // Android reports the background for a mere dialog, and ends the recording itself when it must.
  mustStopInBackground: () => Platform.OS !== 'android',
}
