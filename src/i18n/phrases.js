import { formatScore, getDisplaySide, getStripNumber, getTwinNumber } from '../boxes'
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

/** "Left on target · Right off target", by the sides of the picture. */
export function describeStop(t, { touches }, swapped) {
  const [first, second] = touches
  if (first.kind === second?.kind) return t(`touch.both.${first.kind}`)
  return touches
    .map(({ side, kind }) => `touch.${getDisplaySide(side, swapped)}.${kind}`)
    .sort()
    .map((key) => t(key))
    .join(' · ')
}
