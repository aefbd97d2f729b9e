import { DateTime } from 'luxon'
import { formatScore, getGroupName, getStripNumber, getTwinNumber } from '../boxes'
import { MEGABYTE } from '../recordings'
import { formatMoment, formatTimer, MINUTE, SECOND } from '../time'

/** Returns `stripLabel`, else "Strip 4" ("Strip 4 #2" for a twin), else "Unlabelled". */
export function getBoxName(t, boxId, stripLabel) {
  if (stripLabel) return stripLabel
  const number = getStripNumber(boxId)
  const twinNumber = getTwinNumber(boxId)
  if (number === null) return t('box.unlabelled')
  return t(twinNumber > 1 ? 'box.twin' : 'box.strip', { number, twinNumber })
}

/** Returns "40 s" or "15 min". */
export function describeAge(t, ageMs) {
  if (ageMs < MINUTE) return t('box.seconds', { value: Math.floor(Math.max(ageMs, 0) / SECOND) })
  return t('box.minutes', { value: Math.floor(ageMs / MINUTE) })
}

/** Returns "4–3 · Foil · 01:35". */
export function describeBout(t, bout) {
  return [formatScore(bout), t(`box.weapon.${bout.weapon}`), formatTimer(bout.clockMs)].join(' · ')
}

export function describeMoment(t, iso) {
  return formatMoment(iso, { locale: t('common.locale'), today: t('common.today') })
}

/** Returns "Today", "Saturday 12 December" or, in another year, "Saturday 12 December 2026". */
export function describeDay(t, epochMs) {
  const [day, today] = [new Date(epochMs), new Date()]
  if (day.toDateString() === today.toDateString()) return t('common.today')
  const format = day.getFullYear() === today.getFullYear() ? 'cccc d LLLL' : 'cccc d LLLL yyyy'
  return DateTime.fromMillis(epochMs, { locale: t('common.locale') }).toFormat(format)
}

export function describeBytes(t, byteCount) {
  const megabytes = byteCount / MEGABYTE
  if (megabytes >= 1000) return t('common.gigabytes', { value: megabytes / 1000 })
  return t('common.megabytes', { value: megabytes < 10 ? megabytes : Math.round(megabytes) })
}

/** Returns the name of a recording's strip, or null if it has no box. */
export function getRecordingStripName(t, { boxId, stripLabel }) {
  return boxId && getBoxName(t, getGroupName(boxId), stripLabel)
}

/** Returns "Maya v Chen" in the picture's order, one name, or an empty string. */
export function describeFencers(t, { leftName, rightName, swapped }) {
  const [left, right] = swapped ? [rightName, leftName] : [leftName, rightName]
  return left && right ? `${left} ${t('library.versus')} ${right}` : (left ?? right ?? '')
}

export function getRecordingTitle(t, recording) {
  return (
    recording.title ||
    describeFencers(t, recording) ||
    getRecordingStripName(t, recording) ||
    t(recording.isOrphan ? 'library.recoveredTitle' : 'library.untitled')
  )
}
