import { DateTime } from 'luxon'

export const SECOND = 1000
export const MINUTE = 60 * SECOND
export const HOUR = 60 * MINUTE
export const TENTHS_UNDER_MS = 10 * SECOND

function padTwoDigits(value) {
  return String(Math.floor(value)).padStart(2, '0')
}

/** A length or position in a video: 01:35. */
export function formatDuration(ms) {
  return `${padTwoDigits(ms / MINUTE)}:${padTwoDigits((ms % MINUTE) / SECOND)}`
}

/** A bout timer: 01:35, or 08.4 under ten seconds. */
export function formatTimer(ms) {
  if (ms >= TENTHS_UNDER_MS) return formatDuration(ms)
  return `${padTwoDigits(ms / SECOND)}.${Math.floor((ms % SECOND) / 100)}`
}

export function formatTimeOfDay(iso) {
  const date = new Date(iso)
  return `${padTwoDigits(date.getHours())}:${padTwoDigits(date.getMinutes())}`
}

/** "Today 14:05", "3 Jan 18:30" or, in another year, "3 Jan 2026 18:30". */
export function formatMoment(iso, { locale, today }) {
  const moment = DateTime.fromISO(iso, { locale })
  const present = DateTime.now()
  if (moment.toISODate() === present.toISODate()) return `${today} ${moment.toFormat('HH:mm')}`
  return moment.toFormat(moment.year === present.year ? 'd LLL HH:mm' : 'd LLL yyyy HH:mm')
}
