import isEqual from 'fast-deep-equal'
import { createBoutDisplay } from './displayedBout'
import { FADING_AFTER_MS, getPresence, isInRange, LOST_AFTER_MS } from './presence'
import { getSignalBars } from './signal'
import { createStatusMonitor } from './status/statusMonitor'

/**
 * What is drawn for one box. Values that change with every advert are left out.
 *
 * @typedef {object} BoxView
 * @property {?import('./bout').Bout} bout
 * @property {'active' | 'sleeping' | 'fading' | 'lost'} presence
 * @property {?number} silentSinceMs The time of the last advert, once the box is out of range.
 * @property {number} bars
 * @property {?import('./status/statusMonitor').StripStatus} status
 */

/** @type {BoxView} */
export const EMPTY_BOX_VIEW = {
  bout: null,
  presence: 'lost',
  silentSinceMs: null,
  bars: 0,
  status: null,
}

// A status can change with time alone.
const VIEW_REFRESH_MS = 500

/** Returns a view's bout, or null when its box has no signal. */
export function getLiveBout({ bout, presence }) {
  return isInRange(presence) ? bout : null
}

/** Derives one box's view from its adverts. The view is computed only by `updateView`. */
export function createTracker() {
  const statusMonitor = createStatusMonitor()
  let display = createBoutDisplay()
  let isDiscontinuous = false
  let rssi = null
  let viewExpiryMs = -Infinity

  const tracker = {
    view: EMPTY_BOX_VIEW,
    reading: null,
    lastAdvertMs: -Infinity,

    /** Treats the next advert as following a gap, because it may be from another box. */
    markDiscontinuity() {
      isDiscontinuous = true
    },

    /** Returns false for an advert that only repeats the previous one. */
    addAdvert({ reading, timestampMs }, averageRssi) {
      const silenceMs = tracker.reading ? timestampMs - tracker.lastAdvertMs : 0
      const gapMs = silenceMs >= FADING_AFTER_MS || isDiscontinuous ? Math.max(silenceMs, 1) : 0
      isDiscontinuous = false
      tracker.lastAdvertMs = timestampMs
      rssi = averageRssi
      if (reading === tracker.reading && gapMs === 0) return false
      tracker.reading = reading
      // A score that changed at an unknown time is not highlighted as new.
      if (gapMs >= LOST_AFTER_MS) display = createBoutDisplay()
      display.addReading(reading, timestampMs)
      statusMonitor.addReading(reading, timestampMs, gapMs)
      return true
    },

    updateView(timestampMs, getTargetScore) {
      const previousView = tracker.view
      const bout = display.getBout(timestampMs)
      const presence = getPresence(timestampMs - tracker.lastAdvertMs, bout.sleeping)
      const isUnchanged = bout === previousView.bout && presence === previousView.presence
      if (isUnchanged && timestampMs < viewExpiryMs) return

      viewExpiryMs = timestampMs + VIEW_REFRESH_MS
      const status =
        presence === 'active' ? statusMonitor.getStatus(timestampMs, getTargetScore()) : null
      const view = {
        bout,
        presence,
        silentSinceMs: isInRange(presence) ? null : tracker.lastAdvertMs,
        bars: isInRange(presence) ? getSignalBars(rssi, previousView.bars) : 0,
        status: isEqual(status, previousView.status) ? previousView.status : status,
      }
      if (!isUnchanged || !isEqual(view, previousView)) tracker.view = view
    },
  }
  return tracker
}
