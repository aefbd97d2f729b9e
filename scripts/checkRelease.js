// Builds what can be built of a release with no native SDK, and checks what is in it.
const assert = require('node:assert/strict')
const { execFileSync } = require('node:child_process')
const fs = require('node:fs')
const os = require('node:os')
const path = require('node:path')
const { after, before, test } = require('node:test')
const { AndroidConfig } = require('expo/config-plugins')
const { runExportPage } = require('./runExportPage')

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

function findFile(directory, extension) {
  return path.join(
    directory,
    fs.readdirSync(directory).find((name) => name.endsWith(extension)),
  )
}

function checkBundleSources(sourceMapPath, expectedFileName) {
  const { sources } = JSON.parse(fs.readFileSync(sourceMapPath))
  const projectSources = sources.filter((source) => !source.includes('node_modules'))
  assert.ok(projectSources.some((source) => source.endsWith(expectedFileName)))
  assert.deepEqual(
    projectSources.filter((source) => /(^|\/)(dev|test|e2e|bench)\//.test(source)),
    [],
  )
}

for (const platform of ['ios', 'android']) {
  test(`the ${platform} Hermes bundle and export page have nothing from dev/`, () => {
    const outputDirectory = path.join(root, 'dist', platform)
    runExpo('export', '--platform', platform, '--source-maps', '--output-dir', outputDirectory)
    const { fileMetadata } = JSON.parse(
      fs.readFileSync(path.join(outputDirectory, 'metadata.json')),
    )
    const bundlePath = path.join(outputDirectory, fileMetadata[platform].bundle)

    assert.match(bundlePath, /\.hbc$/)
    checkBundleSources(`${bundlePath}.map`, 'bleScanner.js')
    checkBundleSources(findFile(path.join(outputDirectory, 'www.bundle'), '.map'), 'renderVideo.js')
  })
}

test(
  'the embedded export page works from file:// and loads only its own files',
  { timeout: 600_000 },
  async () => {
    const outputDirectory = path.join(prebuildDirectory, 'embedded')
    const bundlePath = path.join(outputDirectory, 'main.jsbundle')
    runExpo(
      'export:embed',
      '--platform',
      'ios',
      '--dev',
      'false',
      '--entry-file',
      'index.js',
      '--bundle-output',
      bundlePath,
      '--assets-dest',
      outputDirectory,
    )
    const { outcome, outputByteCount, requestedUrls } = await runExportPage(
      findFile(path.join(outputDirectory, 'www.bundle'), '.html'),
    )

    assert.equal(outcome, 'success')
    assert.ok(outputByteCount > 1000)
    assert.deepEqual(
      requestedUrls.filter((url) => !/^file:.*\/www\.bundle\//.test(url)),
      [],
    )
  },
)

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
