import isEqual from 'fast-deep-equal'
import { TENTHS_UNDER_MS } from '../time'

// A divisor of one second, so that every clock still advances at a constant rate.
const LOW_PRIORITY_INTERVAL_MS = 250
const TIMER_FIELDS = new Set(['clockMs', 'breakMs', 'priorityMs', 'passivityMs'])

/** False if only the signal bars, the strip tag or a running timer's whole seconds changed. */
function isHighPriority(previousView, { bout, presence }) {
  if (presence !== previousView.presence) return true
  if (bout === previousView.bout) return false
  if (!bout.clockRunning || bout.clockMs < TENTHS_UNDER_MS) return true
  return Object.keys(bout).some(
    (field) => !TIMER_FIELDS.has(field) && !isEqual(bout[field], previousView.bout[field]),
  )
}

/**
 * Batches changes into at most one `publish` call per frame. The first high-priority change of a
 * frame is published synchronously. Low-priority changes wait up to LOW_PRIORITY_INTERVAL_MS.
 */
export function createPublisher(publish) {
  const pendingViews = new Map()
  let pendingFacts = null
  let hasFlushedThisFrame = false
  let isFlushRequested = false

  function flush() {
    isFlushRequested = false
    if (!pendingFacts && pendingViews.size === 0) return
    const batch = {
      views: Array.from(pendingViews, ([boxId, view]) => ({ boxId, view })),
      facts: pendingFacts,
    }
    pendingViews.clear()
    pendingFacts = null
    publish(batch)
  }

  function handleAnimationFrame() {
    hasFlushedThisFrame = false
    if (isFlushRequested) requestFlush()
  }

  function requestFlush() {
    isFlushRequested = true
    if (hasFlushedThisFrame) return
    hasFlushedThisFrame = true
    requestAnimationFrame(handleAnimationFrame)
    flush()
  }

  return {
    flush,

    /** Starts the low-priority timer, and returns the function that stops it. */
    start() {
      const timer = setInterval(() => {
        if (pendingViews.size > 0) requestFlush()
      }, LOW_PRIORITY_INTERVAL_MS)
      return () => clearInterval(timer)
    },

    setView(boxId, view, previousView) {
      pendingViews.set(boxId, view)
      if (isHighPriority(previousView, view)) requestFlush()
    },

    removeView(boxId) {
      pendingViews.set(boxId, null)
      requestFlush()
    },

    /** `facts` holds the state that belongs to no single box: `listedIds` and `isQuiet`. */
    setFacts(facts) {
      pendingFacts = { ...pendingFacts, ...facts }
      requestFlush()
    },
  }
}
