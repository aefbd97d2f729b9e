import isEqual from 'fast-deep-equal'
import { MINUTE, SECOND } from '../time'
import { getChangedScoreSide, formatScore, isCleared, getTotalScore } from './bout'

// Fencers who referee themselves short on purpose for up to three seconds.
const LASTING_MS = 5 * SECOND
// Short and fault bits flicker in normal fencing, which must not restart a lasting fault's timer.
const DEBOUNCE_MS = SECOND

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
    getChangedScoreSide(before, after) !== null ||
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
  let latestWiring = { kind: 'sound', since: -Infinity }
  let previousWiring = latestWiring
  let movedAt = -Infinity
  let hasBout = false
  let fencersLeft = false
  let lastScore = null

  function getDebouncedWiring(at) {
    const isStable = latestWiring.kind === 'sound' || at - latestWiring.since >= DEBOUNCE_MS
    return isStable ? latestWiring : previousWiring
  }

  function updateWiring(kind, at) {
    if (kind === latestWiring.kind) return
    previousWiring = getDebouncedWiring(at)
    latestWiring = kind === previousWiring.kind ? previousWiring : { kind, since: at }
    if (previousWiring.kind === 'empty' && at - previousWiring.since > LASTING_MS) {
      fencersLeft = true
    }
  }

  function hear(before, after, at) {
    updateWiring(wiringOf(after), at)
    if (!before || hasMovedOn(before, after)) movedAt = at

    const scoreChanged = before && getChangedScoreSide(before, after)
    if (after.clockRunning || scoreChanged) fencersLeft = false
    if (after.clockRunning || getTotalScore(after) > 0) {
      if (!hasBout) {
        latestWiring.since = at
        previousWiring = latestWiring
      }
      hasBout = true
      lastScore = null
    } else if (before && (scoreChanged || after.clockMs > before.clockMs)) {
      hasBout = false
      if (isCleared(before, after)) lastScore = formatScore(before)
    }
  }

  function report(at) {
    const idleMinutes = Math.floor((at - movedAt) / MINUTE)
    const { kind, since } = getDebouncedWiring(at)
    const beganInBout = hasBout && !fencersLeft && since - movedAt < 2 * MINUTE
    const isTrouble = kind !== 'sound' && kind !== 'empty' && at - since > LASTING_MS
    return {
      trouble: beganInBout && isTrouble ? kind : null,
      idleMinutes: hasBout && idleMinutes >= 2 ? idleMinutes : null,
      lastScore,
    }
  }

  /** The moments at which the report can change with no new reading. */
  function deadlines(at) {
    return [
      latestWiring.since + DEBOUNCE_MS,
      getDebouncedWiring(at).since + LASTING_MS + 1,
      at + MINUTE - ((at - movedAt) % MINUTE),
    ]
  }

  return { hear, report, deadlines }
}
