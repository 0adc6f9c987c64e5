const expoConfig = require('eslint-config-expo/flat')
const { defineConfig } = require('eslint/config')
const globals = require('globals')

// Lowest layer first. A layer imports only from itself and the layers before it.
const LAYERS = [['domain'], ['parsing'], ['database', 'backup'], ['store'], ['components'], ['screens']]

const layerZones = LAYERS.slice(0, -1).map((directories, layerIndex) => ({
  target: directories.map(directory => `./app/${directory}`),
  from: LAYERS.slice(layerIndex + 1).flatMap(higherLayer => higherLayer.map(directory => `./app/${directory}`)),
  message: 'Imports point one way: screens, components, store, database and backup, parsing, domain.',
}))

const developmentZone = {
  target: ['./app', './App.js', './index.js'],
  from: ['./dev', './test', './scripts'],
  message: 'A phone bundle must not contain development code.',
}

const HERMES_MESSAGE = 'Hermes does not implement this feature.'

module.exports = defineConfig([
  { ignores: ['android/', 'ios/', 'build/', '**/.expo/', 'dev/public/'] },
  expoConfig,
  {
    rules: {
      eqeqeq: 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'import/no-named-as-default-member': 'off',
      'import/no-restricted-paths': ['error', { zones: [...layerZones, developmentZone] }],
    },
  },
  {
    files: ['app/**', 'App.js', 'index.js'],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', { name: '__DEV__', message: 'Pass a stand-in through services.' }],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'toReversed', 'toSpliced'].map(property => ({ property, message: HERMES_MESSAGE })),
        ...['Segmenter', 'PluralRules', 'ListFormat'].map(property => ({
          object: 'Intl',
          property,
          message: HERMES_MESSAGE,
        })),
        ...['Object', 'Map'].map(object => ({ object, property: 'groupBy', message: HERMES_MESSAGE })),
      ],
      'no-restricted-syntax': ['error', { selector: 'Literal[regex.flags=/v/]', message: HERMES_MESSAGE }],
    },
  },
  {
    files: ['app/{domain,parsing,database,backup,store}/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(react|expo|@react-)',
              message: 'This layer runs in plain Node. Native capabilities arrive through services.',
            },
          ],
        },
      ],
    },
  },
  { files: ['test/**'], languageOptions: { globals: { ...globals.jest, ...globals.node } } },
  { files: ['scripts/**', 'plugins/**', '**/*.config.js', '**/*.mjs'], languageOptions: { globals: globals.node } },
])
