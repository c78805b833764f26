const { availableParallelism } = require('node:os');

module.exports = {
  globalSetup: './test/support/startServers.mjs',
  globalTeardown: './test/support/stopServers.mjs',
  // The default leaves one core free, which on two cores would run every file in sequence.
  maxWorkers: Math.min(availableParallelism(), 4),
  testTimeout: 120_000,
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    rootDir: __dirname,
    preset: `jest-expo/${platform}`,
    testEnvironment: './test/support/environment.js',
    setupFilesAfterEnv: ['./test/support/setup.js'],
  })),
};
