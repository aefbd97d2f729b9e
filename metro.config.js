const { getDefaultConfig } = require('expo/metro-config')

const config = getDefaultConfig(__dirname)

// The export page's cached transform contains its absolute path, so checkouts cannot share a cache.
config.cacheVersion = __dirname

module.exports = config
