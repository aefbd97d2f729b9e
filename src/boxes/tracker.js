import isEqual from 'fast-deep-equal'
import { SECOND } from '../time'
import { getChangedScoreSide } from './bout'
import { isInRange, getPresence } from './presence'
import { createSignalMeter } from './signal'
import { createStripMonitor } from './stripMonitor'

const HIGHLIGHT_MS = 3 * SECOND
// Short and fault bits flicker in normal fencing, so their icons outlast them.
const WIRING_HOLD_MS = 1.5 * SECOND
const WIRING_FLAGS = ['shortLeft', 'shortRight', 'faultLeft', 'faultRight']

/** How a box looks before it is heard. Every box's view has these fields. */
export const UNHEARD_BOX = {
  bout: null,
  presence: 'lost',
  silentSince: null,
  bars: 0,
  trouble: null,
  idleMinutes: null,
  lastScore: null,
}

function toTenths(ms) {
  return ms && ms - (ms % 100)
}

/** Late and whipover hits are drawn as times. The ticking age of a lit lamp is not drawn. */
function timedHit(hit, { hideExtraHits }) {
  return !hideExtraHits && (hit?.kind === 'late' || hit?.kind === 'whipover') ? hit : null
}

/**
 * Derives one box's `view` (the rendered state) from its adverts. `hear` only records an advert.
 * `updateView(at)` recomputes the view, and calls `onChange(previousView, at)` if it differs.
 */
export function createTracker(onChange) {
  const tracker = { view: UNHEARD_BOX, reading: null, lastHeardAt: -Infinity, hear, updateView }
  const measureSignal = createSignalMeter()
  const monitor = createStripMonitor()
  const heldUntil = {}
  let bars = 0
  let lastChangedSide = null
  let lastChangedAt = -Infinity
  let dueAt = Infinity
  let isViewStale = false

  function drawBout(at) {
    const { reading } = tracker
    const isHeld = (flag) => reading[flag] || at < heldUntil[flag]
    return {
      weapon: reading.weapon,
      period: reading.period,
      leftScore: reading.leftScore,
      rightScore: reading.rightScore,
      highlight: at - lastChangedAt < HIGHLIGHT_MS ? lastChangedSide : null,
      lights: reading.lights,
      hitLeft: timedHit(reading.hitLeft, reading),
      hitRight: timedHit(reading.hitRight, reading),
      clockMs: toTenths(reading.clockMs),
      clockRunning: reading.clockRunning,
      clockExpired: reading.clockExpired,
      breakMs: toTenths(reading.breakMs),
      priority: reading.priority,
      priorityMs: toTenths(reading.priorityMs),
      passivityMs: reading.weapon === 'sabre' ? null : reading.passivityMs,
      cardsLeft: reading.cardsLeft,
      cardsRight: reading.cardsRight,
      shortLeft: isHeld('shortLeft'),
      shortRight: isHeld('shortRight'),
      faultLeft: isHeld('faultLeft'),
      faultRight: isHeld('faultRight'),
      triangle: reading.triangle,
      sleeping: reading.sleeping,
    }
  }

  function presenceAt(at) {
    return getPresence(at - tracker.lastHeardAt, tracker.reading.sleeping)
  }

  function redraw(at) {
    const before = tracker.view
    const bout = drawBout(at)
    const presence = presenceAt(at)
    const view = {
      bout: isEqual(bout, before.bout) ? before.bout : bout,
      presence,
      silentSince: isInRange(presence) ? null : tracker.lastHeardAt,
      bars: isInRange(presence) ? bars : 0,
      ...monitor.report(at),
    }
    const deadlines = [lastChangedAt + HIGHLIGHT_MS, ...Object.values(heldUntil)]
    dueAt = Math.min(...deadlines.concat(monitor.deadlines(at)).filter((time) => time > at))

    if (view.bout === before.bout && isEqual(view, before)) return
    tracker.view = view
    onChange(before, at)
  }

  function compare(before, after, at) {
    const side = getChangedScoreSide(before, after)
    if (side) {
      lastChangedSide = side
      lastChangedAt = at
    }
    for (const flag of WIRING_FLAGS) {
      if (before[flag] && !after[flag]) heldUntil[flag] = at + WIRING_HOLD_MS
    }
  }

  function hear({ reading, rssi, at }) {
    const before = tracker.reading
    tracker.reading = reading
    tracker.lastHeardAt = at
    const previousBars = bars
    bars = measureSignal(rssi)
    if (bars !== previousBars || !isInRange(tracker.view.presence)) isViewStale = true
    if (reading !== before) {
      if (before) compare(before, reading, at)
      monitor.hear(before, reading, at)
      isViewStale = true
    }
  }

  function updateView(at) {
    if (!isViewStale && at < dueAt && presenceAt(at) === tracker.view.presence) return
    isViewStale = false
    redraw(at)
  }

  return tracker
}
