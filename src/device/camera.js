import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react'
import { Linking, Platform, StyleSheet } from 'react-native'
import { Camera, CameraView } from 'expo-camera'
import { getOrientationAsync } from 'expo-screen-orientation'
import { VIDEO_BITS_PER_SECOND } from '../recordings'

// On Android, an unmounting CameraView unbinds all cameras. The next one must mount after that.
const MOUNT_DELAY_MS = 150
const ORIENTATION_POLL_INTERVAL_MS = 400

// The library's zoom is a power of the lens's maximum on iOS, and a share of it on Android.
// Both are cut off near 5×, past which a strip is a blur.
function lensZoom(zoom) {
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

/**
 * The camera preview. `zoom` ranges from 0 to 1, and `ref` receives `{ record, stop }`.
 * After `onOrientationChange`, remount the component, or the video has the wrong rotation.
 */
const Viewfinder = ({ ref, zoom, onReady, onError, onOrientationChange }) => {
  const view = useRef(null)
  const [hasMountDelayElapsed, setHasMountDelayElapsed] = useState(false)

  useAndroidOrientationPolling(onOrientationChange)
  useEffect(() => {
    const timer = setTimeout(() => setHasMountDelayElapsed(true), MOUNT_DELAY_MS)
    return () => clearTimeout(timer)
  }, [])

  useImperativeHandle(ref, () => ({
    // iOS ignores the bitrate unless a codec is named.
    record: () => view.current.recordAsync({ codec: 'avc1' }),
    stop: () => view.current?.stopRecording(),
  }))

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
      zoom={lensZoom(zoom)}
      onCameraReady={onReady}
      onMountError={onError}
    />
  )
}

async function grantsBoth(ofCamera, ofMicrophone) {
  return (await ofCamera()).granted && (await ofMicrophone()).granted
}

export const camera = {
  Viewfinder,
  hasAccess: () =>
    grantsBoth(Camera.getCameraPermissionsAsync, Camera.getMicrophonePermissionsAsync),
  requestAccess: () =>
    grantsBoth(Camera.requestCameraPermissionsAsync, Camera.requestMicrophonePermissionsAsync),
  openSettings: () => Linking.openSettings(),
}
