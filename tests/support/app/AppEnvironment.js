const { TestEnvironment } = require('jest-environment-node');
const tsx = require('tsx/cjs/api');

/** React Native's test environment, with a real network and the server's test helpers. */
module.exports = class AppEnvironment extends TestEnvironment {
  customExportConditions = ['require', 'react-native'];
  timers = new Set();

  async setup() {
    await super.setup();
    // The Admin SDK and Node's HTTP stack cannot load inside the React Native sandbox.
    this.global.nodeModules = tsx.require('./nodeModules.ts', __filename);

    // A phone's timers end with its process. Firestore leaves one that would delay Jest's exit.
    this.global.setTimeout = (...args) => {
      const timer = setTimeout(...args);
      this.timers.add(timer);
      return timer;
    };
  }

  async teardown() {
    this.timers.forEach((timer) => clearTimeout(timer));
    await super.teardown();
  }
};
