import { TENTHS_UNDER_MS } from '../time'
import { isTimerTick } from './displayedBout'

// A divisor of one second, so that every clock still advances at a constant rate.
const LOW_PRIORITY_INTERVAL_MS = 500

/** False if only the signal bars, the status or a running timer's whole seconds changed. */
function isHighPriority(previousView, { bout, presence }) {
  if (presence !== previousView.presence || !bout || !previousView.bout) return true
  if (bout === previousView.bout) return false
  return bout.clockMs < TENTHS_UNDER_MS || !isTimerTick(previousView.bout, bout)
}

/**
 * Batches changes into at most one `publish` call per frame. The first high-priority batch of a
 * frame is published synchronously. Low-priority changes wait up to LOW_PRIORITY_INTERVAL_MS.
 */
export function createPublisher(publish) {
  const pendingViews = new Map()
  let pendingFacts = null
  let hasHighPriorityChange = false
  let hasFlushedThisFrame = false

  function flushChanges() {
    hasHighPriorityChange = false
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
    endBatch()
  }

  /** Call after each consistent set of changes. */
  function endBatch() {
    if (!hasHighPriorityChange || hasFlushedThisFrame) return
    hasFlushedThisFrame = true
    requestAnimationFrame(handleAnimationFrame)
    flushChanges()
  }

  return {
    endBatch,
    flushChanges,

    /** Starts the low-priority timer, and returns the function that stops it. */
    startTimer() {
      const timer = setInterval(flushChanges, LOW_PRIORITY_INTERVAL_MS)
      return () => clearInterval(timer)
    },

    setView(boxId, view, previousView) {
      pendingViews.set(boxId, view)
      hasHighPriorityChange ||= isHighPriority(previousView, view)
    },

    removeView(boxId) {
      pendingViews.set(boxId, null)
      hasHighPriorityChange = true
    },

    /** `facts` holds the state that belongs to no single box, such as `listedIds`. */
    setFacts(facts) {
      pendingFacts = { ...pendingFacts, ...facts }
      hasHighPriorityChange = true
    },
  }
}
