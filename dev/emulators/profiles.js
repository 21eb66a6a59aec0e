/** Each profile has its own project and ports, so that tests and benchmarks never touch dev data. */
export const EMULATOR_PROFILES = {
  dev: {
    projectId: 'demo-foyer',
    // A phone on the same Wi-Fi must reach these emulators.
    host: '0.0.0.0',
    ports: { auth: 9099, firestore: 8080, functions: 5001, smtp: 2525, inbox: 2580, hub: 4400 },
  },
  test: {
    projectId: 'demo-foyer-test',
    // On 2 cores, Java's optimizing compiler and concurrent collector cost more than they save.
    javaOptions: '-XX:TieredStopAtLevel=1 -XX:+UseSerialGC -Xms1g',
    host: '127.0.0.1',
    ports: {
      auth: 19099,
      firestore: 18080,
      functions: 15001,
      smtp: 12525,
      inbox: 12580,
      hub: 14400,
    },
  },
  bench: {
    projectId: 'demo-foyer-bench',
    host: '127.0.0.1',
    ports: {
      auth: 29099,
      firestore: 28080,
      functions: 25001,
      smtp: 22525,
      inbox: 22580,
      hub: 24400,
    },
  },
};

export const LOOPBACK_HOST = '127.0.0.1';
