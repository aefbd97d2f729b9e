import { DateTime } from 'luxon'
import { formatScore } from '../boxes'
import { normalizeText } from '../text'

/**
 * A row of the Recording table. "Left" and "right" are the box's sides, whatever `swapped` is.
 *
 * @typedef {object} Recording
 * @property {string} id
 * @property {'draft' | 'ready' | 'deleting'} status
 * @property {?string} boxId
 * @property {?string} stripLabel The user's label, or null for the box's default name.
 * @property {string} title Empty for the default title, which follows the app's language.
 * @property {?string} leftName Likewise `rightName`.
 * @property {string} videoUri A file name in the recordings directory. Likewise `thumbUri`.
 * @property {string} startedAt An ISO 8601 time.
 * @property {number} durationMs 0 if the video cannot be played.
 * @property {?number} finalLeft Likewise `finalRight`.
 * @property {boolean} isScorePartial The score is the last one known before the signal was lost.
 * @property {boolean} isOrphan The video was found with no row, so nothing else is known of it.
 * @property {?string} weapon
 * @property {number} aspectRatio
 * @property {boolean} swapped It was filmed from across the strip.
 * @property {number} nudgeMs The user's sync offset, which is added to timeline times.
 * @property {number[]} tagIds
 */

export const MAX_TITLE_LENGTH = 80
export const MAX_FENCER_NAME_LENGTH = 24

// A file name holds 255 bytes, and one character can take four.
const MAX_FILE_TITLE_LENGTH = 45
const UNSAFE_FILE_NAME_CHARACTERS = /[\\/:*?"<>|#%[\]{}^`\x00-\x1f]/g

export function isPlayable({ durationMs }) {
  return durationMs > 0
}

/** Returns the final score in the picture's order, or null if there is none. */
export function formatFinalScore({ finalLeft, finalRight, swapped }) {
  return finalLeft === null
    ? null
    : formatScore({ leftScore: finalLeft, rightScore: finalRight }, swapped)
}

/** Returns "Final 2027-01-07 15-12.mp4". A `suffix` replaces the final score. */
export function getExportFileName(recording, { title, suffix, extension }) {
  const parts = [
    [...title].slice(0, MAX_FILE_TITLE_LENGTH).join(''),
    DateTime.fromISO(recording.startedAt).toISODate(),
    suffix ?? (recording.isScorePartial ? null : formatFinalScore(recording)),
  ]
  const name = parts.join(' ').replaceAll('–', '-').replace(UNSAFE_FILE_NAME_CHARACTERS, ' ')
  return `${normalizeText(name).replace(/^[. ]+/, '')}.${extension}`
}
