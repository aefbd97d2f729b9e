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
 */

const LOAD_TIMEOUT_MS = 10 * SECOND
const RETRY_DELAY_MS = 500

async function loadDuration(uri) {
  const player = createVideoPlayer(uri)
  let subscriptions = []
  let timer
  try {
    return await new Promise((resolve, reject) => {
      const timeoutError = new Error(`Loading ${uri} timed out after ${LOAD_TIMEOUT_MS} ms`)
      timer = setTimeout(() => reject(timeoutError), LOAD_TIMEOUT_MS)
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

/** Waits at least RETRY_DELAY_MS, and for as long as the app is in the background. */
async function waitBeforeRetry() {
  do {
    await new Promise((resolve) => setTimeout(resolve, RETRY_DELAY_MS))
  } while (AppState.currentState === 'background')
}

/** @type {Videos} */
export const videos = {
  async readDuration(uri) {
    const tryLoading = () => loadDuration(uri).catch(createErrorLogger(`Loading ${uri}`, 0))
    const durationMs = await tryLoading()
    if (durationMs) return durationMs
    // iOS can fail to load a valid file in the background or just after a phone call.
    await waitBeforeRetry()
    return tryLoading()
  },

  createThumbnail: (uri, timeMs) =>
    getThumbnailAsync(uri, { time: Math.round(timeMs), quality: 0.5 }),
}
