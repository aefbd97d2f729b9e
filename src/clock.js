// `performance.now()` stops while the phone sleeps, and `Date.now()` jumps when the time of day is
// changed. This clock is the first, plus what the second gained over it in the background.
let totalSleepMs = 0
let driftAtSuspendMs = null

function getWallClockDriftMs() {
  return Date.now() - performance.now()
}

/** Returns monotonic milliseconds that include the time spent asleep. */
export function getTimestampMs() {
  return performance.now() + totalSleepMs
}

/** Call when the app enters the background. */
export function suspendClock() {
  driftAtSuspendMs = getWallClockDriftMs()
}

/** Call when the app returns to the foreground. */
export function resumeClock() {
  if (driftAtSuspendMs === null) return
  totalSleepMs += Math.max(getWallClockDriftMs() - driftAtSuspendMs, 0)
  driftAtSuspendMs = null
}
