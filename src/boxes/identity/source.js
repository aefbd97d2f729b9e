import { SECOND } from '../../time'
import { getTotalScore } from '../bout'
import { isSameBout } from '../model/likelihood'
import { FADING_AFTER_MS } from '../presence'

/**
 * One Bluetooth address under one name, with its latest advert.
 *
 * @typedef {object} Source
 * @property {?string} address
 * @property {?string} name The advertised name, or null until it arrives.
 * @property {?string} data
 * @property {?import('../advert').Reading} reading
 * @property {number} timestampMs
 * @property {?number} rssi A moving average in dBm, or null while it is unknown.
 * @property {?{ reading: object, timestampMs: number }} firstAdvert
 * @property {{ reading: object, timestampMs: number }[]} bufferedAdverts Received before it had a box.
 * @property {?import('./stripGroup').KnownBox} box Still set after another source replaces it.
 * @property {?Source} replacedSource This address's earlier source, if that was thought to have rotated.
 */

const UNKNOWN_RSSI = 127
const RSSI_SMOOTHING = 0.08
// An old address's last packet can arrive this long after the new address's first.
const MAX_REORDER_MS = 700
const SAME_BOUT_QUIET_MS = 500
const DEFAULT_QUIET_MS = 2.5 * SECOND
// A much weaker address may be in another hall, so it waits until a late name has had time to come.
const WEAKER_SIGNAL_QUIET_MS = 8 * SECOND
const WEAKER_SIGNAL_DB = 20
// Silence from before the new address appeared may be a gap, so only this much of it is evidence.
const MAX_PRIOR_SILENCE_MS = 1.5 * SECOND

/** @returns {Source} */
export function createSource(address, name) {
  return {
    address,
    name,
    data: null,
    reading: null,
    timestampMs: -Infinity,
    rssi: null,
    rssiSampleCount: 0,
    firstAdvert: null,
    bufferedAdverts: [],
    box: null,
    replacedSource: null,
  }
}

export function recordAdvert(source, { data, rssi }, reading, timestampMs) {
  source.data = data
  source.reading = reading
  source.timestampMs = timestampMs
  source.firstAdvert ??= { reading, timestampMs }
  if (typeof rssi !== 'number' || rssi === UNKNOWN_RSSI) return
  const weight = Math.max(RSSI_SMOOTHING, 1 / ++source.rssiSampleCount)
  source.rssi = rssi * weight + (source.rssi ?? rssi) * (1 - weight)
}

/** True if `packet` changes nothing about the identity of `source`, as almost all packets do. */
export function isRoutineAdvert(source, { name }) {
  return source.box?.source === source && !source.box.isRemoved && (name === source.name || !name)
}

export function isSourceLive(source, timestampMs) {
  return timestampMs - source.timestampMs < FADING_AFTER_MS
}

export function isReplaced(source) {
  return source.box !== null && (source.box.source !== source || source.box.isRemoved)
}

/** True if both were advertising at once, which proves that they are different boxes. */
export function haveOverlapped(oldSource, newSource) {
  const overlapEndMs = Math.min(oldSource.timestampMs, newSource.timestampMs)
  return overlapEndMs - newSource.firstAdvert.timestampMs >= MAX_REORDER_MS
}

export function showsSameBout(oldSource, { firstAdvert }) {
  const elapsedMs = firstAdvert.timestampMs - oldSource.timestampMs
  return oldSource.reading !== null && isSameBout(oldSource.reading, firstAdvert.reading, elapsedMs)
}

function getQuietThresholdMs(oldSource, newSource, hasTwins) {
  const hasSignals = oldSource.rssi !== null && newSource.rssi !== null
  if (hasSignals && oldSource.rssi - newSource.rssi > WEAKER_SIGNAL_DB)
    return WEAKER_SIGNAL_QUIET_MS
  // Idle twins all show 0–0, so that proves nothing.
  const isDistinctive = !hasTwins || getTotalScore(newSource.firstAdvert.reading) > 0
  const isImmediate =
    newSource.firstAdvert.timestampMs - oldSource.timestampMs < MAX_PRIOR_SILENCE_MS
  return isDistinctive && isImmediate && showsSameBout(oldSource, newSource)
    ? SAME_BOUT_QUIET_MS
    : DEFAULT_QUIET_MS
}

/** True if `newSource` has been received without `oldSource` for longer than packet loss explains. */
export function hasGoneQuiet(oldSource, newSource, hasTwins) {
  const earliestSilenceMs = newSource.firstAdvert.timestampMs - MAX_PRIOR_SILENCE_MS
  const silenceMs = newSource.timestampMs - Math.max(oldSource.timestampMs, earliestSilenceMs)
  return silenceMs >= getQuietThresholdMs(oldSource, newSource, hasTwins)
}
