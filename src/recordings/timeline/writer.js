import isEqual from 'fast-deep-equal'
import { FIELDS, MAX_HIT_MS, getRisenLight, SIDES } from '../../boxes'
import { SECOND } from '../../time'
import { packState } from './storedState'
import { touchesBetween } from './touches'

const MAX_ROWS_A_SECOND = 10

function withLightOf(source, side, bout) {
  const { on, off } = FIELDS[side]
  return { ...bout, lights: { ...bout.lights, [on]: source.lights[on], [off]: source.lights[off] } }
}

/**
 * Turns a box's changes into timeline rows, at most ten in any second. Lights, scores and the
 * signal are vital and keep their exact times; the rest, mostly clock ticks, gives way to them.
 */
export function createTimelineWriter(startedAt) {
  let rows = []
  let lastHeardBout = null

  const canGiveWay = (row) => row && !row.isVital && !row.isTaken

  /** Of the last second's rows, drops the one that leaves the smallest hole. */
  function dropSpareRow(nextMs) {
    const holeAt = (index) => (rows[index + 1]?.tMs ?? nextMs) - rows[index - 1].tMs
    const [spare] = [...rows.keys()]
      .slice(-MAX_ROWS_A_SECOND)
      .filter((index) => canGiveWay(rows[index]))
      .sort((a, b) => holeAt(a) - holeAt(b))
    if (spare !== undefined) rows.splice(spare, 1)
  }

  function earliestSlot() {
    return Math.max(rows.at(-1)?.tMs ?? 0, (rows.at(-MAX_ROWS_A_SECOND)?.tMs ?? -SECOND) + SECOND)
  }

  function add(at, bout) {
    const previous = rows.at(-1)
    if (previous && isEqual(previous.bout, bout)) return
    const isTouch = Boolean(bout && lastHeardBout && touchesBetween(lastHeardBout, bout).length)
    const isVital = isTouch || !previous || !isEqual(previous.bout?.lights, bout?.lights)
    lastHeardBout = bout ?? lastHeardBout

    const tMs = Math.round(at - startedAt)
    while (canGiveWay(rows.at(-1)) && rows.at(-1).tMs >= tMs) rows.pop()
    if (tMs < earliestSlot()) dropSpareRow(tMs)
    rows.push({ tMs: Math.max(tMs, earliestSlot()), bout, isTouch, isVital, isTaken: false })
  }

  return {
    /** Takes a change from the feed. A light goes in at the moment of its hit. */
    hear({ at, bout, reading }) {
      if (bout && lastHeardBout) {
        SIDES.filter((side) => getRisenLight(lastHeardBout, bout, side))
          .map((side) => ({ side, hitAt: at - reading[FIELDS[side].hit].ms }))
          .sort((a, b) => a.hitAt - b.hitAt)
          .forEach(({ side, hitAt }) => add(hitAt, withLightOf(bout, side, lastHeardBout)))
      }
      add(at, bout)
    },

    /** Hands over, once, the rows that no light heard after `at` could be dated before. */
    take(at = Infinity) {
      const ripe = rows.filter((row) => !row.isTaken && row.tMs < at - startedAt - MAX_HIT_MS)
      ripe.forEach((row) => (row.isTaken = true))
      rows = rows.filter(
        (row, index) => !row.isTaken || index >= rows.length - 2 * MAX_ROWS_A_SECOND,
      )
      return ripe.map(({ tMs, isTouch, bout }) => [tMs, Number(isTouch), packState(bout)])
    },
  }
}
