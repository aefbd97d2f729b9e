/** Returns monotonic milliseconds. Changing the time of day does not affect them. */
export function getTimestampMs() {
  return performance.now()
}
