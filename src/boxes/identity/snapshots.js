import { decodePayload } from '../payload'
import { createSource } from './source'
import { getLastConfirmedSource } from './stripGroup'

/**
 * What address matching needs to know of a box after a restart. This is a stored format.
 *
 * @typedef {object} BoxSnapshot
 * @property {?string} address
 * @property {string} [data] Its last confirmed advert, in base64.
 * @property {?number} [rssi]
 * @property {number} [receivedAt] That advert's time, in ms since the Unix epoch.
 */

/** @returns {BoxSnapshot} */
export function createSnapshot(box, timestampMs) {
  const { address, data, rssi, timestampMs: receivedMs } = getLastConfirmedSource(box)
  if (!data) return { address }
  const receivedAt = Math.round(Date.now() - (timestampMs - receivedMs))
  return { address, data, rssi: rssi && Math.round(rssi), receivedAt }
}

export function restoreSource(
  { address = null, data, rssi = null, receivedAt },
  name,
  timestampMs,
) {
  const source = createSource(address, name)
  if (!data) return source
  const ageMs = Math.max(Date.now() - receivedAt, 0)
  return { ...source, data, reading: decodePayload(data), rssi, timestampMs: timestampMs - ageMs }
}
