import { isTimeUp, getTopScore } from './bout'

export const TARGET_SCORES = [5, 10, 15, 45]

function isFinished(bout, targetScore) {
  const hasLeader = bout.leftScore !== bout.rightScore
  if (bout.priority) return hasLeader || isTimeUp(bout)
  return hasLeader && targetScore !== null && getTopScore(bout) >= targetScore
}

/** With no target chosen, a halt on a usual winning score may well be the end. */
function mayBeOver(bout, targetScore) {
  if (isTimeUp(bout)) return true
  if (targetScore !== null || bout.clockRunning) return false
  return bout.leftScore !== bout.rightScore && TARGET_SCORES.includes(getTopScore(bout))
}

/** The one thing that an organizer should know about a strip: `{ kind, value }` or null. */
export function stripTag({ bout, presence, trouble, idleMinutes, lastScore }, targetScore) {
  if (presence !== 'active') return { kind: presence }
  if (isFinished(bout, targetScore)) return { kind: 'finished' }
  // A fault after the last touch is a fencer unplugging.
  if (trouble === 'short' || (trouble && !mayBeOver(bout, targetScore))) return { kind: 'check' }
  if (lastScore) return { kind: 'last', value: lastScore }
  if (isTimeUp(bout)) return { kind: 'time' }
  return idleMinutes ? { kind: 'idle', value: idleMinutes } : null
}
