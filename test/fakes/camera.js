// expo-camera: it starts late, loses a stop that comes before then, and leaves its file on failure.
// Android fixes a video's rotation from the display when the camera mounts.
import { randomUUID } from 'node:crypto'
import { Component } from 'react'
import { getDisplayOrientation } from './display'
import { writeToCache } from './fileSystem'
import { phone } from './phone'

const VIDEO_SIZE = 60e6

const createPermissionGetter = (name) => async () => ({
  granted: phone.camera.granted.includes(name),
})

export const Camera = {
  getCameraPermissionsAsync: createPermissionGetter('camera'),
  requestCameraPermissionsAsync: createPermissionGetter('camera'),
  getMicrophonePermissionsAsync: createPermissionGetter('microphone'),
  requestMicrophonePermissionsAsync: createPermissionGetter('microphone'),
}

export const nativeCamera = {
  record(options) {
    const { camera } = phone
    const firstFrameMs = performance.now() + camera.startDelayMs
    const file = {
      modifiedAt: Date.now(),
      size: VIDEO_SIZE,
      orientation: camera.view?.orientation,
      hasSound: camera.view?.hasMicrophone,
    }
    const uri = writeToCache('Camera', `${randomUUID()}.${camera.extension}`, file)
    camera.captureCount++

    return new Promise((resolve, reject) => {
      const capture = {
        options,
        file,
        hasStarted: () => performance.now() >= firstFrameMs,
        closeFile() {
          if (file.durationMs !== undefined) return
          file.durationMs = Math.max(performance.now() - firstFrameMs, 0)
          file.modifiedAt = Date.now()
          if (file.durationMs === 0) file.size = 0
        },
        end(result = { uri }) {
          capture.closeFile()
          resolve(result ?? undefined)
        },
        fail() {
          capture.closeFile()
          reject(new Error('Video recording failed'))
        },
      }
      camera.capture = capture
    })
  },

  stop() {
    const { capture, onStop = 'end' } = phone.camera
    if (capture.hasStarted()) capture[onStop]?.()
  },
}

export class CameraView extends Component {
  recordAsync = nativeCamera.record
  stopRecording = nativeCamera.stop

  componentDidMount() {
    phone.camera.view = this
    this.orientation = getDisplayOrientation()
    // On iOS, a video player that is still alive holds the audio session.
    this.hasMicrophone = phone.players.every(({ isReleased }) => isReleased)
    setTimeout(() => {
      // A busy camera on Android reports nothing. iOS reports readiness even after an error.
      if (phone.failing.cameraMount) this.props.onMountError({ message: 'Camera unavailable' })
      if (!phone.failing.cameraBusy) this.props.onCameraReady()
    }, 300)
  }

  componentWillUnmount() {
    phone.camera.capture?.fail()
  }

  render() {
    return null
  }
}
