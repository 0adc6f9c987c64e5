const ES_MODULE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  '@gorhom',
  '@iconify-icons',
  '@exodus/bytes',
  'mobx',
  'htmlparser2',
  'dom(handler|utils|elementtype|-serializer)',
  'entities',
]

const commonOptions = {
  transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`],
  modulePathIgnorePatterns: ['<rootDir>/build/'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setUpPropertyTests.js'],
}

module.exports = {
  testTimeout: 60_000,
  // Each whole-app test file leaves its module registry in the worker.
  workerIdleMemoryLimit: '1GB',
  projects: [
    {
      ...commonOptions,
      displayName: 'node',
      testMatch: [
        '<rootDir>/test/{backup,data,database,domain,parsing,plugins,store}/**/*.test.js',
        '<rootDir>/test/services/web/*.test.js',
      ],
    },
    {
      ...commonOptions,
      displayName: 'phone',
      preset: 'jest-expo/android',
      testMatch: ['<rootDir>/test/{acceptance,components,services}/**/*.test.js'],
      // These tests use Node's fetch against a loopback server, and the preset replaces fetch.
      testPathIgnorePatterns: ['<rootDir>/test/services/web/'],
      setupFilesAfterEnv: [...commonOptions.setupFilesAfterEnv, '<rootDir>/test/support/setUpReactNative.js'],
    },
  ],
}
