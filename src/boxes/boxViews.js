import { compareBoxIds } from './boxId'
import { FADING_AFTER_MS, UNLISTED_AFTER_MS } from './presence'
import { createTracker, getLiveBout } from './tracker'

export const MAX_LISTED_BOXES = 200

/** Holds a tracker for each box ID, and sends their changes to the publisher and to recordings. */
export function createBoxViews({ publisher, subscriptions, isWatched, getTargetScore }) {
  const trackers = new Map()
  const listedIds = new Set()

  function publishListedIds() {
    publisher.setFacts({ listedIds: [...listedIds].sort(compareBoxIds) })
  }

  function notifyRecordings(boxId, timestampMs) {
    const tracker = trackers.get(boxId)
    for (const { onReading } of subscriptions.listSubscribers(boxId)) {
      onReading?.({
        // Timers stop while Android pauses the app, so a signal loss can be noticed late.
        timestampMs: Math.min(timestampMs, (tracker?.lastAdvertMs ?? Infinity) + FADING_AFTER_MS),
        bout: tracker ? getLiveBout(tracker.view) : null,
        reading: tracker?.reading,
      })
    }
  }

  function updateView(boxId, timestampMs, hasNewReading = false) {
    const tracker = trackers.get(boxId)
    const previousView = tracker?.view
    tracker?.updateView(timestampMs, () => getTargetScore(boxId))
    const hasChanged = tracker?.view !== previousView
    if (hasChanged) publisher.setView(boxId, tracker.view, previousView)
    if (hasChanged || hasNewReading) notifyRecordings(boxId, timestampMs)
  }

  function getTracker(boxId) {
    if (!trackers.has(boxId)) trackers.set(boxId, createTracker())
    return trackers.get(boxId)
  }

  function removeBox(boxId) {
    if (listedIds.delete(boxId)) publishListedIds()
    if (trackers.delete(boxId)) publisher.removeView(boxId)
  }

  return {
    updateView,
    removeBox,
    markDiscontinuity: (boxId) => trackers.get(boxId)?.markDiscontinuity(),
    getLastAdvertMs: (boxId) => trackers.get(boxId)?.lastAdvertMs ?? -Infinity,

    /** Returns false if the advert was ignored because the list is full. */
    addAdvert(boxId, advert, averageRssi) {
      const isNew = !listedIds.has(boxId)
      if (isNew) {
        const isEssential = isWatched(boxId) || subscriptions.isSubscribed(boxId)
        if (listedIds.size >= MAX_LISTED_BOXES && !isEssential) return false
        listedIds.add(boxId)
        publishListedIds()
      }
      const hasNewReading = getTracker(boxId).addAdvert(advert, averageRssi)
      if (isNew || (hasNewReading && subscriptions.isSubscribed(boxId)))
        updateView(boxId, advert.timestampMs, true)
      return true
    },

    /** Discards a box's history, and shows it as of `lastTrueAdvert`, which can be null. */
    resetBox(boxId, lastTrueAdvert, timestampMs) {
      trackers.delete(boxId)
      publisher.removeView(boxId)
      if (!lastTrueAdvert) return removeBox(boxId)
      getTracker(boxId).addAdvert(lastTrueAdvert, null)
      updateView(boxId, timestampMs)
    },

    unlistSilentBoxes(timestampMs) {
      const previousCount = listedIds.size
      for (const boxId of listedIds) {
        if (timestampMs - trackers.get(boxId).lastAdvertMs >= UNLISTED_AFTER_MS)
          listedIds.delete(boxId)
      }
      if (listedIds.size < previousCount) publishListedIds()
    },
  }
}
