module.exports = {
  globalSetup: './test/support/startServers.mjs',
  globalTeardown: './test/support/stopServers.mjs',
  testTimeout: 120_000,
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    rootDir: __dirname,
    preset: `jest-expo/${platform}`,
    testEnvironment: './test/support/environment.js',
    setupFilesAfterEnv: ['./test/support/setup.js'],
  })),
};
