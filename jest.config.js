const SHIPPED_AS_MODULES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  'color',
  'immer',
  'react-redux',
  '@reduxjs',
]

module.exports = {
  preset: 'jest-expo',
  roots: ['<rootDir>/test'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.js'],
  transformIgnorePatterns: [`node_modules/(?!${SHIPPED_AS_MODULES.join('|')})`],
  testTimeout: 60_000,
}
