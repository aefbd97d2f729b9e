// expo-keep-awake and expo-screen-orientation.
import { Platform } from 'react-native'
import { phone } from './phone'

const { Orientation, OrientationLock } = jest.requireActual('expo-screen-orientation')

export const activateKeepAwakeAsync = async (tag) => void phone.awakeTags.add(tag)
export const deactivateKeepAwake = async (tag) => void phone.awakeTags.delete(tag)

/** With auto-rotate off, the display turns only under a lock. */
export function getDisplayOrientation() {
  return phone.isAutoRotateOn || phone.orientationLock !== null
    ? phone.orientation
    : Orientation.PORTRAIT_UP
}

export const getOrientationAsync = async () => getDisplayOrientation()

export async function lockAsync(lock) {
  if (Platform.OS === 'ios' && lock === OrientationLock.ALL)
    throw new Error('Unsupported orientation lock')
  phone.orientationLock = lock
}

/** iOS replaces an unknown orientation with portrait when it applies any mask. */
export async function unlockAsync() {
  if (phone.orientation === Orientation.UNKNOWN) phone.orientation = Orientation.PORTRAIT_UP
  phone.orientationLock = null
}
