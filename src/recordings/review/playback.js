import { createEmitter } from '../../emitter'
import { getTimestampMs } from '../../clock'
import { SECOND } from '../../time'

export const SPEEDS = [1, 0.5, 0.25]

const FRAME_MS = SECOND / 30
const TIME_UPDATE_INTERVAL_S = 1 / 60
const SEEK_TIMEOUT_MS = 2 * SECOND

/** Drives an expo-video player, and knows its position without ever asking it, which can block. */
export function createPlayback(player, durationMs) {
  const changes = createEmitter()
  let state = { positionMs: 0, isPlaying: false, speed: 1, hasFailed: false }
  let soughtAt = null

  function set(fields) {
    state = { ...state, ...fields }
    changes.emit()
  }

  // Seeks are asynchronous. Until one lands, its target is the position, so quick presses add up.
  function isStale(reportedMs) {
    if (soughtAt === null) return false
    const sinceMs = getTimestampMs() - soughtAt
    const aheadMs = reportedMs - state.positionMs
    const hasLanded = aheadMs > -1 && aheadMs <= sinceMs * state.speed + FRAME_MS
    return !state.isPlaying || !(hasLanded || sinceMs > SEEK_TIMEOUT_MS)
  }

  function onTimeUpdate({ currentTime }) {
    const positionMs = Math.min(currentTime * SECOND, durationMs)
    if (isStale(positionMs)) return
    soughtAt = null
    if (positionMs !== state.positionMs) set({ positionMs })
  }

  function onPlayingChange({ isPlaying }) {
    // Android also reports a pause while it buffers after a seek.
    if (isPlaying || player.status !== 'loading') set({ isPlaying })
  }

  function seek(ms) {
    const positionMs = Math.min(Math.max(ms, 0), durationMs)
    soughtAt = getTimestampMs()
    player.currentTime = positionMs / SECOND
    set({ positionMs })
  }

  function play() {
    if (state.positionMs >= durationMs - FRAME_MS) seek(0)
    player.playbackRate = state.speed
    player.play()
    set({ isPlaying: true })
  }

  function pause() {
    player.pause()
    set({ isPlaying: false })
  }

  return {
    getState: () => state,
    subscribe: changes.subscribe,
    seek,
    play,
    pause,

    stepFrames(count) {
      pause()
      seek(state.positionMs + count * FRAME_MS)
    },

    setSpeed(speed) {
      // Setting the rate would start a paused iOS player, so it waits for play.
      if (state.isPlaying) player.playbackRate = speed
      set({ speed })
    },

    /** Listens until the returned function is called, which must be before the player's release. */
    connect() {
      const subscriptions = [
        player.addListener('timeUpdate', onTimeUpdate),
        player.addListener('playingChange', onPlayingChange),
        player.addListener('playToEnd', () => {
          // Without the pause, Android would play on from wherever the next seek goes.
          pause()
          set({ positionMs: durationMs })
        }),
        player.addListener('statusChange', ({ status }) => set({ hasFailed: status === 'error' })),
      ]
      player.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_S
      set({ hasFailed: player.status === 'error' })
      return () => {
        player.timeUpdateEventInterval = 0
        subscriptions.forEach((subscription) => subscription.remove())
      }
    },
  }
}
