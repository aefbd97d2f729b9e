import { getDisplaySide, getStripNumber } from '../boxes'
import { formatMoment } from '../time'

/** The user's label, else "Strip 4" from the box's own name, else "Unlabelled". */
export function getBoxName(t, boxId, stripLabel) {
  const number = getStripNumber(boxId)
  return stripLabel ?? (number === null ? t('box.unlabelled') : t('box.strip', { number }))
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
