import { FIELDS, isCleared, getRisenLight, SIDES } from '../../boxes'
import { SECOND } from '../../time'

export const ONE_ACTION_MS = SECOND

// A merged event takes the first of these that it holds. The last three are score changes.
const KINDS = ['onTarget', 'offTarget', 'point', 'cleared', 'correction']

export function isLight({ kind }) {
  return kind === 'onTarget' || kind === 'offTarget'
}

function scoreChangeKind(before, after, side) {
  const gain = after[FIELDS[side].score] - before[FIELDS[side].score]
  if (gain === 0) return null
  if (isCleared(before, after)) return 'cleared'
  return gain === 1 ? 'point' : 'correction'
}

/** Every light that rose and every score that changed, as `{ side, kind }`. */
export function touchesBetween(before, after) {
  return SIDES.flatMap((side) =>
    [getRisenLight(before, after, side), scoreChangeKind(before, after, side)]
      .filter(Boolean)
      .map((kind) => ({ side, kind })),
  )
}

/** The same for a list of `{ tMs, before, after }`, each with its time and the bout after it. */
export function unmergedTouches(changes) {
  return changes.flatMap(({ tMs, before, after }) =>
    touchesBetween(before, after).map((touch) => ({ ...touch, tMs, bout: after })),
  )
}

/** Touch events, with those closer than a second on the same side merged into one. */
function findTouchEvents(changes) {
  const events = []
  const latest = {}
  for (const touch of unmergedTouches(changes)) {
    const event = latest[touch.side]
    if (event && touch.tMs - event.endMs < ONE_ACTION_MS) {
      const kind = KINDS.find((candidate) => candidate === event.kind || candidate === touch.kind)
      Object.assign(event, { kind, endMs: touch.tMs, bout: touch.bout })
    } else {
      latest[touch.side] = { ...touch, endMs: touch.tMs }
      events.push(latest[touch.side])
    }
  }
  return events
}

/** Places to stop in a review, `{ tMs, touches, score }`. Both sides of an action are one stop. */
export function findTouchStops(changes) {
  const actions = []
  for (const event of findTouchEvents(changes)) {
    const action = actions.at(-1)
    if (action && event.tMs - action[0].tMs < ONE_ACTION_MS) action.push(event)
    else actions.push([event])
  }
  return actions.map((touches) => {
    const { bout } = touches.reduce((last, touch) => (touch.endMs >= last.endMs ? touch : last))
    const score = { leftScore: bout.leftScore, rightScore: bout.rightScore }
    return { tMs: touches[0].tMs, touches, score }
  })
}
