import isEqual from 'fast-deep-equal'
import { MINUTE, SECOND } from '../time'
import { changedScoreSide, formatScore, isCleared, totalScore } from './bout'

// Fencers who referee themselves short on purpose for up to three seconds.
const LASTING_MS = 5 * SECOND

/** Unplugged fencers read as faults, so a fault on both sides is an empty strip. */
function wiringOf(reading) {
  if (reading.shortLeft || reading.shortRight) return 'short'
  if (reading.faultLeft) return reading.faultRight ? 'empty' : 'faultLeft'
  return reading.faultRight ? 'faultRight' : 'sound'
}

// White lamps are left out: an unplugged foil lights them with nobody fencing.
function hasMovedOn(before, after) {
  return (
    before.clockMs !== after.clockMs ||
    changedScoreSide(before, after) !== null ||
    before.period !== after.period ||
    before.priority !== after.priority ||
    before.lights.leftOn !== after.lights.leftOn ||
    before.lights.rightOn !== after.lights.rightOn ||
    !isEqual(before.cardsLeft, after.cardsLeft) ||
    !isEqual(before.cardsRight, after.cardsRight)
  )
}

/** Remembers what no single advert can tell about a strip: what has lasted, and what came before. */
export function createStripMonitor() {
  let wiring = 'sound'
  let wiringSince = -Infinity
  let movedAt = -Infinity
  let hasBout = false
  let fencersLeft = false
  let lastScore = null

  function hear(before, after, at) {
    if (wiringOf(after) !== wiring) {
      if (wiring === 'empty' && at - wiringSince > LASTING_MS) fencersLeft = true
      wiring = wiringOf(after)
      wiringSince = at
    }
    if (!before || hasMovedOn(before, after)) movedAt = at

    const scoreChanged = before && changedScoreSide(before, after)
    if (after.clockRunning || scoreChanged) fencersLeft = false
    if (after.clockRunning || totalScore(after) > 0) {
      if (!hasBout) wiringSince = at
      hasBout = true
      lastScore = null
    } else if (before && (scoreChanged || after.clockMs > before.clockMs)) {
      hasBout = false
      if (isCleared(before, after)) lastScore = formatScore(before)
    }
  }

  function report(at) {
    const idleMinutes = Math.floor((at - movedAt) / MINUTE)
    const beganInBout = hasBout && !fencersLeft && wiringSince - movedAt < 2 * MINUTE
    const isTrouble = wiring !== 'sound' && wiring !== 'empty' && at - wiringSince > LASTING_MS
    return {
      trouble: beganInBout && isTrouble ? wiring : null,
      idleMinutes: hasBout && idleMinutes >= 2 ? idleMinutes : null,
      lastScore,
    }
  }

  /** The moments at which the report can change with no new reading. */
  function deadlines(at) {
    return [wiringSince + LASTING_MS + 1, at + MINUTE - ((at - movedAt) % MINUTE)]
  }

  return { hear, report, deadlines }
}
