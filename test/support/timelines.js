import { encodeAdvert } from '../../dev/hall/encodeAdvert'
import { createScriptedRows } from '../../dev/hall/sampleTimeline'
import { decodePayload } from '../../src/boxes/payload'
import { openTimeline, selectKeyRows } from '../../src/recordings'

export const ON = { kind: 'onTarget' }
export const OFF = { kind: 'offTarget' }
export const DARK = { hitLeft: null, hitRight: null }

export function createScore(leftScore, rightScore) {
  return { leftScore, rightScore }
}

export function createReading(state) {
  return decodePayload(encodeAdvert(state))
}

/** Returns the timeline that the player reads for a script of `[timeMs, changes to the box]`. */
export function createTimeline(...script) {
  return openTimeline(selectKeyRows(createScriptedRows(script)), {
    nudgeMs: 0,
    durationMs: Infinity,
  })
}
