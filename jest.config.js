const ES_MODULE_PACKAGES = [
  '@expo',
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  'color',
  'eventsource-parser',
  'expo',
  'immer',
  'react-native',
  'react-redux',
  'standard-navigation',
];

/** @type {import('jest').Config} */
module.exports = {
  testTimeout: 30_000,
  // The offline cache throttles its writes with a one-second timer, which outlives the last test.
  workerGracefulExitTimeout: 3_000,
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src'],
    // A .test.ts file renders no component, so one preset is enough for it.
    testPathIgnorePatterns: platform === 'ios' ? [] : ['\\.test\\.ts$'],
    resolver: 'react-native-reanimated/jest/resolver',
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '@testing-library/react-native/dont-cleanup-after-each',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@test/(.*)$': '<rootDir>/test/$1',
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  })),
};
