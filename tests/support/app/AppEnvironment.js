const { TestEnvironment } = require('jest-environment-node');
const tsx = require('tsx/cjs/api');

/** React Native's test environment, with a real network and the server's test helpers. */
module.exports = class AppEnvironment extends TestEnvironment {
  customExportConditions = ['require', 'react-native'];

  async setup() {
    await super.setup();
    // The Admin SDK and Node's HTTP stack cannot load inside the React Native sandbox.
    this.global.nodeModules = tsx.require('./nodeModules.ts', __filename);
  }
};
