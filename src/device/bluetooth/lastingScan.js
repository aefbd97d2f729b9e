import { ScanMode } from 'react-native-ble-plx'
import { getTimestampMs } from '../../clock'
import { MINUTE, SECOND } from '../../time'

// The defaults silence idle boxes on iOS and leave gaps of seconds on Android.
const SCAN_OPTIONS = { allowDuplicates: true, scanMode: ScanMode.LowLatency }
// Both systems slow or mute an old scan without a word.
const RENEW_AFTER_MS = MINUTE
// Android refuses a sixth start in 30 s.
const MAX_STARTS = 5
const STARTS_WINDOW_MS = 31 * SECOND
// A start that is going to fail has failed by then.
const PROVEN_AFTER_MS = SECOND
const MAX_BACKOFF_MS = 8 * SECOND

/**
 * A scan that stays alive for as long as it is wanted.
 * `onOutcome` gets each start's error code, or null once a start has held.
 */
export function createLastingScan(manager, { onDevice, onOutcome }) {
  let isWanted = false
  let recentStarts = []
  let failures = 0
  let timer = null

  function after(delayMs, step) {
    clearTimeout(timer)
    timer = setTimeout(step, delayMs)
  }

  function stopScan() {
    // It rejects only when the radio is gone, and then there is no scan to stop.
    manager.stopDeviceScan().catch(() => {})
  }

  function fail(error) {
    if (!isWanted) return
    after(Math.min(SECOND * 2 ** failures++, MAX_BACKOFF_MS), startScan)
    onOutcome(error.errorCode)
  }

  function prove() {
    failures = 0
    after(RENEW_AFTER_MS, startScan)
    onOutcome(null)
  }

  function startScan() {
    recentStarts = recentStarts.filter(
      (startedAt) => getTimestampMs() - startedAt < STARTS_WINDOW_MS,
    )
    if (recentStarts.length >= MAX_STARTS) {
      return after(recentStarts[0] + STARTS_WINDOW_MS - getTimestampMs(), startScan)
    }
    recentStarts.push(getTimestampMs())
    after(PROVEN_AFTER_MS, prove)
    // A start with no stop before it leaks the earlier listener, even after an error.
    stopScan()
    manager
      .startDeviceScan(null, SCAN_OPTIONS, (error, device) =>
        error ? fail(error) : onDevice(device),
      )
      .catch(fail)
  }

  return {
    setWanted(value) {
      if (value === isWanted) return
      isWanted = value
      failures = 0
      clearTimeout(timer)
      if (isWanted) startScan()
      else stopScan()
    },
  }
}
