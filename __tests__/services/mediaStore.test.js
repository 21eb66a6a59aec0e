import { randomUUID } from 'node:crypto';

import { signOut } from 'firebase/auth';
import { File } from 'expo-file-system';
import XMLHttpRequest from 'xhr2';

import { createHttpMediaStore } from '../../adapters/httpMediaStore';
import { connectToEmulators } from '../../dev/emulators/connectToEmulators';
import { EMULATOR_PROFILES } from '../../dev/emulators/profiles';
import { writeAsServer } from '../../dev/emulators/writeAsServer';
import { createFakeMediaStore } from '../../dev/media/fakeMediaStore';
import { fetchBytes } from '../../dev/media/fetchBytes';
import { buildAccount } from '../support/documents';
import { buildJpegBytes, fetchStatus } from '../support/images';
import { createMember } from '../support/members';

jest.mock('expo-file-system', () => {
  const files = new Map();
  return {
    Paths: { document: 'file:///documents/' },
    Directory: function Directory(parentUri, name) {
      return { uri: `${parentUri}${name}`, create() {} };
    },
    File: function MemoryFile(uri) {
      return {
        exists: files.has(uri),
        bytes: async () => files.get(uri),
        write: (bytes) => files.set(uri, bytes),
        delete: () => files.delete(uri),
      };
    },
  };
});

globalThis.XMLHttpRequest = XMLHttpRequest;

const { imageUrlPrefix } = connectToEmulators(EMULATOR_PROFILES.test).config;
const readBytes = (uri) => new File(uri).bytes();

const HTTP_STORE = {
  name: 'HTTP MediaStore',
  createStore: ({ auth }) => createHttpMediaStore({ auth, imageUrlPrefix, readBytes }),
  download: async (url) => ((await fetchStatus(url)) === 404 ? undefined : fetchBytes(url)),
};
const FAKE_STORE = {
  name: 'fake MediaStore',
  createStore: ({ auth }) => createFakeMediaStore({ auth, randomUUID }),
  download: readBytes,
};

function writeLocalFile(bytes = buildJpegBytes()) {
  const uri = `file:///cache/${randomUUID()}.jpg`;
  new File(uri).write(bytes);
  return uri;
}

const createUploader = () => createMember('Uploader', { hasProfile: false });

describe.each([HTTP_STORE, FAKE_STORE])('$name', ({ createStore, download }) => {
  let member;
  let store;

  beforeEach(async () => {
    member = await createUploader();
    store = createStore(member);
  });

  test('serves the uploaded bytes at the returned URL, up to 900 KB', async () => {
    const bytes = buildJpegBytes(900_000);

    const { url } = await store.upload(writeLocalFile(bytes), 'item');

    expect(bytes.equals(await download(url))).toBe(true);
  });

  test('ends its progress at 1', async () => {
    const onProgress = jest.fn();

    await store.upload(writeLocalFile(), 'profile', { onProgress });

    expect(onProgress).toHaveBeenLastCalledWith(1);
  });

  test('removes an image, and accepts a repeated removal', async () => {
    const { url } = await store.upload(writeLocalFile(), 'item');

    await store.remove(url);
    await store.remove(url);

    expect(await download(url)).toBeUndefined();
  });

  test('lets only the uploader remove an image', async () => {
    const { url } = await store.upload(writeLocalFile(), 'item');

    const removal = createStore(await createUploader()).remove(url);

    await expect(removal).rejects.toMatchObject({ code: 'permission-denied' });
    expect(await download(url)).toBeDefined();
  });

  test.each([
    ['a thumbnail over 60 KB', buildJpegBytes(60_001), 'thumbnail', 'image-size'],
    ['a profile thumbnail over 60 KB', buildJpegBytes(60_001), 'profileThumbnail', 'image-size'],
    ['an image over 900 KB', buildJpegBytes(900_001), 'item', 'image-size'],
    ['bytes that are not JPEG', Buffer.from('<svg></svg>'), 'item', 'image-format'],
    ['an empty file', Buffer.alloc(0), 'item', 'image-format'],
    ['an unknown kind', buildJpegBytes(), 'constructor', 'image-kind'],
  ])('refuses %s', async (_, bytes, kind, reason) => {
    await expect(store.upload(writeLocalFile(bytes), kind)).rejects.toMatchObject({
      details: { reason },
    });
  });

  test('refuses an upload after sign-out', async () => {
    await signOut(member.auth);

    await expect(store.upload(writeLocalFile(), 'item')).rejects.toMatchObject({
      code: 'unauthenticated',
    });
  });
});

describe('handleMediaRequest', () => {
  test('serves an image as an immutable JPEG', async () => {
    const store = HTTP_STORE.createStore(await createUploader());
    const { url } = await store.upload(writeLocalFile(), 'thumbnail');

    const { headers } = await fetch(url);

    expect(Object.fromEntries(headers)).toMatchObject({
      'content-type': 'image/jpeg',
      'cache-control': 'public, max-age=31536000, immutable',
      'x-content-type-options': 'nosniff',
    });
  });

  test.each([
    ['suspended', 'permission-denied'],
    ['deleted', 'unauthenticated'],
  ])('refuses an upload from a %s member', async (status, code) => {
    const member = await createUploader();
    const account = buildAccount({ status });
    await writeAsServer(EMULATOR_PROFILES.test, `accounts/${member.userId}`, account);

    const upload = HTTP_STORE.createStore(member).upload(writeLocalFile(), 'item');

    await expect(upload).rejects.toMatchObject({ code });
  });

  test.each([[{}], [{ authorization: 'Bearer invalid' }]])(
    'refuses an upload with headers %j',
    async (headers) => {
      const request = { method: 'POST', headers, body: buildJpegBytes() };

      expect((await fetch(`${imageUrlPrefix}?kind=item`, request)).status).toBe(401);
    },
  );

  test('answers 404 for a path that is not an image id', async () => {
    expect(await fetchStatus(`${imageUrlPrefix}a/b.jpg`)).toBe(404);
  });
});

test('the HTTP MediaStore sends no ID token to a URL outside its prefix', async () => {
  const getIdToken = jest.fn();
  const store = HTTP_STORE.createStore({ auth: { currentUser: { getIdToken } } });

  await store.remove(imageUrlPrefix.replace('handleMediaRequest', 'handlePageRequest'));

  expect(getIdToken).not.toHaveBeenCalled();
});
