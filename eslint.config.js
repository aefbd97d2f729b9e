const { defineConfig, globalIgnores } = require('eslint/config')
const expo = require('eslint-config-expo/flat')
const prettier = require('eslint-config-prettier')
const globals = require('globals')

// Each layer may import only the layers after it.
const LAYERS = [
  'screens',
  'components',
  'hooks',
  'redux',
  'i18n',
  'scoreboard',
  'recordings',
  'boxes',
]
const FOUNDATIONS = [
  'theme',
  'clock.js',
  'errors.js',
  'logger.js',
  'stateMachine.js',
  'time.js',
  'text.js',
  'emitter.js',
]

// Expo's preset declares every browser global, which hides a missing import of StyleSheet or Text.
const BROWSER_ONLY_GLOBALS = Object.keys(globals.browser).filter(
  (name) => !(name in globals['shared-node-browser']) && !name.endsWith('AnimationFrame'),
)

const inSource = (names) => names.map((name) => `./src/${name}`)

const zones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: `./src/${layer}`,
    from: inSource(LAYERS.slice(0, index + 1)),
  })),
  { target: inSource(FOUNDATIONS), from: inSource(LAYERS) },
  {
    target: inSource(['device', 'exportPage']),
    from: inSource(['screens', 'components', 'hooks', 'redux']),
  },
  {
    target: ['./App.js', ...inSource([...LAYERS, ...FOUNDATIONS])],
    from: inSource(['device', 'exportPage']),
    message: 'Only an entry imports the device adapters.',
  },
  { target: ['./src', './App.js', './index.js'], from: ['./dev', './test', './e2e', './bench'] },
  { target: './src', from: ['./App.js', './index.js'] },
]

const ownBarrel = { regex: '^\\.\\.?(/|/index)?$', message: 'Import the file, not its barrel.' }
const framework = { regex: '^(react|expo|@react|@expo|@reduxjs)', message: 'Keep this layer pure.' }
const colourLiteral = {
  selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\(|hsla?\\()/i]',
  message: 'Colours belong in src/theme.',
}

const discardedError = {
  selector:
    'CatchClause[param=null], CallExpression[callee.property.name="catch"] > :function[params.length=0]',
  message: 'Log the error with src/logger.js.',
}

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'test-results']),
  expo,
  prettier,
  {
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones }],
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  {
    files: ['src/**', 'App.js', 'index.js'],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', ...BROWSER_ONLY_GLOBALS, 'navigator', 'fetch', '__DEV__'],
      'no-restricted-imports': ['error', { patterns: [ownBarrel] }],
      'no-restricted-syntax': ['error', colourLiteral, discardedError],
    },
  },
  { files: ['src/exportPage/**'], rules: { 'no-restricted-globals': ['error', 'fetch'] } },
  { files: ['src/logger.js'], rules: { 'no-console': 'off' } },
  { files: ['src/theme/**'], rules: { 'no-restricted-syntax': 'off' } },
  {
    files: ['src/boxes/**', 'src/recordings/**', 'src/scoreboard/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [ownBarrel, framework] }] },
  },
  {
    files: ['test/**', 'bench/{bluetooth,simulations}.js'],
    languageOptions: { globals: globals.jest },
  },
  {
    files: ['**/*.config.js', '{test,e2e,bench,scripts,plugins}/**'],
    languageOptions: { globals: globals.node },
  },
])
