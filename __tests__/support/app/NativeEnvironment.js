const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** Keeps Node's networking, which the Expo preset replaces with mocks. */
module.exports = class NativeEnvironment extends ReactNativeEnvironment {
  constructor(...args) {
    super(...args);
    this.global.nodeNetworking = { fetch, Headers, Request, Response, AbortController };
  }
};
