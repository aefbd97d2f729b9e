import { SECOND } from '../../time'
import {
  FIELDS,
  getChangedScoreSide,
  getClockPhase,
  getDisplaySide,
  getScore,
  getScoreGain,
  getTopScore,
  getTotalScore,
  isTimeUp,
  SIDES,
} from '../bout'

/**
 * One bout as a box showed it, from one clear to the next.
 *
 * @typedef {object} BoutSegment
 * @property {number} startMs
 * @property {number} startPeriod
 * @property {import('../bout').Bout} bout Its latest state, which is its result once it has ended.
 * @property {Point[]} points The points that stand.
 * @property {boolean} hasClockRun
 * @property {boolean} hasOnTargetLight
 * @property {?import('../bout').Bout} lastBoutWithTimeLeft Null if that is unknown.
 * @property {boolean} isEndObserved False if it was cleared during a gap.
 * @property {?{ segment: BoutSegment, timestampMs: number }} countdown Set while the referee removes
 *   points: the segment before the first removal, and the time of the latest.
 *
 * @typedef {object} Point
 * @property {import('./events').BoutEvent} event The score change that entered it.
 * @property {{ leftScore: number, rightScore: number }} score Without the points removed later.
 * @property {boolean} isMirrored The scores have changed sides since.
 */

const MIN_POINT_INTERVAL_MS = 5 * SECOND
const MAX_COUNTDOWN_STEP_MS = 10 * SECOND

/** @returns {BoutSegment} */
export function createSegment(bout, startMs) {
  return {
    startMs,
    startPeriod: bout.period,
    bout,
    points: [],
    hasClockRun: false,
    hasOnTargetLight: false,
    lastBoutWithTimeLeft: null,
    isEndObserved: true,
    countdown: null,
  }
}

export function hasBoutStarted({ bout, hasClockRun }) {
  return hasClockRun || getTotalScore(bout) > 0
}

export function updateSegmentBout(segment, bout) {
  const isClockReset =
    getTotalScore(bout) === 0 && bout.period === 1 && bout.clockMs > segment.bout.clockMs
  if (isClockReset) segment.hasClockRun = false
  if (bout.clockRunning && getClockPhase(bout) !== 'break') segment.hasClockRun = true
  if (!isTimeUp(bout)) segment.lastBoutWithTimeLeft = bout
  segment.bout = bout
}

function removePoints(points, { side, bout }) {
  const newScore = bout[FIELDS[side].score]
  return points.flatMap((point) => {
    const sideAtTheTime = getDisplaySide(side, point.isMirrored)
    const field = FIELDS[sideAtTheTime].score
    const scoreBeforePoint = point.score[field] - point.event.gain
    if (point.event.side === sideAtTheTime && scoreBeforePoint >= newScore) return []
    return { ...point, score: { ...point.score, [field]: Math.min(point.score[field], newScore) } }
  })
}

function getCountdownStart({ countdown }, timestampMs) {
  const isActive = countdown && timestampMs - countdown.timestampMs <= MAX_COUNTDOWN_STEP_MS
  return isActive ? countdown.segment : null
}

/** Applies the `point`, `correction` or `swap` events of one reading to `segment.points`. */
export function applyScoreEvents(segment, events) {
  const [{ type, timestampMs }] = events
  const countdownStart = getCountdownStart(segment, timestampMs) ?? { ...segment, countdown: null }
  const isRemoval = events.every(({ gain }) => gain < 0)
  segment.countdown = isRemoval ? { segment: countdownStart, timestampMs } : null

  if (type === 'swap') {
    segment.points = segment.points.map((point) => ({ ...point, isMirrored: !point.isMirrored }))
    return
  }
  for (const event of events) {
    const point = { event, score: getScore(event.bout), isMirrored: false }
    segment.points =
      event.gain > 0 ? [...segment.points, point] : removePoints(segment.points, event)
  }
}

/** Returns `segment` as it was before the referee began to count it down by several points. */
export function undoCountdown(segment, timestampMs) {
  const countdownStart = getCountdownStart(segment, timestampMs) ?? segment
  const removedPointCount = getTotalScore(countdownStart.bout) - getTotalScore(segment.bout)
  return removedPointCount > 1 ? countdownStart : segment
}

/** Returns the ended segment. Counting a score down to 0–0 is a clear, and keeps the result. */
export function closeSegment(segment, timestampMs, isAfterGap) {
  const isCountdownStep = getTopScore(segment.bout) === 1
  const endedSegment =
    (isCountdownStep && getCountdownStart(segment, timestampMs)) ||
    undoCountdown(segment, timestampMs)
  return { ...endedSegment, isEndObserved: !isAfterGap }
}

export function isCountdownComplete(segment, nextBout, timestampMs) {
  const countdownStart = getCountdownStart(segment, timestampMs)
  return (
    getTotalScore(nextBout) === 0 && countdownStart !== null && getTopScore(countdownStart.bout) > 1
  )
}

/** True if `nextBout` resumes `previousSegment`, which was cleared by mistake. */
export function isClearUndone(previousSegment, segment, nextBout, gapMs) {
  if (!previousSegment || getTotalScore(segment.bout) > 0) return false
  if (!getChangedScoreSide(previousSegment.bout, nextBout)) {
    const isFirstPoint = getTopScore(nextBout) === 1 && segment.hasOnTargetLight
    return !isFirstPoint
  }
  // One of the actions can be an épée double.
  const maxActionCount = 1 + gapMs / MIN_POINT_INTERVAL_MS
  const isReachableFromZero =
    getTopScore(nextBout) <= maxActionCount && getTotalScore(nextBout) <= maxActionCount + 1
  return (
    !isReachableFromZero &&
    SIDES.every((side) => getScoreGain(previousSegment.bout, nextBout, side) >= 0)
  )
}
