const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** Loading a test file can block past a server's keep-alive timeout, so no socket is reused. */
function fetchWithoutKeepAlive(input, init) {
  const request = new Request(input, init);
  request.headers.set('connection', 'close');
  return fetch(request);
}

/** Keeps Node's networking, which the Expo preset replaces with mocks. */
module.exports = class NativeEnvironment extends ReactNativeEnvironment {
  constructor(...args) {
    super(...args);
    this.global.nodeNetworking = {
      fetch: fetchWithoutKeepAlive,
      Headers,
      Request,
      Response,
      AbortController,
    };
  }
};
