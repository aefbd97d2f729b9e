const { name, slug, version, userInterfaceStyle } = require('../app.config')

module.exports = {
  name,
  slug,
  version,
  userInterfaceStyle,
  web: { output: 'single', favicon: require.resolve('../assets/icon.png') },
}
