import isEqual from 'fast-deep-equal'
import {
  ACTION_DURATION_MS,
  FIELDS,
  findNewLight,
  getChangedScoreSide,
  getLight,
  SIDES,
} from '../../boxes'
import { SECOND } from '../../time'
import { findLastIndexAt } from './rows'
import { packState } from './storedState'

const MAX_ROWS_PER_SECOND = 10
// When a second is full, a row of the lowest priority is dropped.
const PRIORITY = { tick: 0, change: 1, touch: 2, signal: 3 }

function setLight(bout, side, light) {
  const { on, off } = FIELDS[side]
  return {
    ...bout,
    lights: { ...bout.lights, [on]: light === 'onTarget', [off]: light === 'offTarget' },
  }
}

/** Turns a box's readings into timeline rows: at most ten in any second, each at its exact time. */
export function createTimelineWriter(startMs) {
  const rows = []
  const lastHitMs = { left: -Infinity, right: -Infinity }
  let previousUpdate = null
  let changedFromMs = Infinity

  function removeRows(index, count) {
    changedFromMs = Math.min(changedFromMs, rows[index]?.tMs ?? Infinity)
    rows.splice(index, count)
  }

  /** Among the rows of equal priority, drops the one that leaves the shortest interval. */
  function dropLeastImportantRow() {
    const getIntervalMs = (index) => rows[index + 1].tMs - rows[index - 1].tMs
    const indexes = Array.from(
      { length: MAX_ROWS_PER_SECOND },
      (_, offset) => rows.length - 2 - offset,
    )
    const [index] = indexes
      .filter((candidate) => candidate > 0)
      .sort((a, b) => rows[a].priority - rows[b].priority || getIntervalMs(a) - getIntervalMs(b))
    removeRows(index, 1)
  }

  function addRow(timestampMs, bout, priority) {
    if (rows.length > 0 && isEqual(rows.at(-1).bout, bout)) return
    const requestedMs = Math.round(timestampMs - startMs)
    while (rows.at(-1)?.priority === PRIORITY.tick && rows.at(-1).tMs >= requestedMs)
      removeRows(rows.length - 1, 1)

    const tMs = Math.max(requestedMs, rows.at(-1)?.tMs ?? 0)
    rows.push({ tMs, bout, priority })
    changedFromMs = Math.min(changedFromMs, tMs)
    if (rows.at(-1 - MAX_ROWS_PER_SECOND)?.tMs > tMs - SECOND) dropLeastImportantRow()
  }

  /** Dates each new light back by its age, which stays true through lost packets. */
  function addLights({ timestampMs, reading }) {
    const elapsedMs = timestampMs - previousUpdate.timestampMs
    const hits = SIDES.filter((side) =>
      findNewLight(previousUpdate.reading, reading, side, elapsedMs),
    )
      .map((side) => ({ side, hitMs: timestampMs - reading[FIELDS[side].hit].ms }))
      .sort((a, b) => a.hitMs - b.hitMs)

    for (const { side, hitMs } of hits) {
      const isRepeat = hitMs - lastHitMs[side] < ACTION_DURATION_MS
      lastHitMs[side] = hitMs
      addRow(hitMs - 1, setLight(rows.at(-1).bout, side, null), PRIORITY.change)
      addRow(
        hitMs,
        setLight(rows.at(-1).bout, side, getLight(reading, side)),
        isRepeat ? PRIORITY.change : PRIORITY.touch,
      )
    }
  }

  function getPriority(previousBout, bout) {
    if (!previousBout || !bout) return PRIORITY.signal
    if (getChangedScoreSide(previousBout, bout)) return PRIORITY.touch
    return isEqual(previousBout.lights, bout.lights) ? PRIORITY.tick : PRIORITY.change
  }

  return {
    /** Takes an update from the feed. Returns true if a light, a score or the signal changed. */
    addUpdate(update) {
      const { timestampMs, bout, reading } = update
      const previousBout = rows.at(-1)?.bout
      const isNewReading = reading !== previousUpdate?.reading
      const previousHitMs = { ...lastHitMs }
      if (bout && previousBout && isNewReading) addLights(update)
      if (isNewReading) previousUpdate = update

      addRow(timestampMs, bout, getPriority(rows.at(-1)?.bout, bout))
      return getPriority(previousBout, bout) > PRIORITY.tick || !isEqual(previousHitMs, lastHitMs)
    },

    /** Replaces everything after `timestampMs` with no signal. */
    retractAfter(timestampMs) {
      removeRows(findLastIndexAt(rows, Math.round(timestampMs - startMs)) + 1, Infinity)
      addRow(timestampMs + 1, null, PRIORITY.signal)
    },

    /** Returns the time of the earliest row that changed since the last call, or Infinity. */
    consumeChanges() {
      const fromMs = changedFromMs
      changedFromMs = Infinity
      return fromMs
    },

    /** Returns the rows at or after `fromMs`, in their stored form. */
    getRows: (fromMs = 0) =>
      rows
        .slice(findLastIndexAt(rows, fromMs - 1) + 1)
        .map(({ tMs, priority, bout }) => [
          tMs,
          Number(priority === PRIORITY.touch),
          packState(bout),
        ]),
  }
}
