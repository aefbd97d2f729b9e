// expo-video and expo-video-thumbnails. Seeks land late, setting the rate starts a paused player
// as on iOS, and any call after release throws.
import { useEffect, useMemo } from 'react'
import { writeToCache } from './fileSystem'
import { phone } from './phone'

const SEEK_MS = 150
const TICK_MS = 10

export function createVideoPlayer(uri) {
  const listeners = new Set()
  const emit = (name, event) =>
    listeners.forEach((entry) => entry.name === name && entry.listener(event))
  const state = { seconds: 0, rate: 1, isPlaying: false, isReleased: false }

  function setPlaying(isPlaying) {
    if (isPlaying !== state.isPlaying) emit('playingChange', { isPlaying })
    state.isPlaying = isPlaying
  }

  const ticker = setInterval(() => {
    if (state.isPlaying) state.seconds += (state.rate * TICK_MS) / 1000
    if (state.isPlaying && state.seconds >= player.duration) emit('playToEnd')
    if (player.timeUpdateEventInterval) emit('timeUpdate', { currentTime: state.seconds })
  }, TICK_MS)

  const player = {
    status: 'loading',
    duration: 0,
    timeUpdateEventInterval: 0,
    set currentTime(seconds) {
      setTimeout(() => (state.seconds = seconds), SEEK_MS)
    },
    set playbackRate(rate) {
      state.rate = rate
      setPlaying(true)
    },
    play: () => setPlaying(true),
    pause: () => setPlaying(false),
    addListener(name, listener) {
      const entry = { name, listener }
      listeners.add(entry)
      return { remove: () => listeners.delete(entry) }
    },
    release() {
      clearInterval(ticker)
      state.isReleased = true
    },
  }

  setTimeout(() => {
    if (phone.failing.videoLoad) return
    const file = phone.failing.player ? null : phone.files.get(uri)
    player.duration = (file?.durationMs ?? 0) / 1000
    player.status = player.duration ? 'readyToPlay' : 'error'
    if (player.duration) emit('sourceLoad', { duration: player.duration })
    emit('statusChange', { status: player.status })
  }, 50)

  function alive() {
    if (state.isReleased) throw new Error('The player was used after its release')
    return player
  }

  phone.players.push(state)
  return new Proxy(player, {
    get: (target, name) => (name in target ? alive()[name] : undefined),
    set: (target, name, value) => Reflect.set(alive(), name, value),
  })
}

export function useVideoPlayer(uri) {
  const player = useMemo(() => createVideoPlayer(uri), [uri])
  useEffect(() => () => player.release(), [player])
  return player
}

export const VideoView = () => null

export async function getThumbnailAsync(uri) {
  if (phone.failing.thumbnail || !phone.files.has(uri)) throw new Error('No frame could be read')
  return { uri: writeToCache('VideoThumbnails', 'frame.jpg', {}), width: 1920, height: 1080 }
}
