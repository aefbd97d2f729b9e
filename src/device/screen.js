import { Platform } from 'react-native'
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake'
import {
  getOrientationAsync,
  lockAsync,
  Orientation,
  OrientationLock,
  unlockAsync,
} from 'expo-screen-orientation'
import { createErrorLogger } from '../logger'

/**
 * @typedef {object} Screen
 * @property {(tag: string) => Function} keepAwake Returns the function that releases it.
 * @property {(mode: 'system' | 'camera' | 'locked') => void} setOrientationMode In 'camera' mode,
 *   the display turns whenever the camera needs it to. 'locked' holds the current orientation.
 */

// Each lock is one orientation: a wider one that includes upside-down throws on notched iPhones.
const LOCK_BY_ORIENTATION = {
  [Orientation.PORTRAIT_UP]: OrientationLock.PORTRAIT_UP,
  [Orientation.PORTRAIT_DOWN]: OrientationLock.PORTRAIT_DOWN,
  [Orientation.LANDSCAPE_LEFT]: OrientationLock.LANDSCAPE_LEFT,
  [Orientation.LANDSCAPE_RIGHT]: OrientationLock.LANDSCAPE_RIGHT,
}

async function getOrientationLock(mode) {
  if (mode === 'locked') return LOCK_BY_ORIENTATION[await getOrientationAsync()] ?? null
  // Android takes a video's rotation from the display, which ALL turns even with auto-rotate off.
  return mode === 'camera' && Platform.OS === 'android' ? OrientationLock.ALL : null
}

/** @returns {Screen} */
export function createScreen() {
  let hasLock = false
  let queue = Promise.resolve()

  function enqueueCall(context, call) {
    queue = queue.then(call).catch(createErrorLogger(context))
  }

  async function applyOrientationMode(mode) {
    const lock = await getOrientationLock(mode)
    // While iOS reports an unknown orientation, an unlock makes it report portrait from then on.
    if (lock !== null) await lockAsync(lock)
    else if (hasLock) await unlockAsync()
    hasLock = lock !== null
  }

  return {
    keepAwake(tag) {
      enqueueCall('Keeping the display on', () => activateKeepAwakeAsync(tag))
      return () => enqueueCall('Letting the display sleep', () => deactivateKeepAwake(tag))
    },
    setOrientationMode: (mode) =>
      enqueueCall(`Setting orientation mode ${mode}`, () => applyOrientationMode(mode)),
  }
}
