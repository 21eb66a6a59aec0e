const JPEG_SIGNATURE = [0xff, 0xd8, 0xff, 0xe0];

/** The stores check only the signature and the length, so the rest is padding. */
export function buildJpegBytes(byteCount = 2000) {
  const bytes = Buffer.alloc(byteCount, 0xa5);
  bytes.set(JPEG_SIGNATURE);
  return bytes;
}

function toDataUri(bytes) {
  return `data:image/jpeg;base64,${bytes.toString('base64')}`;
}

/** Stands in for `adapters/imagePicker.js`, with a member who always picks a small JPEG. */
export function createStubImagePicker() {
  return {
    pickImage: jest.fn(async () => toDataUri(buildJpegBytes())),
    resizeImage: async (localUri) => localUri,
  };
}

export async function fetchStatus(url) {
  return (await fetch(url, { method: 'HEAD' })).status;
}
