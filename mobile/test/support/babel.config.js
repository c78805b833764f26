const appConfig = require('../../babel.config.js');

// Each test file loads the libraries again, so they load only the modules that it uses. Worklets
// run as plain functions under Jest, so the libraries also skip the slow Reanimated plugin.
const libraryConfig = {
  test: /node_modules/,
  inputSourceMap: false,
  presets: [['babel-preset-expo', { lazyImports: () => true, reanimated: false }]],
};

module.exports = { ...appConfig, overrides: [libraryConfig] };
