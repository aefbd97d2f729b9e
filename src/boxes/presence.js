import { SECOND } from '../time'

export const FADING_AFTER_MS = 3 * SECOND
export const LOST_AFTER_MS = 13 * SECOND
export const UNLISTED_AFTER_MS = 30 * SECOND
export const FADED_OPACITY = 0.2

const SLEEPING_OPACITY = 0.4

export function getPresence(silentMs, sleeping) {
  if (silentMs >= LOST_AFTER_MS) return 'lost'
  if (silentMs >= FADING_AFTER_MS) return 'fading'
  return sleeping ? 'sleeping' : 'active'
}

export function isInRange(presence) {
  return presence === 'active' || presence === 'sleeping'
}

export function getOpacity(silentMs, sleeping) {
  const start = sleeping ? SLEEPING_OPACITY : 1
  const progress = (silentMs - FADING_AFTER_MS) / (LOST_AFTER_MS - FADING_AFTER_MS)
  return start + (FADED_OPACITY - start) * Math.min(Math.max(progress, 0), 1)
}
