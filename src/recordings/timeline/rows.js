import { isTimerTick } from '../../boxes'
import { SECOND } from '../../time'
import { unpackState } from './storedState'

// The end of a video is known only roughly, and the last point is often entered as it ends.
const END_TOLERANCE_MS = 3 * SECOND

/** In `items`, sorted by time, returns the index of the last one at or before `timeMs`, or -1. */
export function findLastIndexAt(items, timeMs, getTimeMs = (item) => item.tMs) {
  let low = 0
  let high = items.length
  while (low < high) {
    const middle = (low + high) >> 1
    if (getTimeMs(items[middle]) <= timeMs) low = middle + 1
    else high = middle
  }
  return low - 1
}

/** Returns the index of the row in force at `timeMs`. The first row also covers earlier times. */
export function findRowIndexAt(rows, timeMs) {
  return Math.max(
    findLastIndexAt(rows, timeMs, ([tMs]) => tMs),
    0,
  )
}

/** Moves time zero from the Start press to the first frame, and drops the rows outside the video. */
export function alignRows(rows, cameraDelayMs, durationMs) {
  const startIndex = findRowIndexAt(rows, cameraDelayMs)
  const endIndex = findRowIndexAt(rows, cameraDelayMs + durationMs + END_TOLERANCE_MS) + 1
  return rows.slice(startIndex, endIndex).map(([tMs, isTouch, state]) => {
    const videoMs = Math.min(Math.max(tMs - cameraDelayMs, 0), durationMs)
    return [videoMs, videoMs > 0 ? isTouch : 0, state]
  })
}

/** Returns the rows that are more than a clock tick. They hold every event, and load much faster. */
export function selectKeyRows(rows) {
  const bouts = rows.map(([, , state]) => unpackState(state))
  const isTick = (index) =>
    bouts[index - 1] && bouts[index] && isTimerTick(bouts[index - 1], bouts[index])
  return rows.filter((row, index) => !isTick(index))
}

/** Returns `getBoutAt(videoMs)`, which gives null for no signal. A row is parsed on first use. */
export function createBoutLookup(rows, syncOffsetMs) {
  const boutsByIndex = new Map()
  return function getBoutAt(videoMs) {
    const index = findRowIndexAt(rows, videoMs - syncOffsetMs)
    if (!boutsByIndex.has(index))
      boutsByIndex.set(index, rows[index] ? unpackState(rows[index][2]) : null)
    return boutsByIndex.get(index)
  }
}
