const expoPreset = require('jest-expo/jest-preset');

// The presets' setup files read the environment, and they run before those of a project.
require('./dev/jest/setEnvironment');

const TEST_TIMEOUT_MS = 120000;
const EMULATOR_TESTS = '**/__tests__/**/*.emulator.test.js';
const RETRY_SETUP = '<rootDir>/dev/jest/retryEmulatorFaults.js';
const UI_DIRECTORIES = ['components', 'hooks', 'navigation', 'screens'].map(
  (directory) => `<rootDir>/src/${directory}/`,
);
const ES_MODULE_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  '@reduxjs',
  'react-redux',
  'react-error-boundary',
  'standard-navigation',
  'immer',
  'd3-',
  'internmap',
];

const commonConfig = {
  modulePathIgnorePatterns: ['<rootDir>/build/', '<rootDir>/dev/build/'],
  transformIgnorePatterns: [
    `/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
};

function createNodeProject(displayName, overrides) {
  return {
    ...commonConfig,
    displayName,
    testEnvironment: 'node',
    transform: { '\\.js$': ['babel-jest', { caller: { name: 'metro', platform: 'ios' } }] },
    ...overrides,
  };
}

function createPhoneProject(platform) {
  return {
    ...commonConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: UI_DIRECTORIES.map((directory) => `${directory}**/__tests__/**/*.test.js`),
    resolver: '<rootDir>/dev/jest/resolveModule.js',
    transform: { '\\.mjs$': expoPreset.transform['\\.[jt]sx?$'] },
    setupFilesAfterEnv: ['<rootDir>/dev/jest/mockNativeModules.js', RETRY_SETUP],
  };
}

module.exports = {
  // The Firestore emulator serializes transactional queries, so more workers only add waiting.
  maxWorkers: 2,
  testTimeout: TEST_TIMEOUT_MS,
  projects: [
    createNodeProject('unit', {
      testMatch: ['**/__tests__/**/*.test.js', `!${EMULATOR_TESTS}`],
      testPathIgnorePatterns: ['/node_modules/', ...UI_DIRECTORIES],
    }),
    createNodeProject('emulator', {
      testMatch: [EMULATOR_TESTS],
      setupFilesAfterEnv: [RETRY_SETUP],
    }),
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
