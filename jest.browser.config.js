module.exports = {
  testEnvironment: 'node',
  testMatch: ['<rootDir>/__tests__/browser/**/*.test.js'],
  setupFiles: ['<rootDir>/__tests__/support/setUpNodeTests.js'],
  testTimeout: 240_000,
  maxWorkers: 1,
  globalTeardown: '<rootDir>/__tests__/support/checkAppIndexes.js',
  forceExit: true,
};
