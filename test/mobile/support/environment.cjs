const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** Saves Node's network globals, which jest-expo replaces with mocks. setup.ts restores them. */
module.exports = class NetworkEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.nodeNetworkGlobals = { fetch, FormData, Blob, File, AbortController };
  }
};
