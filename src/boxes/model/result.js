import { getClockPhase, getLeader, getTopScore, getTotalScore, isTimeUp } from '../bout'

const PERIOD_COUNT_BY_TARGET = { 5: 1, 10: 2, 15: 3, 45: 9 }
const POOL_TARGET_SCORE = 5
// Seeing a bout end counts for more than the first points of the next one.
const FINISHED_BOUT_WEIGHT = 3

export const TARGET_SCORES = Object.keys(PERIOD_COUNT_BY_TARGET).map(Number)

/** Returns the score that ends `bout`, or null if it is unknown. */
export function getTargetScore(bout, chosenTargetScore) {
  return bout.isPool ? POOL_TARGET_SCORE : chosenTargetScore
}

/** False for a clock that still reads zero from an earlier period, or from a break. */
function hasClockExpired({ bout, lastBoutWithTimeLeft }) {
  if (!isTimeUp(bout)) return false
  if (!lastBoutWithTimeLeft) return bout.breakMs === null && !bout.priority
  return (
    lastBoutWithTimeLeft.period === bout.period &&
    getClockPhase(lastBoutWithTimeLeft) === getClockPhase(bout)
  )
}

/** True only if the rules leave no more fencing. `chosenTargetScore` can be null. */
export function isBoutFinished(segment, chosenTargetScore) {
  const { bout } = segment
  const targetScore = getTargetScore(bout, chosenTargetScore)
  const hasLeader = getLeader(bout) !== null
  if (bout.clockRunning && !isTimeUp(bout)) return false
  if (targetScore !== null && getTopScore(bout) > targetScore) return false
  if (bout.priority) return hasLeader || hasClockExpired(segment)
  if (!hasLeader || targetScore === null) return false
  const isLastPeriod = bout.period === PERIOD_COUNT_BY_TARGET[targetScore]
  return getTopScore(bout) === targetScore || (isLastPeriod && hasClockExpired(segment))
}

/** True if the bout is finished under at least one of the usual formats. */
export function mayBeFinished(segment) {
  return TARGET_SCORES.some((targetScore) => isBoutFinished(segment, targetScore))
}

/** Referees often clear the box without entering the last touch. */
function isAtMatchPoint({ bout }) {
  return TARGET_SCORES.includes(getTopScore(bout) + 1)
}

function getSegmentWeight(segment, wasCleared) {
  const pointCount = segment.points.reduce((sum, { event }) => sum + event.gain, 0)
  const wasFenced = pointCount > 0 || (segment.hasClockRun && segment.hasOnTargetLight)
  const hasEnded = mayBeFinished(segment) || (wasCleared && isAtMatchPoint(segment))
  const scoreWeight = getTotalScore(segment.bout) > 0 ? 0.5 : 0
  return Math.max(pointCount, scoreWeight) + (wasFenced && hasEnded ? FINISHED_BOUT_WEIGHT : 0)
}

/**
 * Returns the result of the bout that a recording is mainly of, or null without readings.
 * `isPartial` means that the bout may have gone on during a gap.
 */
export function findMainResult(segments, chosenTargetScore = null) {
  if (segments.length === 0) return null
  const weights = segments.map((candidate) =>
    getSegmentWeight(candidate, candidate !== segments.at(-1)),
  )
  const segment = segments[weights.lastIndexOf(Math.max(...weights))]
  const { leftScore, rightScore, weapon } = segment.bout
  const isPartial = !segment.isEndObserved && !isBoutFinished(segment, chosenTargetScore)
  return { leftScore, rightScore, weapon, isPartial }
}
