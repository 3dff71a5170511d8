/** Name prefixes of the packages that ship ES modules or JSX. */
const UNTRANSPILED_PACKAGES = [
  '@?react-native',
  '@react-navigation',
  '@native-html',
  '@reduxjs',
  '@sentry',
  'react-redux',
  'immer',
  'marked',
  'stringify-entities',
  'character-entities',
  'victory',
  'd3-',
  'internmap',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/__tests__', '<rootDir>/dev', '<rootDir>/src'],
  testMatch: ['**/*.test.js'],
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/dev/testing/setUpEnvironment.js',
  ],
  setupFilesAfterEnv: ['<rootDir>/dev/testing/setUpTests.js'],
  transformIgnorePatterns: [
    `node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
  ],
  // The store notifies components in a microtask.
  fakeTimers: { doNotFake: ['nextTick', 'queueMicrotask'] },
  // With a cold cache, a file's first test also transforms React Native.
  testTimeout: 120_000,
};
