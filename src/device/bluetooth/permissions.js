import { Linking, PermissionsAndroid, Platform } from 'react-native'

const ANDROID_12 = 31

const ANDROID_SETTINGS_PAGES = {
  poweredOff: 'android.settings.BLUETOOTH_SETTINGS',
  locationOff: 'android.settings.LOCATION_SOURCE_SETTINGS',
}

function getAndroidRequirements() {
  const { BLUETOOTH_SCAN, BLUETOOTH_CONNECT, ACCESS_FINE_LOCATION } = PermissionsAndroid.PERMISSIONS
  // The library reads each device's name, which Android counts as connecting.
  return Platform.Version >= ANDROID_12
    ? { permissions: [BLUETOOTH_SCAN, BLUETOOTH_CONNECT], permissionError: 'bluetoothDenied' }
    : { permissions: [ACCESS_FINE_LOCATION], permissionError: 'locationDenied' }
}

/** The unavailableReason that a missing permission makes, or null. iOS reports it as a radio state. */
export async function findPermissionError() {
  if (Platform.OS !== 'android') return null
  const { permissions, permissionError } = getAndroidRequirements()
  const granted = await Promise.all(permissions.map((name) => PermissionsAndroid.check(name)))
  return granted.every(Boolean) ? null : permissionError
}

export async function requestPermissions() {
  if (await findPermissionError())
    await PermissionsAndroid.requestMultiple(getAndroidRequirements().permissions)
}

export function openSettingsFor(unavailableReason) {
  const page = Platform.OS === 'android' && ANDROID_SETTINGS_PAGES[unavailableReason]
  return page ? Linking.sendIntent(page) : Linking.openSettings()
}
