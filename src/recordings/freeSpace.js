export const MEGABYTE = 1_000_000
export const VIDEO_BITS_PER_SECOND = 8_000_000
export const BYTES_NEEDED_TO_START = 200 * MEGABYTE

// Room left for the camera to close its file and for the timeline to be written.
const RESERVE_BYTES = 50 * MEGABYTE
const BYTES_PER_MINUTE = (VIDEO_BITS_PER_SECOND / 8) * 60
const FEW_MINUTES = 30

/** What the free space allows. `minutesLeft` is null unless they are few. iOS may not tell. */
export function judgeFreeSpace(freeBytes) {
  const bytes = freeBytes ?? Infinity
  const minutes = Math.max(Math.floor((bytes - RESERVE_BYTES) / BYTES_PER_MINUTE), 0)
  return {
    canStart: bytes >= BYTES_NEEDED_TO_START,
    canGoOn: bytes >= RESERVE_BYTES,
    minutesLeft: minutes <= FEW_MINUTES ? minutes : null,
  }
}
