import { findPointCauses } from '../../boxes'
import { getTouchKind } from './touchCues'

/**
 * A referee's decision that gave a point which stood.
 *
 * @typedef {object} Call
 * @property {'light' | 'redCard' | 'unobserved' | 'unknown'} cause
 * @property {number} tMs The time of the cause, or else of the score change.
 * @property {number} enteredMs The time of the last score change.
 * @property {{ side: string, kind: string }[]} lights
 * @property {string[]} sides Who got a point.
 * @property {number} pointCount
 * @property {{ leftScore: number, rightScore: number }} score The score that it made.
 * @property {object[]} events The bout model's events that it consists of.
 */

function createPointCue({ cause, points, score }) {
  const scoreEvents = points.map(({ event }) => event)
  const lights = cause.lights ?? []
  const tMs = cause.timestampMs
  const touches = scoreEvents.map((event) => {
    const light = lights.find(({ side }) => side === event.side)
    return {
      side: event.side,
      kind: light ? 'onTarget' : getTouchKind(event),
      tMs: light?.timestampMs ?? tMs,
    }
  })
  const call = {
    cause: cause.type,
    tMs,
    enteredMs: scoreEvents.at(-1).timestampMs,
    lights,
    sides: scoreEvents.map(({ side }) => side),
    pointCount: scoreEvents.reduce((sum, { gain }) => sum + gain, 0),
    score,
    events: [...lights, ...scoreEvents],
  }
  return { tMs, touches, score, call }
}

/** Returns one cue for each call, at the light or card that earned it. */
export function findPointCues(events, segments) {
  return findPointCauses(events, segments).map(createPointCue)
}
