import { getTimestampMs } from '../clock'
import { TENTHS_UNDER_MS } from '../time'
import { differsOnlyInTimers } from './displayedBout'

const FRAME_MS = 16
const LOW_PRIORITY_INTERVAL_MS = 500

/** False if only the signal bars, the status or a timer's whole seconds changed. */
function isHighPriority(previousView, { bout, presence }) {
  if (presence !== previousView.presence || !bout || !previousView.bout) return true
  if (bout === previousView.bout) return false
  return bout.clockMs < TENTHS_UNDER_MS || !differsOnlyInTimers(previousView.bout, bout)
}

/**
 * Batches changes into few `publish` calls. A batch is published synchronously unless the previous
 * one was less than a frame ago or, for low-priority changes, less than LOW_PRIORITY_INTERVAL_MS.
 */
export function createPublisher(publish) {
  const pendingViews = new Map()
  let pendingFacts = null
  let hasHighPriorityChange = false
  let isFrameRequested = false
  let lastFlushMs = -Infinity

  function flushChanges() {
    if (!pendingFacts && pendingViews.size === 0) return
    const batch = {
      views: Array.from(pendingViews, ([boxId, view]) => ({ boxId, view })),
      facts: pendingFacts,
    }
    pendingViews.clear()
    pendingFacts = null
    hasHighPriorityChange = false
    lastFlushMs = getTimestampMs()
    publish(batch)
  }

  function handleAnimationFrame() {
    isFrameRequested = false
    if (hasHighPriorityChange) flushChanges()
  }

  return {
    flushChanges,

    /** Call after each consistent set of changes, and several times a second. */
    endBatch(timestampMs) {
      const intervalMs = hasHighPriorityChange ? FRAME_MS : LOW_PRIORITY_INTERVAL_MS
      if (timestampMs - lastFlushMs >= intervalMs) {
        flushChanges()
      } else if (hasHighPriorityChange && !isFrameRequested) {
        isFrameRequested = true
        requestAnimationFrame(handleAnimationFrame)
      }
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
