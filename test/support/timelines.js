import { toByteArray } from 'base64-js'
import { encodeAdvert } from '../../dev/hall/encodeAdvert'
import { decodeAdvert } from '../../src/boxes/advert'
import { openTimeline } from '../../src/recordings/timeline/timeline'
import { createTimelineWriter } from '../../src/recordings/timeline/writer'

export const ON = { kind: 'onTarget' }
export const OFF = { kind: 'offTarget' }
export const DARK = { hitLeft: null, hitRight: null }

export function score(leftScore, rightScore) {
  return { leftScore, rightScore }
}

export function createReading(state) {
  return decodeAdvert(toByteArray(encodeAdvert(state)))
}

/** The rows for a script of `[ms, changes to the box]`. Null changes are a loss of signal. */
export function rowsOf(script) {
  const writer = createTimelineWriter(0)
  const state = {}
  const rows = script.flatMap(([at, changes]) => {
    const reading = createReading(Object.assign(state, changes))
    writer.hear({ at, bout: changes && reading, reading })
    return writer.take(at)
  })
  return [...rows, ...writer.take()]
}

export function timelineOf(...script) {
  return openTimeline(rowsOf(script))
}
