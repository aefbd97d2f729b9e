const { version } = require('./package.json')

const APP_ID = 'app.pistelight'
const INDIGO = '#303F9C'
const NIGHT = '#0C0E13'

// Libraries add these by default. Development builds get INTERNET back from withMetroAccess.
const BLOCKED_ANDROID_PERMISSIONS = [
  'INTERNET',
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'VIBRATE',
].map((name) => `android.permission.${name}`)

const permissionTexts = require('./assets/locales/en.json').ios

module.exports = {
  name: 'Pistelight',
  slug: 'pistelight',
  version,
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { en: './assets/locales/en.json', fr: './assets/locales/fr.json' },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    // An iPad honours an orientation lock only in a full-screen app.
    requireFullScreen: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: INDIGO,
    },
  },
  plugins: [
    // An app built with the iOS 27 SDK crashes at launch without the scene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'react-native-ble-plx',
      {
        neverForLocation: true,
        bluetoothAlwaysPermission: permissionTexts.NSBluetoothAlwaysUsageDescription,
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission: permissionTexts.NSCameraUsageDescription,
        microphonePermission: permissionTexts.NSMicrophoneUsageDescription,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/adaptive-icon.png',
        imageWidth: 240,
        backgroundColor: INDIGO,
        dark: { backgroundColor: NIGHT },
      },
    ],
    ['expo-navigation-bar', { enforceContrast: false }],
    ['expo-localization', { supportedLocales: ['en', 'fr'] }],
    './plugins/withMetroAccess',
  ],
}
