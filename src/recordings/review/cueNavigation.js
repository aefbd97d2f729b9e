import { SECOND } from '../../time'
import { findLastIndexAt } from '../timeline/rows'

const LEAD_IN_MS = 2 * SECOND
const FOLLOW_THROUGH_MS = 1.5 * SECOND
// A player can report a position slightly before the one that it was sent to.
const SEEK_TOLERANCE_MS = 10
// Time for a second press of Previous to go further back while the video plays on.
const SECOND_PRESS_MS = 700

export function getLeadInMs(timeMs) {
  return Math.max(timeMs - LEAD_IN_MS, 0)
}

/** Returns the time of a cue's hit. For a point, that is the light that earned it. */
export function getHitMs(cue) {
  return cue.call?.tMs ?? cue.tMs
}

export function getLoopRange(cue) {
  return { startMs: getLeadInMs(getHitMs(cue)), endMs: getHitMs(cue) + FOLLOW_THROUGH_MS }
}

export function isNearCue(cue, positionMs) {
  return (
    positionMs >= getLeadInMs(getHitMs(cue)) - SEEK_TOLERANCE_MS &&
    positionMs <= cue.tMs + FOLLOW_THROUGH_MS
  )
}

function findLastLeadInIndex(cues, positionMs) {
  return findLastIndexAt(cues, positionMs + LEAD_IN_MS + SEEK_TOLERANCE_MS)
}

/** Returns the index of the selected cue, else of the last cue whose lead-in has begun, or -1. */
export function findCurrentCueIndex(cues, { positionMs, selectedCue }) {
  const selectedIndex = selectedCue ? cues.indexOf(selectedCue) : -1
  if (selectedIndex >= 0) return selectedIndex
  const index = findLastLeadInIndex(cues, positionMs)
  // Every cue of the first two seconds has its lead-in at 0, so each counts from its own time.
  return cues[index]?.tMs <= LEAD_IN_MS + SEEK_TOLERANCE_MS
    ? findLastIndexAt(cues, positionMs - 1)
    : index
}

export function findNextCue(cues, playbackState) {
  return cues[findCurrentCueIndex(cues, playbackState) + 1] ?? null
}

/** Returns the current cue to replay it, or the one before if its lead-in has only just begun. */
export function findPreviousCue(cues, playbackState) {
  const { positionMs, isPlaying, speed } = playbackState
  // Go to the hit selects a point, and moves to its light, which can be several cues earlier.
  const index = Math.min(
    findCurrentCueIndex(cues, playbackState),
    findLastLeadInIndex(cues, positionMs),
  )
  if (index < 0) return null
  const toleranceMs = isPlaying ? SECOND_PRESS_MS * speed : SEEK_TOLERANCE_MS
  return positionMs - getLeadInMs(cues[index].tMs) > toleranceMs
    ? cues[index]
    : (cues[index - 1] ?? null)
}
