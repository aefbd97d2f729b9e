import { Duration } from 'luxon'
import { formatScore } from '../../boxes'
import { SECOND } from '../../time'
import { findLastIndexAt } from '../timeline/rows'
import { openTimeline } from '../timeline/timeline'

const CAPTION_DURATION_MS = 3 * SECOND

function formatSubtitleTime(timeMs) {
  return Duration.fromMillis(Math.round(timeMs)).toISOTime().replace('.', ',')
}

/** Returns SubRip (.srt) text with the overlay's score at every moment, and a caption for each touch. */
export function formatSubtitles(recording, rows, { noSignalText, describeCue }) {
  const { nudgeMs, durationMs, swapped } = recording
  const { getBoutAt, touchCues } = openTimeline(rows, recording)

  function getTextAt(timeMs) {
    const bout = getBoutAt(timeMs)
    if (!bout) return noSignalText
    const cue = touchCues[findLastIndexAt(touchCues, timeMs)]
    const hasCaption = cue && timeMs < cue.tMs + CAPTION_DURATION_MS
    return [formatScore(bout, swapped), ...(hasCaption ? [describeCue(cue)] : [])].join('\n')
  }

  const entries = [
    0,
    ...rows.map(([tMs]) => tMs + nudgeMs),
    ...touchCues.map(({ tMs }) => tMs + CAPTION_DURATION_MS),
  ]
    .filter((timeMs) => timeMs >= 0 && timeMs < durationMs)
    .sort((a, b) => a - b)
    .map((startMs) => ({ startMs, text: getTextAt(startMs) }))
    .filter(({ text }, index, allEntries) => text !== allEntries[index - 1]?.text)

  return entries
    .map(({ startMs, text }, index) => {
      const endMs = entries[index + 1]?.startMs ?? durationMs
      return `${index + 1}\n${formatSubtitleTime(startMs)} --> ${formatSubtitleTime(endMs)}\n${text}\n`
    })
    .join('\n')
}
