const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** The preset's global `fetch` sends nothing, so tests get Node's under another name. */
module.exports = class extends ReactNativeEnvironment {
  constructor(...args) {
    super(...args);
    this.global.nodeFetch = fetch;
  }
};
