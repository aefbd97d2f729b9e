import { createVideoPlayer } from 'expo-video'
import { getThumbnailAsync } from 'expo-video-thumbnails'
import { SECOND } from '../time'

const LOAD_TIMEOUT_MS = 10 * SECOND

export const videos = {
  /** Resolves to a file's length in ms, or 0 if it cannot be played. Rejects if it cannot tell. */
  async durationOf(uri) {
    const player = createVideoPlayer(uri)
    let subscriptions = []
    let timer
    try {
      return await new Promise((resolve, reject) => {
        timer = setTimeout(() => reject(new Error('The video did not load')), LOAD_TIMEOUT_MS)
        subscriptions = [
          player.addListener('sourceLoad', ({ duration }) => {
            if (duration > 0) resolve(Math.round(duration * SECOND))
          }),
          player.addListener('statusChange', ({ status }) => {
            if (status === 'readyToPlay') resolve(Math.round(player.duration * SECOND))
            if (status === 'error') resolve(0)
          }),
        ]
      })
    } finally {
      clearTimeout(timer)
      subscriptions.forEach((subscription) => subscription.remove())
      player.release()
    }
  },

  /** Resolves to `{ uri, width, height }` of a JPEG in the cache. */
  thumbnailOf: (uri, atMs) => getThumbnailAsync(uri, { time: Math.round(atMs), quality: 0.5 }),
}
