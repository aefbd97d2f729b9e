import { createErrorLogger } from '../../logger'

const STOP_INTERVAL_MS = 500
// Counted rather than timed, because timers do not run while the app is in the background.
const MAX_STOP_ATTEMPTS = 16

/**
 * Starts the camera. Whatever the camera's own promise does, `result` resolves: to the file's URI,
 * or to undefined if the camera failed, never answered or did not report one.
 */
export function startCameraCapture(camera) {
  let stopTimer = null
  let resolveTimeout

  const cameraResult = camera
    .record()
    .then((video) => video?.uri, createErrorLogger('Recording a video'))
  const timeout = new Promise((resolve) => (resolveTimeout = resolve))

  return {
    result: Promise.race([cameraResult, timeout]).finally(() => clearInterval(stopTimer)),

    stop() {
      let attemptCount = 0
      camera.stop()
      // A stop that comes before the camera has started is lost, so it is repeated.
      stopTimer = setInterval(
        () => (++attemptCount < MAX_STOP_ATTEMPTS ? camera.stop() : resolveTimeout()),
        STOP_INTERVAL_MS,
      )
    },
  }
}
