import { SECOND } from '../../time'
import { lastIndexAt } from '../timeline/timeline'

const LEAD_IN_MS = 2 * SECOND
// A player can report a position a hair short of where it was sent.
const SEEK_SLACK_MS = 10
// Time for a second press of Previous to go further back while the video plays on.
const SECOND_PRESS_MS = 700

export function leadInOf(stop) {
  return stop ? Math.max(stop.tMs - LEAD_IN_MS, 0) : null
}

/** The index of the last stop whose lead-in has begun, or -1. */
export function currentStopIndex(stops, { positionMs }) {
  return lastIndexAt(stops, positionMs + LEAD_IN_MS + SEEK_SLACK_MS)
}

/** Where Next goes, or null. */
export function nextJump(stops, playing) {
  return leadInOf(stops[currentStopIndex(stops, playing) + 1])
}

/** Where Previous goes, or null. */
export function previousJump(stops, { positionMs, isPlaying, speed }) {
  const beforeMs = positionMs - (isPlaying ? SECOND_PRESS_MS * speed : SEEK_SLACK_MS)
  return beforeMs < 0 ? null : leadInOf(stops[lastIndexAt(stops, beforeMs + LEAD_IN_MS)])
}

/** Stops in the video's own time, after the recording's sync nudge. */
export function nudgeStops(stops, { nudgeMs, durationMs }) {
  const nudged = (item) => ({ ...item, tMs: Math.min(Math.max(item.tMs + nudgeMs, 0), durationMs) })
  return stops.map((stop) => ({ ...nudged(stop), touches: stop.touches.map(nudged) }))
}
