export const MEGABYTE = 1_000_000
export const VIDEO_BITS_PER_SECOND = 8_000_000
export const MIN_BYTES_TO_START = 200 * MEGABYTE

// Kept free so that the camera can close its file and the timeline can be written.
const RESERVED_BYTES = 50 * MEGABYTE
const AUDIO_BITS_PER_SECOND = 256_000
const BYTES_PER_MINUTE = ((VIDEO_BITS_PER_SECOND + AUDIO_BITS_PER_SECOND) / 8) * 60

/** Returns the bytes that the app may fill. `freeBytes` is null when iOS does not report it. */
export function getUsableBytes(freeBytes) {
  return (freeBytes ?? Infinity) - RESERVED_BYTES
}

export function hasSpaceToStart(freeBytes) {
  return (freeBytes ?? Infinity) >= MIN_BYTES_TO_START
}

/** Returns the whole minutes of recording until it stops by itself. */
export function getMinutesLeft(freeBytes) {
  return Math.max(Math.floor(getUsableBytes(freeBytes) / BYTES_PER_MINUTE), 0)
}
