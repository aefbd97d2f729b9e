const path = require('node:path')
const { AndroidConfig, withDangerousMod } = require('expo/config-plugins')

const DEVELOPMENT_VARIANTS = ['debug', 'debugOptimized']
const INTERNET = 'android.permission.INTERNET'

async function allowInternet(manifestPath) {
  const document = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath)
  const permissions = document.manifest['uses-permission'] ?? []
  document.manifest['uses-permission'] = [
    ...permissions.filter(({ $ }) => $['android:name'] !== INTERNET),
    { $: { 'android:name': INTERNET, 'tools:node': 'replace' } },
  ]
  await AndroidConfig.Manifest.writeAndroidManifestAsync(manifestPath, document)
}

/** The main manifest removes INTERNET. The development manifests outrank it, to reach Metro. */
module.exports = function withMetroAccess(appConfig) {
  return withDangerousMod(appConfig, [
    'android',
    async (config) => {
      const sources = path.join(config.modRequest.platformProjectRoot, 'app/src')
      for (const variant of DEVELOPMENT_VARIANTS) {
        await allowInternet(path.join(sources, variant, 'AndroidManifest.xml'))
      }
      return config
    },
  ])
}
