import { DateTime, Duration } from 'luxon'
import { formatScore } from '../../boxes'
import { normalizeText } from '../../text'
import { SECOND } from '../../time'
import { nudgeStops } from './jumps'

const TOUCH_CAPTION_MS = 3 * SECOND
// File names hold 255 bytes, and one character can take four.
const MAX_NAME_CHARACTERS = 50
const UNSAFE_IN_FILE_NAMES = /[\\/:*?"<>|#%[\]{}^`\x00-\x1f]/g

/** The final score as the picture shows it, or null for a recording with no box. */
export function formatFinalScore({ finalLeft, finalRight, swapped }) {
  if (finalLeft === null) return null
  return formatScore({ leftScore: finalLeft, rightScore: finalRight }, swapped)
}

/** "Final 2027-01-07 15-12.mp4" */
export function getExportFileName(recording, extension) {
  const safeTitle = [...recording.title.replace(UNSAFE_IN_FILE_NAMES, ' ')]
  const parts = [
    safeTitle.slice(0, MAX_NAME_CHARACTERS).join(''),
    DateTime.fromISO(recording.startedAt).toISODate(),
    formatFinalScore(recording)?.replace('–', '-'),
  ]
  return `${normalizeText(parts.join(' ')).replace(/^[. ]+/, '')}.${extension}`
}

function subtitleTime(ms) {
  return Duration.fromMillis(Math.round(ms)).toISOTime().replace('.', ',')
}

/** The score and the touches as a SubRip (.srt) text. `describe(stop)` words a touch. */
export function writeSubtitles(recording, timeline, describe) {
  const stops = nudgeStops(timeline.touchStops, recording)
  const scoreLine = (score) => formatScore(score, recording.swapped)
  const startOf = (stop) => stop?.tMs ?? recording.durationMs

  const cues = stops.flatMap((stop, index) => {
    const nextMs = startOf(stops[index + 1])
    const captionEndMs = Math.min(stop.tMs + TOUCH_CAPTION_MS, nextMs)
    return [
      [stop.tMs, captionEndMs, `${scoreLine(stop.score)}\n${describe(stop)}`],
      [captionEndMs, nextMs, scoreLine(stop.score)],
    ]
  })
  const opening = timeline.boutAt(0)
  if (opening) cues.unshift([0, startOf(stops[0]), scoreLine(opening)])

  return cues
    .filter(([fromMs, toMs]) => toMs > fromMs)
    .map(([fromMs, toMs, text], index) =>
      [index + 1, `${subtitleTime(fromMs)} --> ${subtitleTime(toMs)}`, text, ''].join('\n'),
    )
    .join('\n')
}
