import { useImperativeHandle, useLayoutEffect, useMemo } from 'react'
import { useVideoPlayer, VideoView } from 'expo-video'
import { getTimestampMs } from '../clock'
import { logError } from '../logger'
import { SECOND } from '../time'

/**
 * @typedef {object} Player
 * @property {(positionMs: number) => void} seekTo
 * @property {(speed: number) => void} play
 * @property {() => void} pause
 * @property {(isScrubbing: boolean) => void} setScrubbing Call it only while paused.
 *
 * @typedef {{ positionMs: number } | { isPlaying: boolean } | { hasEnded: true } |
 *   { hasFailed: boolean }} PlayerEvent
 */

const TIME_UPDATE_INTERVAL_S = 1 / 60
const SEEK_TIMEOUT_MS = 2 * SECOND
const SEEK_TOLERANCE_MS = 34

/** Wraps an expo-video player. It never reads `currentTime`, which blocks on Android. */
export function createPlayer(nativePlayer) {
  let pendingSeek = null
  let speed = 1
  let isPlaying = false

  // Seeks are asynchronous, and the old position is reported until one completes.
  function isStalePosition(positionMs) {
    if (!pendingSeek) return false
    const elapsedMs = getTimestampMs() - pendingSeek.timestampMs
    const aheadMs = positionMs - pendingSeek.positionMs
    const isComplete = aheadMs > -1 && aheadMs <= elapsedMs * speed + SEEK_TOLERANCE_MS
    return !isPlaying || !(isComplete || elapsedMs > SEEK_TIMEOUT_MS)
  }

  const player = {
    seekTo(positionMs) {
      pendingSeek = { positionMs, timestampMs: getTimestampMs() }
      nativePlayer.currentTime = positionMs / SECOND
    },

    // Setting the rate starts a paused iOS player, so it is set only here.
    play(newSpeed) {
      speed = newSpeed
      isPlaying = true
      nativePlayer.playbackRate = speed
      nativePlayer.play()
    },

    pause() {
      isPlaying = false
      nativePlayer.pause()
    },

    setScrubbing(isScrubbing) {
      nativePlayer.scrubbingModeOptions = { scrubbingModeEnabled: isScrubbing }
    },

    /** Sends PlayerEvents to `onEvent`. Unsubscribe before the native player is released. */
    subscribe(onEvent) {
      const listeners = {
        timeUpdate({ currentTime }) {
          if (isStalePosition(currentTime * SECOND)) return
          pendingSeek = null
          onEvent({ positionMs: currentTime * SECOND })
        },
        playingChange(event) {
          // Android also reports a pause while it buffers after a seek.
          if (!event.isPlaying && nativePlayer.status === 'loading') return
          isPlaying = event.isPlaying
          onEvent({ isPlaying })
        },
        playToEnd() {
          // Without the pause, Android would play on from wherever the next seek goes.
          player.pause()
          onEvent({ hasEnded: true })
        },
        statusChange({ status, error }) {
          if (status === 'error') logError('Playing a video', error)
          onEvent({ hasFailed: status === 'error' })
        },
      }
      const subscriptions = Object.entries(listeners).map(([name, listener]) =>
        nativePlayer.addListener(name, listener),
      )
      nativePlayer.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_S
      listeners.statusChange({ status: nativePlayer.status })
      return () => {
        nativePlayer.timeUpdateEventInterval = 0
        subscriptions.forEach((subscription) => subscription.remove())
      }
    },
  }
  return player
}

/** Shows the video at `uri`. `ref` receives its Player, and `onEvent` must be a stable function. */
export const PlayerView = ({ ref, uri, onEvent, style }) => {
  const nativePlayer = useVideoPlayer(uri)
  const player = useMemo(() => createPlayer(nativePlayer), [nativePlayer])

  // Both are cleaned up before the native player is released, after which any call crashes.
  useImperativeHandle(ref, () => player, [player])
  useLayoutEffect(() => player.subscribe(onEvent), [player, onEvent])

  return (
    <VideoView
      player={nativePlayer}
      nativeControls={false}
      allowsVideoFrameAnalysis={false}
      contentFit="contain"
      // Android's default surface ignores the fade of a screen's transition.
      surfaceType="textureView"
      style={style}
    />
  )
}
