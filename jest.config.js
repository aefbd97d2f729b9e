const SHIPPED_AS_MODULES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  'color',
  'immer',
  'react-redux',
  '@reduxjs',
  '@shopify/flash-list',
  'yoga-layout',
]

module.exports = {
  preset: 'jest-expo',
  roots: ['<rootDir>/test'],
  setupFiles: [
    '<rootDir>/test/support/hermes.js',
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.js'],
  transformIgnorePatterns: [`node_modules/(?!${SHIPPED_AS_MODULES.join('|')})`],
  testTimeout: 60_000,
}
