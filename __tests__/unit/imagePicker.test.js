import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';

import { createImagePicker } from '../../adapters/imagePicker';
import { buildJpegBytes } from '../support/images';

// Both modules are native. __tests__/browser/images.test.js runs a real decoder and encoder.
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const TEN_MEGABYTES = 10 * 1024 * 1024;
const HEIC_BYTES = Buffer.from('\0\0\0\x18ftypheic', 'latin1');

function pickFile(bytes, asset) {
  requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: true });
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'photo.jpg', ...asset }] });
  return createImagePicker(async () => bytes).pickImage();
}

/** Returns the size and save options of the result. A file weighs `getByteCount(quality)`. */
async function resizeImage(originalSize, kind, getByteCount = () => 1000) {
  const manipulate = (size) => ({
    resize: manipulate,
    release() {},
    renderAsync: async () => ({
      ...size,
      release() {},
      saveAsync: async (options) => ({ uri: JSON.stringify({ ...size, ...options }) }),
    }),
  });
  ImageManipulator.manipulate.mockImplementation(() => manipulate(originalSize));
  const readBytes = async (uri) => new Uint8Array(getByteCount(JSON.parse(uri).compress));
  return JSON.parse(await createImagePicker(readBytes).resizeImage('photo.jpg', kind));
}

function expectReason(promise, reason) {
  return expect(promise).rejects.toMatchObject({ details: { reason } });
}

test('denied photo access is reported as photo-access', async () => {
  requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: false, status: 'denied' });

  await expectReason(createImagePicker(jest.fn()).pickImage(), 'photo-access');
});

test('a cancelled picker resolves with null', async () => {
  requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: true });
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await createImagePicker(jest.fn()).pickImage()).toBeNull();
});

test.each([
  ['a JPEG of exactly 10 MB', buildJpegBytes(TEN_MEGABYTES)],
  ['a PNG', Buffer.from('\x89PNG\r\n\x1a\n', 'latin1')],
  ['HEIC bytes labelled as JPEG', HEIC_BYTES],
])('accepts %s', async (_, bytes) => {
  expect(await pickFile(bytes, { mimeType: 'image/jpeg' })).toBe('photo.jpg');
});

test('refuses a file over 10 MB by its reported size, without reading it', async () => {
  await expectReason(pickFile(null, { fileSize: TEN_MEGABYTES + 1 }), 'image-size');
});

test('refuses a file over 10 MB whose size the picker omits', async () => {
  await expectReason(pickFile(buildJpegBytes(TEN_MEGABYTES + 1)), 'image-size');
});

test('refuses a GIF labelled as JPEG', async () => {
  await expectReason(pickFile(Buffer.from('GIF89a'), { mimeType: 'image/jpeg' }), 'image-format');
});

test.each([
  [3000, 4000, 1200, 1600],
  [4000, 3000, 1600, 1200],
  [800, 600, 800, 600],
  [9000, 2, 1600, 1],
])('saves %i×%i as a JPEG of %i×%i', async (width, height, expectedWidth, expectedHeight) => {
  expect(await resizeImage({ width, height }, 'item')).toMatchObject({
    width: expectedWidth,
    height: expectedHeight,
    format: 'jpeg',
  });
});

test('lowers the quality until a thumbnail is within 60 KB', async () => {
  const size = { width: 1600, height: 1600 };

  const { compress } = await resizeImage(size, 'thumbnail', (quality) => quality * 120_000);

  expect(compress).toBe(0.5);
});
