// Builds what can be built of a release with no native SDK, and checks what is in it.
const assert = require('node:assert/strict')
const { execFileSync } = require('node:child_process')
const fs = require('node:fs')
const os = require('node:os')
const path = require('node:path')
const { after, before, test } = require('node:test')
const { AndroidConfig } = require('expo/config-plugins')

const root = path.dirname(__dirname)
const prebuildDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'pistelight-'))

function runExpo(...args) {
  const options = { cwd: root, encoding: 'utf8', env: { ...process.env, CI: '1' } }
  return execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], options)
}

async function readManifest(variant) {
  const file = path.join(prebuildDirectory, 'android/app/src', variant, 'AndroidManifest.xml')
  const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(file)
  const entries = [manifest['uses-permission'], manifest['uses-permission-sdk-23'] ?? []].flat()
  const describe = ({ $ }) => [
    $['android:name'].replace('android.permission.', ''),
    $['tools:node'] ?? $['android:maxSdkVersion'] ?? $['android:usesPermissionFlags'] ?? 'asked',
  ]
  return { application: manifest.application[0].$, permissions: entries.map(describe).sort() }
}

// Prebuild rewrites package.json, so it gets a copy of the project.
before(() => {
  for (const name of ['package.json', 'app.config.js', 'assets', 'plugins']) {
    fs.cpSync(path.join(root, name), path.join(prebuildDirectory, name), { recursive: true })
  }
  fs.symlinkSync(path.join(root, 'node_modules'), path.join(prebuildDirectory, 'node_modules'))
  runExpo('prebuild', prebuildDirectory, '--no-install')
})

after(() => fs.rmSync(prebuildDirectory, { recursive: true }))

for (const platform of ['ios', 'android']) {
  test(`the ${platform} Hermes bundle has the real radio and nothing from dev/`, () => {
    const output = path.join(root, 'dist', platform)
    runExpo('export', '--platform', platform, '--source-maps', '--output-dir', output)
    const { fileMetadata } = JSON.parse(fs.readFileSync(path.join(output, 'metadata.json')))
    const bundle = path.join(output, fileMetadata[platform].bundle)
    const { sources } = JSON.parse(fs.readFileSync(`${bundle}.map`))
    const projectSources = sources.filter((source) => !source.includes('node_modules'))

    assert.match(bundle, /\.hbc$/)
    assert.ok(projectSources.some((source) => source.endsWith('bleScanner.js')))
    assert.deepEqual(
      projectSources.filter((source) => /(^|\/)(dev|test|e2e|bench)\//.test(source)),
      [],
    )
  })
}

test('an Android release has no network, storage, overlay or backup', async () => {
  const { application, permissions } = await readManifest('main')
  assert.equal(application['android:allowBackup'], 'false')
  assert.deepEqual(permissions, [
    ['ACCESS_COARSE_LOCATION', '30'],
    ['ACCESS_FINE_LOCATION', '30'],
    ['BLUETOOTH', 'asked'],
    ['BLUETOOTH_ADMIN', 'asked'],
    ['BLUETOOTH_CONNECT', 'asked'],
    ['BLUETOOTH_SCAN', 'neverForLocation'],
    ['CAMERA', 'asked'],
    ['INTERNET', 'remove'],
    ['READ_EXTERNAL_STORAGE', 'remove'],
    ['RECORD_AUDIO', 'asked'],
    ['SYSTEM_ALERT_WINDOW', 'remove'],
    ['VIBRATE', 'remove'],
    ['WRITE_EXTERNAL_STORAGE', 'remove'],
  ])
})

test('an Android development build can still reach Metro', async () => {
  const { permissions } = await readManifest('debug')
  assert.equal(Object.fromEntries(permissions).INTERNET, 'replace')
})

test('iOS asks for three things, in our words, and never runs in the background', () => {
  const { infoPlist } = JSON.parse(runExpo('config', '--type', 'introspect', '--json')).ios
  // The development client's build phase strips its own local network text from a release.
  const { NSLocalNetworkUsageDescription, ...release } = infoPlist
  const texts = Object.entries(release).filter(([key]) => key.endsWith('UsageDescription'))
  assert.deepEqual(Object.fromEntries(texts), require('../assets/locales/en.json').ios)
  assert.deepEqual(infoPlist.UIBackgroundModes ?? [], [])
})

test('iOS uses the scene life cycle, in its manifest and its app delegate', () => {
  const readIosFile = (name) =>
    fs.readFileSync(path.join(prebuildDirectory, 'ios/Pistelight', name), 'utf8')
  assert.match(readIosFile('Info.plist'), /UIApplicationSceneManifest.*EXExpoAppSceneDelegate/s)
  assert.match(readIosFile('AppDelegate.swift'), /ExpoReactNativeFactoryProvider/)
})

// `expo install --fix` would otherwise restore 4.5.1, which can drop a settled animated value.
test('Reanimated is at least 4.5.5', () => {
  const { version } = require('react-native-reanimated/package.json')
  assert.ok(version.localeCompare('4.5.5', 'en', { numeric: true }) >= 0, version)
})
