import 'react-native-gesture-handler/jestSetup';

import { Agent } from 'node:http';

import { configure } from '@testing-library/react-native';
import NodeXMLHttpRequest from 'xhr2';

import { failOnConsoleOutput } from '../consoleOutput';

// Only native modules are mocked here. Every service talks to the emulators.
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measureViewport = () => ({ x: 0, y: 0, width: 390, height: 2400 });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measureViewport,
    measureFirstChildLayout: () => ({ ...measureViewport(), height: 0 }),
    measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 200 }),
  };
});

// Aborting a finished xhr2 request destroys its socket, even one that the next request has reused.
NodeXMLHttpRequest.nodejsSet({ httpAgent: new Agent({ keepAlive: false }) });

// Firestore sends GET requests with an empty body, about which xhr2 warns.
class XMLHttpRequest extends NodeXMLHttpRequest {
  send(body) {
    super.send(body || undefined);
  }
}

Object.assign(globalThis, globalThis.nodeNetworking, { XMLHttpRequest });
configure({ asyncUtilTimeout: 45_000 });
failOnConsoleOutput();

beforeEach(() => {
  // Updates come from a real server at any moment, so they cannot be wrapped in act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
