import { Linking, PermissionsAndroid, Platform } from 'react-native'

const ANDROID_12 = 31

const ANDROID_SETTINGS_PAGES = {
  poweredOff: 'android.settings.BLUETOOTH_SETTINGS',
  locationOff: 'android.settings.LOCATION_SOURCE_SETTINGS',
}

function androidNeeds() {
  const { BLUETOOTH_SCAN, BLUETOOTH_CONNECT, ACCESS_FINE_LOCATION } = PermissionsAndroid.PERMISSIONS
  // The library reads each device's name, which Android counts as connecting.
  return Platform.Version >= ANDROID_12
    ? { permissions: [BLUETOOTH_SCAN, BLUETOOTH_CONNECT], refusal: 'bluetoothDenied' }
    : { permissions: [ACCESS_FINE_LOCATION], refusal: 'locationDenied' }
}

/** The obstacle that a missing permission makes, or null. iOS reports it as a radio state. */
export async function findRefusal() {
  if (Platform.OS !== 'android') return null
  const { permissions, refusal } = androidNeeds()
  const granted = await Promise.all(permissions.map((name) => PermissionsAndroid.check(name)))
  return granted.every(Boolean) ? null : refusal
}

export async function requestPermissions() {
  if (await findRefusal()) await PermissionsAndroid.requestMultiple(androidNeeds().permissions)
}

export function openSettingsFor(obstacle) {
  const page = Platform.OS === 'android' && ANDROID_SETTINGS_PAGES[obstacle]
  return page ? Linking.sendIntent(page) : Linking.openSettings()
}
