import isEqual from 'fast-deep-equal'
import { SECOND } from '../time'
import { getChangedScoreSide } from './bout'

const HIGHLIGHT_MS = 3 * SECOND
// Short and fault bits flicker in normal fencing, so their icons outlast them.
const WIRING_HOLD_MS = 1.5 * SECOND
const WIRING_FLAGS = ['shortLeft', 'shortRight', 'faultLeft', 'faultRight']
const IS_TIMER_FIELD = {
  clockMs: true,
  clockRunning: true,
  breakMs: true,
  priorityMs: true,
  passivityMs: true,
}

function floorToTenths(durationMs) {
  return durationMs && durationMs - (durationMs % 100)
}

/** Late and whipover hits are drawn as times. The ticking age of a lit lamp is not drawn. */
function getTimedHit(hit, { hideExtraHits }) {
  return !hideExtraHits && (hit?.kind === 'late' || hit?.kind === 'whipover') ? hit : null
}

// Most fields are primitives or shared objects, so this is much faster than a deep comparison.
function haveEqualFields(previousBout, nextBout, isIgnoredField = {}) {
  for (const field in nextBout) {
    if (nextBout[field] === previousBout[field] || isIgnoredField[field]) continue
    if (!isEqual(nextBout[field], previousBout[field])) return false
  }
  return true
}

export function differsOnlyInTimers(previousBout, nextBout) {
  return haveEqualFields(previousBout, nextBout, IS_TIMER_FIELD)
}

/** True if nothing differs between two bouts but timers that ran on. */
export function isTimerTick(previousBout, nextBout) {
  const runMs = previousBout.clockMs - nextBout.clockMs
  const wasClockSet = runMs < 0 || (runMs > 0 && !nextBout.clockRunning)
  return (
    !wasClockSet &&
    previousBout.clockRunning === nextBout.clockRunning &&
    differsOnlyInTimers(previousBout, nextBout)
  )
}

/** Derives the Bout that is drawn from one box's readings. */
export function createBoutDisplay() {
  const heldUntilMs = { highlight: 0, shortLeft: 0, shortRight: 0, faultLeft: 0, faultRight: 0 }
  let reading = null
  let lastChangedSide = null
  let bout = null
  let boutExpiryMs = Infinity

  function addReading(nextReading, timestampMs) {
    const changedSide = reading && getChangedScoreSide(reading, nextReading)
    if (changedSide) {
      lastChangedSide = changedSide
      heldUntilMs.highlight = timestampMs + HIGHLIGHT_MS
    }
    for (const flag of WIRING_FLAGS) {
      if (reading?.[flag] && !nextReading[flag]) heldUntilMs[flag] = timestampMs + WIRING_HOLD_MS
    }
    reading = nextReading
    boutExpiryMs = -Infinity
  }

  function buildBout(timestampMs) {
    return {
      weapon: reading.weapon,
      period: reading.period,
      isPool: reading.isPool,
      leftScore: reading.leftScore,
      rightScore: reading.rightScore,
      highlight: timestampMs < heldUntilMs.highlight ? lastChangedSide : null,
      lights: reading.lights,
      hitLeft: getTimedHit(reading.hitLeft, reading),
      hitRight: getTimedHit(reading.hitRight, reading),
      clockRunning: reading.clockRunning,
      clockExpired: reading.clockExpired,
      priority: reading.priority,
      cardsLeft: reading.cardsLeft,
      cardsRight: reading.cardsRight,
      shortLeft: reading.shortLeft || timestampMs < heldUntilMs.shortLeft,
      shortRight: reading.shortRight || timestampMs < heldUntilMs.shortRight,
      faultLeft: reading.faultLeft || timestampMs < heldUntilMs.faultLeft,
      faultRight: reading.faultRight || timestampMs < heldUntilMs.faultRight,
      triangle: reading.triangle,
      sleeping: reading.sleeping,
      breakMs: floorToTenths(reading.breakMs),
      priorityMs: floorToTenths(reading.priorityMs),
      passivityMs: reading.weapon === 'sabre' ? null : reading.passivityMs,
      clockMs: floorToTenths(reading.clockMs),
    }
  }

  /** Returns the same object for as long as nothing that is drawn changes. */
  function getBout(timestampMs) {
    if (timestampMs < boutExpiryMs) return bout
    const nextBout = buildBout(timestampMs)
    if (!bout || !haveEqualFields(bout, nextBout)) bout = nextBout
    boutExpiryMs = Math.min(
      ...Object.values(heldUntilMs).filter((untilMs) => untilMs > timestampMs),
    )
    return bout
  }

  return { addReading, getBout }
}
