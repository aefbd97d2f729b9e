import { useImperativeHandle, useRef } from 'react'
import { Linking, Platform, StyleSheet } from 'react-native'
import { Camera, CameraView } from 'expo-camera'
import { VIDEO_BITS_PER_SECOND } from '../recordings'

// The library's zoom is a power of the lens's maximum on iOS, and a share of it on Android.
// Both are cut off near 5×, past which a strip is a blur.
function lensZoom(zoom) {
  if (Platform.OS === 'ios') return zoom * 0.35
  return zoom && 0.1 + zoom * 0.45
}

/** The live picture. `zoom` runs from 0 to 1, and `ref` gets `{ record, stop }`. */
const Viewfinder = ({ ref, zoom, onReady, onError }) => {
  const view = useRef(null)

  useImperativeHandle(ref, () => ({
    // iOS ignores the bitrate unless a codec is named.
    record: () => view.current.recordAsync({ codec: 'avc1' }),
    stop: () => view.current?.stopRecording(),
  }))

  return (
    <CameraView
      ref={view}
      style={StyleSheet.absoluteFill}
      mode="video"
      videoQuality="1080p"
      videoBitrate={VIDEO_BITS_PER_SECOND}
      videoStabilizationMode={Platform.OS === 'android' ? 'off' : 'standard'}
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
