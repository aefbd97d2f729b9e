import { toByteArray } from 'base64-js'
import { ADVERT_LENGTH, decodeAdvert } from './advert'

const BASE64_ADVERT_LENGTH = (ADVERT_LENGTH / 3) * 4

/** Tests for the company ID in its base64 form, so that a foreign advert is never decoded. */
export function hasBoxCompanyId(data) {
  return Boolean(data) && data[0] === 'i' && data[1] === 'A' && data[2] >= '4' && data[2] <= '7'
}

/** Decodes base64 manufacturer data. Returns null for a short or invalid packet. */
export function decodePayload(data) {
  if (data.length < BASE64_ADVERT_LENGTH) return null
  return decodeAdvert(toByteArray(data.slice(0, BASE64_ADVERT_LENGTH)))
}
