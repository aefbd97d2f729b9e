import { ScanMode } from 'react-native-ble-plx'
import { getTimestampMs } from '../../clock'
import { MINUTE, SECOND } from '../../time'
import { createErrorLogger } from '../../logger'

// The defaults silence idle boxes on iOS and leave gaps of seconds on Android.
const SCAN_OPTIONS = { allowDuplicates: true, scanMode: ScanMode.LowLatency }
// Both systems slow or mute an old scan and report no error.
const RENEW_AFTER_MS = MINUTE
// Android refuses a sixth start in 30 s.
const MAX_STARTS = 5
const STARTS_WINDOW_MS = 31 * SECOND
// A start that is going to fail has failed by then.
const STABLE_AFTER_MS = SECOND
const MAX_BACKOFF_MS = 8 * SECOND

/**
 * A scan that stays alive for as long as it is enabled.
 * `onOutcome` gets each start's error code, or null once a start has held.
 */
export function createLastingScan(manager, { onDevice, onOutcome }) {
  let isEnabled = false
  let recentStarts = []
  let failureCount = 0
  let timer = null

  function scheduleStep(delayMs, step) {
    clearTimeout(timer)
    timer = setTimeout(step, delayMs)
  }

  function stopScan() {
    manager.stopDeviceScan().catch(createErrorLogger('Stopping the Bluetooth scan'))
  }

  function handleError(error) {
    if (!isEnabled) return
    scheduleStep(Math.min(SECOND * 2 ** failureCount++, MAX_BACKOFF_MS), startScan)
    onOutcome(error.errorCode)
  }

  function handleStableStart() {
    failureCount = 0
    scheduleStep(RENEW_AFTER_MS, startScan)
    onOutcome(null)
  }

  function startScan() {
    recentStarts = recentStarts.filter(
      (startedAt) => getTimestampMs() - startedAt < STARTS_WINDOW_MS,
    )
    if (recentStarts.length >= MAX_STARTS) {
      return scheduleStep(recentStarts[0] + STARTS_WINDOW_MS - getTimestampMs(), startScan)
    }
    recentStarts.push(getTimestampMs())
    scheduleStep(STABLE_AFTER_MS, handleStableStart)
    // A start with no stop before it leaks the earlier listener, even after an error.
    stopScan()
    manager
      .startDeviceScan(null, SCAN_OPTIONS, (error, device) =>
        error ? handleError(error) : onDevice(device),
      )
      .catch(handleError)
  }

  return {
    setEnabled(value) {
      if (value === isEnabled) return
      isEnabled = value
      failureCount = 0
      clearTimeout(timer)
      if (isEnabled) startScan()
      else stopScan()
    },
  }
}
