import isEqual from 'fast-deep-equal'
import { TENTHS_UNDER_MS } from '../time'

// Divides a second evenly, so that each clock still ticks at a steady pace.
const UNHURRIED_BEAT_MS = 250
const TICKING_FIELDS = new Set(['clockMs', 'breakMs', 'priorityMs', 'passivityMs'])

/** Signal bars, strip tags and the whole seconds of a running clock can wait for the beat. */
function isUrgent(before, { bout, presence }) {
  if (presence !== before.presence) return true
  if (bout === before.bout) return false
  if (!bout.clockRunning || bout.clockMs < TENTHS_UNDER_MS) return true
  for (const field in bout) {
    if (!isEqual(bout[field], before.bout[field]) && !TICKING_FIELDS.has(field)) return true
  }
  return false
}

/**
 * Passes changes on in batches, at most one a frame. The first urgent change of a frame goes at
 * once, so a light never waits for nothing. Unhurried ones share a beat, and changes to boxes that
 * no screen shows wait until one does.
 */
export function createPublisher(publish) {
  const viewerCounts = new Map()
  const hiddenViews = new Map()
  const dueViews = new Map()
  let dueFacts = null
  let isResting = false
  let isOwed = false

  function flush() {
    isOwed = false
    if (!dueFacts && dueViews.size === 0) return
    const batch = {
      views: Array.from(dueViews, ([boxId, view]) => ({ boxId, view })),
      facts: dueFacts,
    }
    dueViews.clear()
    dueFacts = null
    publish(batch)
  }

  function wake() {
    isResting = false
    if (isOwed) send()
  }

  function send() {
    isOwed = true
    if (isResting) return
    isResting = true
    requestAnimationFrame(wake)
    flush()
  }

  function reveal(boxId) {
    if (hiddenViews.has(boxId)) dueViews.set(boxId, hiddenViews.get(boxId))
    hiddenViews.delete(boxId)
  }

  function countViewers(boxIds, change) {
    for (const boxId of boxIds) {
      const count = (viewerCounts.get(boxId) ?? 0) + change
      if (count > 0) viewerCounts.set(boxId, count)
      else viewerCounts.delete(boxId)
    }
  }

  return {
    /** Runs the beat until the returned function is called. */
    start() {
      const beat = setInterval(() => dueViews.size > 0 && send(), UNHURRIED_BEAT_MS)
      return () => clearInterval(beat)
    },

    setView(boxId, view, before) {
      if (!viewerCounts.has(boxId)) return void hiddenViews.set(boxId, view)
      dueViews.set(boxId, view)
      if (isUrgent(before, view)) send()
    },

    removeView(boxId) {
      hiddenViews.delete(boxId)
      dueViews.set(boxId, null)
      send()
    },

    /** Facts are about the hall as a whole. A list goes out with its boxes, so no row is blank. */
    setFacts(facts) {
      facts.listedIds?.forEach(reveal)
      dueFacts = { ...dueFacts, ...facts }
      send()
    },

    /** Keeps these boxes up to date until the returned function is called. */
    show(boxIds) {
      countViewers(boxIds, 1)
      boxIds.forEach(reveal)
      flush()
      return () => countViewers(boxIds, -1)
    },
  }
}
