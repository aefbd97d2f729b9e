const UNKNOWN_RSSI = 127
const BAR_THRESHOLDS_DBM = [-88, -77, -66]
const SMOOTHING = 0.08
const HYSTERESIS_DBM = 3

export const MAX_BARS = BAR_THRESHOLDS_DBM.length + 1

function barsAt(rssi) {
  let bars = 1
  while (rssi >= BAR_THRESHOLDS_DBM[bars - 1]) bars++
  return bars
}

/** Turns jumpy RSSI readings into a steady count of bars, 0 while the strength is unknown. */
export function createSignalMeter() {
  let average = 0
  let readings = 0
  let bars = 0

  return function measure(rssi) {
    if (!Number.isFinite(rssi) || rssi === UNKNOWN_RSSI) return bars
    readings++
    average += (rssi - average) * Math.max(SMOOTHING, 1 / readings)
    if (barsAt(average - HYSTERESIS_DBM) > bars || barsAt(average + HYSTERESIS_DBM) < bars) {
      bars = barsAt(average)
    }
    return bars
  }
}
