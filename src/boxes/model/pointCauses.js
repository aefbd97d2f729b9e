import { SECOND } from '../../time'
import { ACTION_DURATION_MS } from './events'

/**
 * What earned a point.
 *
 * @typedef {object} PointCause
 * @property {'light' | 'redCard' | 'unobserved' | 'unknown'} type
 * @property {number} timestampMs
 * @property {import('./events').BoutEvent[]} [lights] The lights of the action.
 */

// A referee can restart the clock for a moment before entering the point.
const MAX_CLOCK_RUN_MS = 5 * SECOND

/** Returns the actions and red cards among `events`, in order. */
function findCandidates(events) {
  const candidates = []
  let action = null
  for (const event of events) {
    const { type, kind, side, timestampMs, bout } = event
    if (type === 'card' && kind === 'red')
      candidates.push({ type: 'redCard', side, timestampMs, bout })
    if (type !== 'light') continue
    if (!action || timestampMs - action.timestampMs >= ACTION_DURATION_MS) {
      action = { type, timestampMs, bout, lights: [], hasStoppedClock: event.wasClockRunning }
      candidates.push(action)
    }
    action.lights.push(event)
  }
  return candidates
}

function isInSameHalt(candidate, { timestampMs, bout }) {
  const hasClockRun = Math.abs(candidate.bout.clockMs - bout.clockMs) > MAX_CLOCK_RUN_MS
  return candidate.timestampMs <= timestampMs && !hasClockRun
}

function canEarnPoint(candidate, { side, bout }, earnedPoints = []) {
  if (candidate.type === 'redCard') return candidate.side !== side && earnedPoints.length === 0
  const hasLight = candidate.lights.some(
    (light) => light.side === side && light.kind === 'onTarget',
  )
  const isDouble = bout.weapon === 'epee' && earnedPoints.every(({ event }) => event.side !== side)
  return hasLight && (earnedPoints.length === 0 || isDouble)
}

function findCause(event, candidates, pointsByCause) {
  const inHalt = candidates.filter((candidate) => isInSameHalt(candidate, event))
  const lastCalledAction = inHalt.findLast(
    (candidate) => candidate.lights && pointsByCause.has(candidate),
  )
  const lastCallMs = pointsByCause.get(lastCalledAction)?.[0].event.timestampMs ?? -Infinity
  const openActions = inHalt.filter(
    (candidate) =>
      candidate.lights && (candidate === lastCalledAction || candidate.timestampMs > lastCallMs),
  )
  const canEarn = (candidate) => canEarnPoint(candidate, event, pointsByCause.get(candidate))

  const latestCause = inHalt.findLast(
    (candidate) => (!candidate.lights || openActions.includes(candidate)) && canEarn(candidate),
  )
  if (latestCause?.type === 'redCard') return latestCause
  // Fencers test their weapons during a halt, so the action that stopped the clock comes first.
  const haltingAction = openActions.findLast(({ hasStoppedClock }) => hasStoppedClock)
  return haltingAction && canEarn(haltingAction) ? haltingAction : latestCause
}

/** Returns `{ cause, points, score }` in time order. An épée double is one cause with two points. */
export function findPointCauses(events, segments) {
  const allCandidates = findCandidates(events)
  const pointsByCause = new Map()

  segments.forEach(({ startMs, points }, index) => {
    const endMs = segments[index + 1]?.startMs ?? Infinity
    const candidates = allCandidates.filter(
      ({ timestampMs }) => timestampMs >= startMs && timestampMs <= endMs,
    )
    let fallbackCause = null
    for (const point of points) {
      const { timestampMs, isAfterGap } = point.event
      if (fallbackCause?.timestampMs !== timestampMs)
        fallbackCause = { type: isAfterGap ? 'unobserved' : 'unknown', timestampMs }
      const cause =
        (!isAfterGap && findCause(point.event, candidates, pointsByCause)) || fallbackCause
      pointsByCause.set(cause, [...(pointsByCause.get(cause) ?? []), point])
    }
  })
  // A card's point can be entered before that of an earlier light. The scores still count upwards.
  const scores = Array.from(pointsByCause.values(), (points) => points.at(-1).score)
  return [...pointsByCause]
    .sort(([a], [b]) => a.timestampMs - b.timestampMs)
    .map(([cause, points], index) => ({ cause, points, score: scores[index] }))
}
