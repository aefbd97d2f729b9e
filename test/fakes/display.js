// expo-keep-awake and expo-screen-orientation.
import { phone } from './phone'

export const activateKeepAwakeAsync = async (tag) => void phone.awakeTags.add(tag)
export const deactivateKeepAwake = async (tag) => void phone.awakeTags.delete(tag)

export const getOrientationAsync = async () => phone.orientation
export const lockAsync = async (lock) => void (phone.orientationLock = lock)
export const unlockAsync = () => lockAsync(null)
