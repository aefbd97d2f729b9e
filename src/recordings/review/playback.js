import { createEmitter } from '../../emitter'
import { SECOND } from '../../time'
import { getHitMs, getLeadInMs, getLoopRange, isNearCue } from './cueNavigation'

export const SPEEDS = [1, 0.5, 0.25]

const FRAME_MS = SECOND / 30

/**
 * @typedef {object} PlaybackState
 * @property {number} positionMs The target of a seek counts at once, so that quick presses add up.
 * @property {boolean} isPlaying
 * @property {number} speed
 * @property {boolean} hasFailed
 * @property {?object} selectedCue The cue that the user went to, while the position is near it.
 * @property {boolean} isLooping Playback repeats around `selectedCue`.
 */

/** Holds a review's PlaybackState, and drives a device's Player from it. */
export function createPlayback(durationMs) {
  const changes = createEmitter()
  let state = {
    positionMs: 0,
    isPlaying: false,
    speed: 1,
    hasFailed: false,
    selectedCue: null,
    isLooping: false,
  }
  let player = null
  let wasPlayingBeforeScrub = false

  function setState(fields) {
    state = { ...state, ...fields }
    if (state.selectedCue && !isNearCue(state.selectedCue, state.positionMs)) {
      state = { ...state, selectedCue: null, isLooping: false }
    }
    changes.emit()
  }

  function seekTo(targetMs, otherFields) {
    const positionMs = Math.min(Math.max(targetMs, 0), durationMs)
    player?.seekTo(positionMs)
    setState({ positionMs, ...otherFields })
  }

  function playVideo() {
    if (state.positionMs >= durationMs - FRAME_MS) seekTo(0)
    player?.play(state.speed)
    setState({ isPlaying: true })
  }

  function pauseVideo() {
    player?.pause()
    setState({ isPlaying: false })
  }

  function restartLoop() {
    seekTo(getLoopRange(state.selectedCue).startMs)
  }

  return {
    getState: () => state,
    subscribe: changes.subscribe,
    seekTo,
    playVideo,
    pauseVideo,

    /** Takes the Player, or null once it is released. */
    attachPlayer(newPlayer) {
      player = newPlayer
    },

    handlePlayerEvent({ hasEnded, ...fields }) {
      if (hasEnded && state.isLooping) {
        restartLoop()
        playVideo()
      } else if (hasEnded) {
        setState({ isPlaying: false, positionMs: durationMs })
      } else if (state.isLooping && fields.positionMs >= getLoopRange(state.selectedCue).endMs) {
        restartLoop()
      } else {
        setState(fields)
      }
    },

    goToCue: (cue) => seekTo(getLeadInMs(cue.tMs), { selectedCue: cue, isLooping: false }),

    goToHit(cue) {
      pauseVideo()
      seekTo(getHitMs(cue), { selectedCue: cue })
    },

    toggleLoop(cue) {
      if (state.isLooping && state.selectedCue === cue) return setState({ isLooping: false })
      seekTo(getLoopRange(cue).startMs, { selectedCue: cue, isLooping: true })
      playVideo()
    },

    clearSelection: () => setState({ selectedCue: null, isLooping: false }),

    stepFrames(frameCount) {
      pauseVideo()
      seekTo(state.positionMs + frameCount * FRAME_MS)
    },

    setSpeed(speed) {
      if (state.isPlaying) player?.play(speed)
      setState({ speed })
    },

    startScrubbing() {
      wasPlayingBeforeScrub = state.isPlaying
      pauseVideo()
      player?.setScrubbing(true)
    },

    endScrubbing() {
      player?.setScrubbing(false)
      if (wasPlayingBeforeScrub && state.positionMs < durationMs) playVideo()
    },
  }
}
