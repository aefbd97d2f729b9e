import { analyseReadings } from '../../boxes'
import { findPointCues } from './pointCues'
import { createBoutLookup } from './rows'
import { findSections } from './sections'
import { unpackState } from './storedState'
import { findTouchCues } from './touchCues'

/**
 * A position in a recording that a review jumps to.
 *
 * @typedef {object} Cue
 * @property {number} tMs In the video's time.
 * @property {{ side: string, kind: string, tMs: number }[]} touches One marker each.
 * @property {{ leftScore: number, rightScore: number }} score
 * @property {import('./pointCues').Call} [call] Set for a point, and for the light that earned one.
 */

/** Returns the bout model's events and segments for stored rows. */
export function analyseRows(rows, toVideoMs = (tMs) => tMs) {
  return analyseReadings(
    rows.map(([tMs, , state]) => ({ timestampMs: toVideoMs(tMs), bout: unpackState(state) })),
  )
}

/** Reads a recording's rows, or only its key rows. All times include its sync offset. */
export function openTimeline(rows, { nudgeMs, durationMs }) {
  const { events, segments } = analyseRows(rows, (tMs) =>
    Math.min(Math.max(tMs + nudgeMs, 0), durationMs),
  )
  const getBoutAt = createBoutLookup(rows, nudgeMs)
  const pointCues = findPointCues(events, segments)
  return {
    getBoutAt,
    pointCues,
    touchCues: findTouchCues(events, pointCues),
    sections: findSections(events, segments),
  }
}
