const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

module.exports = class extends ReactNativeEnvironment {
  timers = [];

  constructor(...args) {
    super(...args);
    // The preset's global `fetch` sends nothing, so tests get Node's under another name.
    this.global.nodeFetch = fetch;
    this.global.setTimeout = (...timerArgs) => {
      const timer = setTimeout(...timerArgs);
      this.timers.push(timer);
      return timer;
    };
  }

  /** Unmounting the app cancels neither an animation's frames nor the query persister's throttle. */
  async teardown() {
    this.global.setTimeout = () => {};
    for (const timer of this.timers) clearTimeout(timer);
    await super.teardown();
  }
};
