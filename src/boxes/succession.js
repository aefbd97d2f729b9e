import { MINUTE, SECOND } from '../time'
import { getTopScore, getTotalScore } from './bout'
import { compareBoxIds } from './boxId'
import { LOST_AFTER_MS } from './presence'

// Distances between two readings. Under SAME_BOUT nothing has happened but time passing.
const SAME_BOUT = 1
const NEVER_HEARD = 1000
const OTHER_BOUT = 2000
const OTHER_WEAPON = 3000

const FASTEST_POINT_MS = 5 * SECOND
const NAME_WAIT_MS = 2 * SECOND
// An old address's last advert can be delivered just after the new address's first.
const STRAGGLER_MS = 300

/** Roughly how many things must have happened for one reading to become the other. */
function boutDistance(before, after, elapsedMs) {
  if (before.weapon !== after.weapon) return OTHER_WEAPON
  const gains = ['leftScore', 'rightScore', 'period'].map((field) => after[field] - before[field])
  if (gains.some((gain) => gain < -1 || gain > 1 + elapsedMs / FASTEST_POINT_MS)) return OTHER_BOUT

  const ranMs = before.clockMs - after.clockMs
  const clockWasSet = ranMs < 0 || ranMs > elapsedMs + SECOND
  const driftMs = Math.abs(ranMs - (before.clockRunning ? elapsedMs : 0))
  const events = gains.reduce((sum, gain) => sum + Math.abs(gain), Number(clockWasSet))
  return events + driftMs / (driftMs + MINUTE)
}

/** True if `reading` neither continues the box's bout nor could follow a reset within `gapMs`. */
function isUnreachableBout(reading, distance, gapMs) {
  return distance >= OTHER_BOUT && getTopScore(reading) > Math.max(gapMs, 0) / FASTEST_POINT_MS
}

function findCandidates({ name, first }, boxes, isRecording) {
  const candidates = []
  for (const box of boxes) {
    const gapMs = box.last ? first.at - box.last.at : Infinity
    const spokeAlongside = gapMs < -STRAGGLER_MS
    if (spokeAlongside || (name ? box.name !== name : gapMs >= LOST_AFTER_MS)) continue
    const distance = box.last
      ? boutDistance(box.last.reading, first.reading, Math.max(gapMs, 0))
      : NEVER_HEARD
    // On screen a wrong match corrects itself, but a recording would store the twin's bout.
    if (isRecording(box.id) && isUnreachableBout(first.reading, distance, gapMs)) continue
    if (name || distance < NEVER_HEARD) candidates.push({ box, distance, gapMs })
  }
  // A box that was here today is likelier than one remembered from another day.
  const heard = candidates.filter(({ box }) => box.last)
  return (heard.length > 0 ? heard : candidates).sort(
    (a, b) => a.distance - b.distance || a.gapMs - b.gapMs || compareBoxIds(a.box.id, b.box.id),
  )
}

/** The less alike the bouts, the longer the silence that it takes to rule out lost packets. */
function hasGoneQuiet({ box, distance }, sender, at) {
  if (distance === NEVER_HEARD) return at - sender.first.at >= SECOND
  if (distance < SAME_BOUT) return at - box.last.at >= SECOND / 2
  if (distance < OTHER_BOUT) return at - box.last.at >= SECOND
  // Counts only silence that the newcomer spoke through, so a pause in the scan proves nothing.
  return sender.last.at - box.last.at >= 2 * SECOND
}

/**
 * Decides what a new address is. Returns `{ box, distance }` for a known box that it continues,
 * the same with no box for a newcomer, or null while it is too early to say.
 */
export function judgeSender(sender, boxes, { at, isRecording }) {
  const [best, runnerUp] = findCandidates(sender, boxes, isRecording)
  const newcomer = { box: null, distance: OTHER_WEAPON }
  if (sender.name) {
    if (!best) return newcomer
    return hasGoneQuiet(best, sender, at) ? best : null
  }
  // Without a name only a clear winner counts. Even that waits for the name, unless it is the very
  // same bout and has a score: at 0–0, and a point apart, too many strips look alike.
  const standsOut = best && (!runnerUp || runnerUp.distance - best.distance >= SAME_BOUT / 2)
  const match = standsOut && hasGoneQuiet(best, sender, at) ? best : null
  if (at - sender.first.at >= NAME_WAIT_MS) return match ?? newcomer
  return match?.distance < SAME_BOUT && getTotalScore(sender.first.reading) > 0 ? match : null
}
