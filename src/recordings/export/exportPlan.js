import { SECOND } from '../../time'
import { getHitMs } from '../review/cueNavigation'
import { createBoutLookup, findRowIndexAt } from '../timeline/rows'

/**
 * @typedef {object} ExportPlan
 * @property {{ startMs: number, endMs: number }[]} clips In order, with no overlap.
 * @property {{ startMs: number, endMs: number, fields: object }[]} earlyScores The referee enters a
 *   point seconds after its light. These show it sooner, so that a clip ends on the score it made.
 */

export const EXPORT_SHORT_SIDE = 720
export const EXPORT_BITS_PER_SECOND = 4_000_000

const AUDIO_BITS_PER_SECOND = 128_000
const CLIP_LEAD_IN_MS = 4 * SECOND
const CLIP_TAIL_MS = 2 * SECOND
const EARLY_SCORE_DELAY_MS = SECOND

function createEarlyScore({ tMs, enteredMs, score, sides }) {
  const highlight = sides.length > 1 ? 'both' : sides[0]
  return { startMs: tMs + EARLY_SCORE_DELAY_MS, endMs: enteredMs, fields: { ...score, highlight } }
}

/** Returns the ExportPlan with a clip around each of `cues`. */
export function planClips(cues, durationMs) {
  const clips = []
  for (const hitMs of cues.map(getHitMs)) {
    const startMs = Math.max(hitMs - CLIP_LEAD_IN_MS, 0)
    const endMs = Math.min(hitMs + CLIP_TAIL_MS, durationMs)
    if (startMs <= clips.at(-1)?.endMs) clips.at(-1).endMs = endMs
    else clips.push({ startMs, endMs })
  }
  return {
    clips,
    earlyScores: cues.filter(({ call }) => call).map(({ call }) => createEarlyScore(call)),
  }
}

export function planWholeBout(durationMs) {
  return { clips: [{ startMs: 0, endMs: durationMs }], earlyScores: [] }
}

/** A point that came with no signal has no known time, so there is no clip for it. */
export function selectHighlightCues(pointCues) {
  return pointCues.filter(({ call }) => call.cause !== 'unobserved')
}

export function getPlanDurationMs({ clips }) {
  return clips.reduce((sum, { startMs, endMs }) => sum + endMs - startMs, 0)
}

export function estimateExportBytes(plan) {
  return ((getPlanDurationMs(plan) / SECOND) * (EXPORT_BITS_PER_SECOND + AUDIO_BITS_PER_SECOND)) / 8
}

/** Returns only the rows that the clips of `plan` show. */
export function selectPlanRows(rows, { clips }, syncOffsetMs) {
  const findIndex = (videoMs) => findRowIndexAt(rows, videoMs - syncOffsetMs)
  return [
    ...new Set(
      clips.flatMap(({ startMs, endMs }) => rows.slice(findIndex(startMs), findIndex(endMs) + 1)),
    ),
  ]
}

/** Returns `getBoutAt(videoMs)` for the overlay of an export. */
export function createPlanBoutLookup(rows, { earlyScores }, syncOffsetMs) {
  const getStoredBoutAt = createBoutLookup(rows, syncOffsetMs)
  return function getBoutAt(videoMs) {
    const bout = getStoredBoutAt(videoMs)
    const earlyScore = earlyScores.findLast(
      ({ startMs, endMs }) => videoMs >= startMs && videoMs < endMs,
    )
    return bout && earlyScore ? { ...bout, ...earlyScore.fields } : bout
  }
}
