const BAR_THRESHOLDS_DBM = [-88, -77, -66]
const HYSTERESIS_DB = 3

export const MAX_BARS = BAR_THRESHOLDS_DBM.length + 1

function countBars(rssi) {
  let barCount = 1
  while (rssi >= BAR_THRESHOLDS_DBM[barCount - 1]) barCount++
  return barCount
}

/** Returns the bars for `rssi`, or 0 if it is null. `previousBars` stays near a threshold. */
export function getSignalBars(rssi, previousBars) {
  if (rssi === null) return 0
  const isPreviousValid =
    countBars(rssi - HYSTERESIS_DB) <= previousBars &&
    previousBars <= countBars(rssi + HYSTERESIS_DB)
  return isPreviousValid ? previousBars : countBars(rssi)
}
