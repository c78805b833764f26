const { availableParallelism } = require('node:os');
const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const COMMONJS_BUILD_PATTERN = '/node_modules/.+/lib/commonjs/.+\\.js$';

function createProject(platform) {
  const babelOptions = {
    configFile: require.resolve('./test/support/babel.config.js'),
    // The preset names no engine, which makes Babel rewrite syntax that the phone runs unchanged.
    caller: { name: 'metro', bundler: 'jest', engine: 'hermes', platform },
  };
  return {
    displayName: platform,
    rootDir: __dirname,
    preset: `jest-expo/${platform}`,
    testEnvironment: './test/support/environment.js',
    setupFilesAfterEnv: ['./test/support/setup.js'],
    transform: { '\\.[jt]sx?$': ['babel-jest', babelOptions] },
    transformIgnorePatterns: [...transformIgnorePatterns, COMMONJS_BUILD_PATTERN],
  };
}

module.exports = {
  globalSetup: './test/support/startServers.mjs',
  globalTeardown: './test/support/stopServers.mjs',
  // The default leaves one core free, which on two cores would run every file in sequence.
  maxWorkers: Math.min(availableParallelism(), 4),
  testTimeout: 120_000,
  projects: ['ios', 'android'].map(createProject),
};
