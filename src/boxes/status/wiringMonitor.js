import { SECOND } from '../../time'

// Fencers who referee themselves short on purpose for up to three seconds.
export const LASTING_WIRING_MS = 5 * SECOND

const RESET_AFTER_MS = SECOND
// A condition must hold over 90% of the time to accumulate, so normal flicker never does.
const DRAIN_RATE = 10

/** Measures how long a condition has held, tolerating brief interruptions. */
function createDurationMeter() {
  let isActive = false
  let changedAtMs = -Infinity
  let levelMs = 0
  let peakMs = 0

  function getLevelMs(timestampMs) {
    const elapsedMs = timestampMs - changedAtMs
    return isActive ? levelMs + elapsedMs : Math.max(levelMs - elapsedMs * DRAIN_RATE, 0)
  }

  function getDurationMs(timestampMs) {
    const hasEnded = !isActive && timestampMs - changedAtMs >= RESET_AFTER_MS
    return hasEnded ? 0 : Math.max(peakMs, getLevelMs(timestampMs))
  }

  function setActive(isNowActive, timestampMs) {
    if (isNowActive === isActive) return
    peakMs = getDurationMs(timestampMs)
    levelMs = Math.min(getLevelMs(timestampMs), peakMs)
    isActive = isNowActive
    changedAtMs = timestampMs
  }

  return { setActive, getDurationMs }
}

/** Tracks how long shorts and faults have lasted. An unplugged fencer reads as a fault. */
export function createWiringMonitor() {
  const short = createDurationMeter()
  const leftFault = createDurationMeter()
  const rightFault = createDurationMeter()

  return {
    addReading(reading, timestampMs) {
      short.setActive(reading.shortLeft || reading.shortRight, timestampMs)
      leftFault.setActive(reading.faultLeft, timestampMs)
      rightFault.setActive(reading.faultRight, timestampMs)
    },

    getDurations(timestampMs) {
      const leftFaultMs = leftFault.getDurationMs(timestampMs)
      const rightFaultMs = rightFault.getDurationMs(timestampMs)
      return {
        shortMs: short.getDurationMs(timestampMs),
        faultMs: Math.max(leftFaultMs, rightFaultMs),
        bothFaultsMs: Math.min(leftFaultMs, rightFaultMs),
      }
    },
  }
}
