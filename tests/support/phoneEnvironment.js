const ReactNativeEnvironment = require(require("jest-expo/jest-preset").testEnvironment);

/** Keeps Node's HTTP classes within reach, since the preset replaces them with stubs. */
module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.nodeGlobals = { fetch, Blob, FormData, URL };
  }
};
