import { SECOND } from '../../time'
import { MAX_HIT_MS } from '../advert'
import {
  FIELDS,
  getChangedScoreSide,
  getClockPhase,
  getLight,
  getScoreGain,
  getTopScore,
  getTotalScore,
  SIDES,
} from '../bout'

/**
 * @typedef {object} BoutEvent
 * @property {'light' | 'point' | 'correction' | 'swap' | 'card' | 'clear' | 'undoneClear' |
 *   'break' | 'period' | 'gap'} type
 * @property {number} timestampMs
 * @property {number} fencedMs How long the clock has run since the first reading.
 * @property {import('../bout').Bout} bout The state just after the event.
 * @property {'left' | 'right'} [side] Set for lights, cards and score changes.
 * @property {string} [kind] A light's 'onTarget' or 'offTarget', or a card's 'yellow' or 'red'.
 * @property {boolean} [wasClockRunning] The light came during fencing, not during a halt.
 * @property {number} [gain] The change in the score of `side`.
 * @property {boolean} [isAfterGap] The score changed at an unknown time in the preceding gap.
 */

/** Lights closer together than this belong to one fencing action. */
export const ACTION_DURATION_MS = SECOND

const MAX_CORRECTED_POINTS = 2

function hasHitAgeRestarted(previousHit, nextHit, elapsedMs) {
  // Old firmware always sends an age of 0, and stored bouts have none.
  const hasExactAge = nextHit?.ms > 0 && nextHit.ms < MAX_HIT_MS
  return hasExactAge && previousHit?.ms + elapsedMs - nextHit.ms >= ACTION_DURATION_MS
}

/** Returns the kind of light that a new hit lit on `side`, even if the lamp was never seen off. */
export function findNewLight(previousBout, nextBout, side, elapsedMs) {
  const kind = getLight(nextBout, side)
  if (!kind || kind !== getLight(previousBout, side)) return kind
  const { hit } = FIELDS[side]
  return hasHitAgeRestarted(previousBout[hit], nextBout[hit], elapsedMs) ? kind : null
}

function findNewCard(previousBout, nextBout, side) {
  const previousCards = previousBout[FIELDS[side].cards]
  const nextCards = nextBout[FIELDS[side].cards]
  if (nextCards.red > previousCards.red) return 'red'
  if (nextCards.yellow && !previousCards.yellow) return 'yellow'
  return nextCards.pCard === previousCards.pCard ? null : nextCards.pCard
}

/** False for most pairs of readings, which differ only in their timers. */
export function mayHaveEvents(previousBout, nextBout, elapsedMs) {
  return (
    nextBout.lights !== previousBout.lights ||
    hasHitAgeRestarted(previousBout.hitLeft, nextBout.hitLeft, elapsedMs) ||
    hasHitAgeRestarted(previousBout.hitRight, nextBout.hitRight, elapsedMs) ||
    nextBout.cardsLeft !== previousBout.cardsLeft ||
    nextBout.cardsRight !== previousBout.cardsRight ||
    nextBout.leftScore !== previousBout.leftScore ||
    nextBout.rightScore !== previousBout.rightScore ||
    nextBout.period !== previousBout.period ||
    nextBout.breakMs !== previousBout.breakMs
  )
}

/** Returns the lights, cards, breaks and periods that began between two readings. */
export function findBoardEvents(previousBout, nextBout, elapsedMs) {
  const events = []
  for (const side of SIDES) {
    const light = findNewLight(previousBout, nextBout, side, elapsedMs)
    const card = findNewCard(previousBout, nextBout, side)
    const wasClockRunning = previousBout.clockRunning && previousBout.breakMs === null
    if (light) events.push({ type: 'light', side, kind: light, wasClockRunning })
    if (card) events.push({ type: 'card', side, kind: card })
  }
  if (getClockPhase(nextBout) === 'break' && getClockPhase(previousBout) !== 'break') {
    events.push({ type: 'break' })
  }
  if (nextBout.period !== previousBout.period) events.push({ type: 'period' })
  return events
}

/** Scores that were moved to the other side are not removed. */
function countRemovedPoints(previousBout, { leftScore, rightScore }) {
  const countAgainst = (left, right) =>
    Math.max(previousBout.leftScore - left, 0) + Math.max(previousBout.rightScore - right, 0)
  return Math.min(countAgainst(leftScore, rightScore), countAgainst(rightScore, leftScore))
}

function isClear(previousBout, nextBout, isAfterGap) {
  const isPeriodReset = nextBout.period < previousBout.period
  const isClockReset = nextBout.clockMs > previousBout.clockMs
  // Removing the only point also gives 0–0, but leaves the clock alone.
  if (getTotalScore(nextBout) === 0)
    return getTopScore(previousBout) > 1 || isPeriodReset || isClockReset
  const maxCorrectedPoints = isClockReset && nextBout.period === 1 ? 1 : MAX_CORRECTED_POINTS
  return (
    isAfterGap && (isPeriodReset || countRemovedPoints(previousBout, nextBout) > maxCorrectedPoints)
  )
}

/** Returns how far the bout's clock ran down between two readings. A break does not count. */
export function getFencedMs(previousBout, nextBout, elapsedMs) {
  const phase = getClockPhase(nextBout)
  if (phase === 'break' || phase !== getClockPhase(previousBout)) return 0
  return Math.min(Math.max(previousBout.clockMs - nextBout.clockMs, 0), elapsedMs)
}

/** Returns 'clear', 'swap', 'point', 'correction', or null if the score is unchanged. */
export function classifyScoreChange(previousBout, nextBout, isAfterGap) {
  if (!getChangedScoreSide(previousBout, nextBout)) return null
  if (isClear(previousBout, nextBout, isAfterGap)) return 'clear'
  const isMirrored =
    nextBout.leftScore === previousBout.rightScore && nextBout.rightScore === previousBout.leftScore
  if (isMirrored) return 'swap'
  const gains = SIDES.map((side) => getScoreGain(previousBout, nextBout, side))
  return gains.every((gain) => gain >= 0 && (gain <= 1 || isAfterGap)) ? 'point' : 'correction'
}
