import { AppState } from 'react-native'
import { createVideoPlayer } from 'expo-video'
import { getThumbnailAsync } from 'expo-video-thumbnails'
import { SECOND } from '../time'
import { createErrorLogger } from '../logger'

/**
 * @typedef {object} Videos
 * @property {(uri: string) => Promise<number>} readDuration In ms, or 0 if it cannot be played.
 * @property {(uri: string, timeMs: number) => Promise<object>} createThumbnail Resolves to the
 *   `{ uri, width, height }` of a JPEG in the cache.
 * @property {(isInUse: boolean) => void} setCameraInUse While it is, `readDuration` waits, because
 *   on iOS any player keeps the microphone from the camera.
 */

const LOAD_TIMEOUT_MS = 10 * SECOND
const RETRY_DELAY_MS = 500

/** Resolves to null if `signal` aborts first. */
async function loadDuration(uri, signal) {
  const player = createVideoPlayer(uri)
  let subscriptions = []
  let timer
  try {
    return await new Promise((resolve, reject) => {
      const timeoutError = new Error(`Loading ${uri} timed out after ${LOAD_TIMEOUT_MS} ms`)
      timer = setTimeout(() => reject(timeoutError), LOAD_TIMEOUT_MS)
      signal.addEventListener('abort', () => resolve(null))
      subscriptions = [
        player.addListener('sourceLoad', ({ duration }) => {
          if (duration > 0) resolve(Math.round(duration * SECOND))
        }),
        player.addListener('statusChange', ({ status, error }) => {
          if (status === 'readyToPlay') resolve(Math.round(player.duration * SECOND))
          if (status === 'error') reject(error)
        }),
      ]
    })
  } finally {
    clearTimeout(timer)
    subscriptions.forEach((subscription) => subscription.remove())
    player.release()
  }
}

/** @returns {Videos} */
export function createVideos() {
  // Aborted for as long as the camera is in use.
  let loadController = new AbortController()

  async function waitBeforeRetry() {
    do {
      await new Promise((resolve) => setTimeout(resolve, RETRY_DELAY_MS))
    } while (AppState.currentState === 'background' || loadController.signal.aborted)
  }

  async function tryLoading(uri) {
    const { signal } = loadController
    const durationMs = signal.aborted
      ? null
      : await loadDuration(uri, signal).catch(createErrorLogger(`Loading ${uri}`, 0))
    if (durationMs !== null) return durationMs
    await waitBeforeRetry()
    return tryLoading(uri)
  }

  return {
    async readDuration(uri) {
      const durationMs = await tryLoading(uri)
      if (durationMs) return durationMs
      // iOS can fail to load a valid file in the background or just after a phone call.
      await waitBeforeRetry()
      return tryLoading(uri)
    },

    createThumbnail: (uri, timeMs) =>
      getThumbnailAsync(uri, { time: Math.round(timeMs), quality: 0.5 }),

    setCameraInUse(isInUse) {
      if (isInUse) loadController.abort()
      else if (loadController.signal.aborted) loadController = new AbortController()
    },
  }
}
