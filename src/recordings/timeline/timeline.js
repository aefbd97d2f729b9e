import { findPointStops } from './points'
import { getFilmedResult, keepScoresheets } from './scoresheets'
import { unpackState } from './storedState'
import { findTouchStops } from './touches'

/** In a list sorted by time, the index of the last item at or before `ms`, or -1. */
export function lastIndexAt(items, ms) {
  let low = 0
  let high = items.length
  while (low < high) {
    const middle = (low + high) >> 1
    if (items[middle].tMs <= ms) low = middle + 1
    else high = middle
  }
  return low - 1
}

/** Reads stored rows. A row's state is parsed only when something needs it. */
export function openTimeline(storedRows) {
  const rows = storedRows.map(([tMs, isTouch, state]) => ({ tMs, isTouch, state, bout: null }))
  const boutOf = (row) => (row ? (row.bout ??= unpackState(row.state)) : null)

  const heard = rows.filter((row) => row.state !== 'null')
  const changes = []
  heard.forEach((row, index) => {
    if (!row.isTouch || index === 0) return
    changes.push({
      tMs: row.tMs,
      rowIndex: index,
      before: boutOf(heard[index - 1]),
      after: boutOf(row),
    })
  })
  const sheets = keepScoresheets(boutOf(heard[0]), changes)

  return {
    /** The bout at a time, or null while there was no signal. */
    boutAt: (ms) => boutOf(rows[Math.max(lastIndexAt(rows, ms), 0)]),
    touchStops: findTouchStops(changes),
    pointStops: findPointStops(sheets, changes),
    result: getFilmedResult(sheets, heard.length),
  }
}
