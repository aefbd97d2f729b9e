// expo-camera: it starts late, loses a stop that comes before then, and leaves its file on failure.
import { randomUUID } from 'node:crypto'
import { Component } from 'react'
import { writeToCache } from './fileSystem'
import { phone } from './phone'

const permission = (name) => async () => ({ granted: phone.camera.granted.includes(name) })

export const Camera = {
  getCameraPermissionsAsync: permission('camera'),
  requestCameraPermissionsAsync: permission('camera'),
  getMicrophonePermissionsAsync: permission('microphone'),
  requestMicrophonePermissionsAsync: permission('microphone'),
}

export const nativeCamera = {
  record(options) {
    const { camera } = phone
    const firstFrameAt = performance.now() + camera.startDelayMs
    const file = { modifiedAt: Date.now() }
    const uri = writeToCache('Camera', `${randomUUID()}.${camera.extension}`, file)
    camera.takes++

    return new Promise((resolve, reject) => {
      const take = {
        options,
        hasStarted: () => performance.now() >= firstFrameAt,
        closeFile() {
          file.durationMs ??= Math.max(performance.now() - firstFrameAt, 0)
          file.modifiedAt = Date.now()
        },
        end(result = { uri }) {
          take.closeFile()
          resolve(result ?? undefined)
        },
        fail() {
          take.closeFile()
          reject(new Error('Video recording failed'))
        },
      }
      camera.take = take
    })
  },

  stop() {
    const { take, onStop = 'end' } = phone.camera
    if (take.hasStarted()) take[onStop]?.()
  },
}

export class CameraView extends Component {
  recordAsync = nativeCamera.record
  stopRecording = nativeCamera.stop

  componentDidMount() {
    phone.camera.view = this
    setTimeout(phone.failing.cameraMount ? this.props.onMountError : this.props.onCameraReady, 300)
  }

  componentWillUnmount() {
    phone.camera.take?.fail()
  }

  render() {
    return null
  }
}
