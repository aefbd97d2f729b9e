// expo-video and expo-video-thumbnails. Seeks complete late, and any call after release throws.
// As on iOS, setting the rate starts a paused player, and a seek cancels the one before it unless
// scrubbing. As on Android, nothing plays while scrubbing, and buffering is reported as a pause.
import { useEffect, useMemo } from 'react'
import { Platform } from 'react-native'
import { writeToCache } from './fileSystem'
import { phone } from './phone'

const SEEK_MS = 150
const TICK_MS = 10

export function createVideoPlayer(uri) {
  const listeners = new Set()
  const emit = (name, event) =>
    listeners.forEach((entry) => entry.name === name && entry.listener(event))
  const state = { seconds: 0, rate: 1, isPlaying: false, isReleased: false }
  let seekTimer = null

  function setPlaying(isPlaying) {
    if (isPlaying !== state.isPlaying) emit('playingChange', { isPlaying })
    state.isPlaying = isPlaying
  }

  function setBuffering(isBuffering) {
    if (Platform.OS !== 'android') return
    player.status = isBuffering ? 'loading' : 'readyToPlay'
    if (state.isPlaying) emit('playingChange', { isPlaying: !isBuffering })
  }

  const ticker = setInterval(() => {
    if (state.isPlaying && !state.hasEnded && !player.scrubbingModeOptions.scrubbingModeEnabled) {
      state.seconds = Math.min(state.seconds + (state.rate * TICK_MS) / 1000, player.duration)
      state.hasEnded = state.seconds === player.duration
      if (state.hasEnded) emit('playToEnd')
    }
    if (player.timeUpdateEventInterval) emit('timeUpdate', { currentTime: state.seconds })
  }, TICK_MS)

  const player = {
    status: 'loading',
    duration: 0,
    timeUpdateEventInterval: 0,
    scrubbingModeOptions: {},
    set currentTime(seconds) {
      if (!player.scrubbingModeOptions.scrubbingModeEnabled) clearTimeout(seekTimer)
      setBuffering(true)
      seekTimer = setTimeout(() => {
        state.seconds = seconds
        state.hasEnded = false
        setBuffering(false)
      }, SEEK_MS)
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

  function getLiveState() {
    if (state.isReleased) throw new Error('The player was used after its release')
    return player
  }

  phone.players.push(state)
  return new Proxy(player, {
    get: (target, name) => (name in target ? getLiveState()[name] : undefined),
    set: (target, name, value) => Reflect.set(getLiveState(), name, value),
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
