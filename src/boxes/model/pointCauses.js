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
// A referee can enter a card's point just before the card.
const MAX_CARD_DELAY_MS = 5 * SECOND
// Fencers cannot return to their lines and score again in less than this.
const MIN_TOUCH_INTERVAL_MS = 8 * SECOND

/** Groups the lights among `events` into fencing actions. */
function findActions(events) {
  const actions = []
  for (const event of events.filter(({ type }) => type === 'light')) {
    const { type, timestampMs, fencedMs, wasClockRunning } = event
    if (timestampMs - actions.at(-1)?.timestampMs < ACTION_DURATION_MS)
      actions.at(-1).lights.push(event)
    else
      actions.push({
        type,
        timestampMs,
        fencedMs,
        lights: [event],
        hasStoppedClock: wasClockRunning,
      })
  }
  return actions
}

/** True if there was no fencing between `cause` and the score change `event`. */
function isInSameHalt(cause, event) {
  const fencedMs = Math.abs(event.fencedMs - cause.fencedMs)
  const mayHideTouch =
    event.isAfterGap && event.timestampMs - cause.timestampMs > MIN_TOUCH_INTERVAL_MS
  if (mayHideTouch) return Boolean(cause.hasStoppedClock) && fencedMs <= SECOND
  return fencedMs <= MAX_CLOCK_RUN_MS
}

/** Returns a Map from each point that a red card gave to its cause. */
function findCardCauses(events, points) {
  const causesByPoint = new Map()
  for (const card of events.filter(({ type, kind }) => type === 'card' && kind === 'red')) {
    const getDelayMs = ({ event }) => event.timestampMs - card.timestampMs
    const [nearestPoint] = points
      .filter((point) => !causesByPoint.has(point) && getDelayMs(point) >= -MAX_CARD_DELAY_MS)
      .filter(({ event }) => event.side !== card.side && isInSameHalt(card, event))
      .sort((a, b) => Math.abs(getDelayMs(a)) - Math.abs(getDelayMs(b)))
    if (nearestPoint && !nearestPoint.event.isAfterGap)
      causesByPoint.set(nearestPoint, { type: 'redCard', timestampMs: card.timestampMs })
  }
  return causesByPoint
}

function canEarnPoint(action, { side, bout }, earnedPoints = []) {
  const hasLight = action.lights.some((light) => light.side === side && light.kind === 'onTarget')
  const isDouble = bout.weapon === 'epee' && earnedPoints.every(({ event }) => event.side !== side)
  return hasLight && (earnedPoints.length === 0 || isDouble)
}

function findScoringAction(event, actions, pointsByCause) {
  if (event.isAfterGap && event.gain > 1) return undefined
  const haltActions = actions.filter(
    (action) => action.timestampMs <= event.timestampMs && isInSameHalt(action, event),
  )
  const lastCalledAction = haltActions.findLast((action) => pointsByCause.has(action))
  const lastCallMs = pointsByCause.get(lastCalledAction)?.[0].event.timestampMs ?? -Infinity
  const openActions = haltActions.filter(
    (action) => action === lastCalledAction || action.timestampMs > lastCallMs,
  )
  const canEarn = (action) => canEarnPoint(action, event, pointsByCause.get(action))

  // Fencers test their weapons during a halt, so the action that stopped the clock comes first.
  const haltingAction = openActions.findLast(({ hasStoppedClock }) => hasStoppedClock)
  return haltingAction && canEarn(haltingAction) ? haltingAction : openActions.findLast(canEarn)
}

/** Returns `{ cause, points, score }` in time order. An épée double is one cause with two points. */
export function findPointCauses(events, segments) {
  const pointsByCause = new Map()

  segments.forEach(({ startMs, points }, index) => {
    const endMs = segments[index + 1]?.startMs ?? Infinity
    const boutEvents = events.filter(
      ({ timestampMs }) => timestampMs >= startMs && timestampMs <= endMs,
    )
    const actions = findActions(boutEvents)
    const cardCauses = findCardCauses(boutEvents, points)
    let fallbackCause = null
    for (const point of points) {
      const { timestampMs, isAfterGap } = point.event
      if (fallbackCause?.timestampMs !== timestampMs)
        fallbackCause = { type: isAfterGap ? 'unobserved' : 'unknown', timestampMs }
      const cause =
        cardCauses.get(point) ??
        findScoringAction(point.event, actions, pointsByCause) ??
        fallbackCause
      pointsByCause.set(cause, [...(pointsByCause.get(cause) ?? []), point])
    }
  })
  // A card's point can be entered before that of an earlier light. The scores still count upwards.
  const scores = Array.from(pointsByCause.values(), (points) => points.at(-1).score)
  return [...pointsByCause]
    .sort(([a], [b]) => a.timestampMs - b.timestampMs)
    .map(([cause, points], index) => ({ cause, points, score: scores[index] }))
}
