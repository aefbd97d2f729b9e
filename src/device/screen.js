import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake'
import {
  getOrientationAsync,
  lockAsync,
  Orientation,
  OrientationLock,
  unlockAsync,
} from 'expo-screen-orientation'
import { createErrorLogger } from '../logger'

// Each lock is one orientation: a wider one that takes in upside-down throws on notched iPhones.
const LOCKS = {
  [Orientation.PORTRAIT_UP]: OrientationLock.PORTRAIT_UP,
  [Orientation.PORTRAIT_DOWN]: OrientationLock.PORTRAIT_DOWN,
  [Orientation.LANDSCAPE_LEFT]: OrientationLock.LANDSCAPE_LEFT,
  [Orientation.LANDSCAPE_RIGHT]: OrientationLock.LANDSCAPE_RIGHT,
}

async function lockAsItIs() {
  const lock = LOCKS[await getOrientationAsync()]
  if (lock !== undefined) await lockAsync(lock)
}

/** Takes a hold, and returns its release. A system that refuses one leaves nothing to mend. */
function hold(take, release) {
  const taken = take().catch(createErrorLogger('Acquiring a display lock'))
  return () => void taken.then(release).catch(createErrorLogger('Releasing a display lock'))
}

export const screen = {
  keepAwake: (tag) =>
    hold(
      () => activateKeepAwakeAsync(tag),
      () => deactivateKeepAwake(tag),
    ),
  lockOrientation: () => hold(lockAsItIs, unlockAsync),
}
