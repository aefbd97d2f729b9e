import { ACTION_DURATION_MS, getScore } from '../../boxes'

// A merged touch has the first of these kinds that it contains.
const TOUCH_KINDS = [
  'onTarget',
  'offTarget',
  'point',
  'unobserved',
  'clear',
  'undoneClear',
  'swap',
  'correction',
]

export function isLight({ kind }) {
  return kind === 'onTarget' || kind === 'offTarget'
}

export function getTouchKind({ type, kind, isAfterGap }) {
  if (type === 'light') return kind
  return type === 'point' && isAfterGap ? 'unobserved' : type
}

/** Returns the lights and score changes, with those under a second apart on one side merged. */
function findTouches(events) {
  const touches = []
  const latestBySide = {}
  for (const event of events) {
    const { side, timestampMs, bout } = event
    const kind = getTouchKind(event)
    if (!TOUCH_KINDS.includes(kind)) continue

    const latest = latestBySide[side]
    if (latest && timestampMs - latest.endMs < ACTION_DURATION_MS) {
      latest.kind = TOUCH_KINDS.find((candidate) => candidate === latest.kind || candidate === kind)
      latest.events.push(event)
      Object.assign(latest, { endMs: timestampMs, bout })
    } else {
      latestBySide[side] = {
        side,
        kind,
        tMs: timestampMs,
        endMs: timestampMs,
        bout,
        events: [event],
      }
      touches.push(latestBySide[side])
    }
  }
  return touches
}

/** Returns a cue for every touch. Both sides of one action are one cue. */
export function findTouchCues(events, pointCues) {
  const callsByEvent = new Map(
    pointCues.flatMap(({ call }) => call.events.map((event) => [event, call])),
  )
  const actions = []
  for (const touch of findTouches(events)) {
    const action = actions.at(-1)
    if (action && touch.tMs - action[0].tMs < ACTION_DURATION_MS) action.push(touch)
    else actions.push([touch])
  }

  return actions.map((touches) => {
    const { bout } = touches.reduce((last, touch) => (touch.endMs >= last.endMs ? touch : last))
    const calledEvent = touches
      .flatMap((touch) => touch.events)
      .find((event) => callsByEvent.has(event))
    return {
      tMs: touches[0].tMs,
      touches,
      score: getScore(bout),
      call: callsByEvent.get(calledEvent),
    }
  })
}
