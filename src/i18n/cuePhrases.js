import { getDisplaySide } from '../boxes'

/** Returns "Left on target · Right off target", by the sides of the picture. */
export function describeTouches(t, { touches }, swapped) {
  const [first, second] = touches
  const getKey = (kind, side) => [`touch.${kind}.${side}`, `touch.${kind}.any`]
  if (first.kind === second?.kind) return t(getKey(first.kind, 'both'))
  return touches
    .map(({ side, kind }) => ({ kind, side: getDisplaySide(side, swapped) }))
    .sort((a, b) => a.side.localeCompare(b.side))
    .map(({ kind, side }) => t(getKey(kind, side)))
    .join(' · ')
}

function describeCause(t, { cause, lights }) {
  if (cause !== 'light') return t(`call.${cause}`)
  if (lights.every(({ side }) => side === lights[0].side)) return t('call.oneLight')
  return t(
    lights.every(({ kind }) => kind === 'onTarget') ? 'call.twoLights' : 'call.onAndOffTarget',
  )
}

/** Returns what lit and who got the point: "Two lights · point right". */
export function describeCall(t, call, swapped) {
  if (call.cause === 'unobserved') return t('call.unobserved', { count: call.pointCount })
  const side = call.sides.length > 1 ? 'both' : getDisplaySide(call.sides[0], swapped)
  return `${describeCause(t, call)} · ${t(`call.point.${side}`)}`
}

export function describeSection(t, { boutNumber, period, isPool }) {
  const periodText = t(isPool ? 'board.pool' : 'board.period', { period })
  return boutNumber ? `${t('player.bout', { number: boutNumber })} · ${periodText}` : periodText
}
