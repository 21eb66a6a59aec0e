const iosPreset = require('jest-expo/ios/jest-preset');

const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native.*',
  '@react-native.*',
  '@react-navigation',
  'expo.*',
  '@expo.*',
  'firebase',
  '@firebase',
  '@flyerhq',
  '@sentry',
  '@shopify/flash-list',
  'color.*',
];

function createNativeProject(platform, testMatch) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    testEnvironment: '<rootDir>/__tests__/support/app/NativeEnvironment.js',
    resolver: 'react-native-worklets/jest/resolver.js',
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`,
      ...iosPreset.transformIgnorePatterns.slice(1),
    ],
    moduleNameMapper: {
      // Metro resolves this package to its source, which the worklets plugin must transform.
      '^react-native-draggable-flatlist$': 'react-native-draggable-flatlist/src/index.tsx',
    },
    setupFilesAfterEnv: ['<rootDir>/__tests__/support/app/setUpNativeTests.js'],
  };
}

module.exports = {
  testTimeout: 90_000,
  maxWorkers: 2,
  // Firestore's client keeps timers for about 45 s after it is terminated.
  forceExit: true,
  globalSetup: '<rootDir>/__tests__/support/seedAppProject.js',
  globalTeardown: '<rootDir>/__tests__/support/checkAppIndexes.js',
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/__tests__/{unit,rules,functions,services}/**/*.test.js'],
      setupFiles: ['<rootDir>/__tests__/support/setUpNodeTests.js'],
    },
    createNativeProject('ios', ['<rootDir>/__tests__/{screens,acceptance}/**/*.test.js']),
    createNativeProject('android', [
      '<rootDir>/__tests__/acceptance/{01,08}-*.test.js',
      '<rootDir>/__tests__/screens/accessibility.test.js',
    ]),
  ],
};
