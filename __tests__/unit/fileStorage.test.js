import { fileStorage } from '../../adapters/fileStorage';

const mockDisk = { files: new Map(), remainingStepCount: Infinity };

// Like the native module, this stand-in neither writes nor overwrites in one step.
jest.mock('expo-file-system', () => {
  function runStep(changeFiles) {
    if (mockDisk.remainingStepCount-- <= 0) throw new Error('process killed');
    changeFiles(mockDisk.files);
  }
  class File {
    constructor(directory, name) {
      this.uri = `${directory}/${name}`;
    }
    get exists() {
      return mockDisk.files.has(this.uri);
    }
    textSync() {
      return mockDisk.files.get(this.uri);
    }
    write(text) {
      runStep((files) => files.set(this.uri, text.slice(0, 2)));
      runStep((files) => files.set(this.uri, text));
    }
    delete() {
      runStep((files) => files.delete(this.uri));
    }
    moveSync(target, { overwrite } = {}) {
      if (target.exists && !overwrite) throw new Error(`${target.uri} exists`);
      if (target.exists) target.delete();
      runStep((files) => files.set(target.uri, this.textSync()).delete(this.uri));
    }
  }
  return { File, Paths: { document: 'documents' } };
});

function writeUntilKilled(text, stepCount) {
  mockDisk.remainingStepCount = stepCount;
  expect(() => fileStorage.setItem('outbox', text)).toThrow('process killed');
  mockDisk.remainingStepCount = Infinity;
}

beforeEach(() => {
  mockDisk.files.clear();
  fileStorage.setItem('outbox', 'first');
});

test('a write replaces the text and leaves one file', () => {
  fileStorage.setItem('outbox', 'second');

  expect([...mockDisk.files]).toEqual([['documents/outbox.json', 'second']]);
});

test.each([
  [0, 'first'],
  [1, 'first'],
  [2, 'first'],
  [3, 'second'],
])('a write killed after %i steps leaves the whole %s text', (stepCount, expectedText) => {
  writeUntilKilled('second', stepCount);

  expect(fileStorage.getItem('outbox')).toBe(expectedText);
});

test.each([0, 1, 2, 3])('a second write killed after %i steps keeps the only copy', (stepCount) => {
  writeUntilKilled('second', 3);

  writeUntilKilled('third', stepCount);

  expect(fileStorage.getItem('outbox')).toBe('second');
});

test('removing also removes a temporary file', () => {
  writeUntilKilled('second', 2);

  fileStorage.removeItem('outbox');

  expect(fileStorage.getItem('outbox')).toBeNull();
});
