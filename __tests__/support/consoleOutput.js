import { format } from 'node:util';

import { setLogLevel } from 'firebase/firestore';

// react-native-draggable-flatlist 4.0.3 still uses this API, which React Native keeps as a stub.
const LIBRARY_WARNING_PATTERN = /^InteractionManager has been deprecated/;

/** Fails each test during which `console.error` or `console.warn` was called. */
export function failOnConsoleOutput() {
  const messages = [];
  const recordMessage = (...args) => messages.push(format(...args));

  beforeEach(() => {
    // Firestore logs the refusals and lost connections that tests cause on purpose.
    setLogLevel('silent');
    jest.spyOn(console, 'error').mockImplementation(recordMessage);
    jest.spyOn(console, 'warn').mockImplementation(recordMessage);
  });

  afterEach(() => {
    expect(messages.splice(0).filter((message) => !LIBRARY_WARNING_PATTERN.test(message))).toEqual(
      [],
    );
  });
}
