const STOP_INTERVAL_MS = 500
// Counted rather than timed, since timers stand still while the app is in the background.
const STOP_ATTEMPTS = 16

/**
 * One run of the camera. Whatever the camera's own promise does, `ended` resolves, to
 * `{ uri }` if it told where the file is, `{ isHung: true }` if it never answered, or `{}`.
 */
export function startTake(camera) {
  let stopper = null
  let giveUp

  const answer = camera.record().then(
    (video) => ({ uri: video?.uri }),
    () => ({}),
  )
  const silence = new Promise((resolve) => (giveUp = () => resolve({ isHung: true })))

  return {
    ended: Promise.race([answer, silence]).finally(() => clearInterval(stopper)),

    stop() {
      let attempts = 0
      camera.stop()
      // A stop that comes before the camera has started is lost, so it is repeated.
      stopper = setInterval(
        () => (++attempts < STOP_ATTEMPTS ? camera.stop() : giveUp()),
        STOP_INTERVAL_MS,
      )
    },
  }
}
