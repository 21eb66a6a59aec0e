import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';

import { detectImageFormat, IMAGE_KINDS, MAX_PICKED_MEGABYTES } from '../functions/shared/images';
import { ImageError } from '../utils/imageErrors';

const MAX_PICKED_BYTES = MAX_PICKED_MEGABYTES * 1024 * 1024;
const JPEG_QUALITIES = [0.8, 0.65, 0.5, 0.35, 0.2, 0.1];

function checkPickedSize(byteCount) {
  if (byteCount <= MAX_PICKED_BYTES) return;
  const message = `byteCount=${byteCount} exceeds MAX_PICKED_BYTES=${MAX_PICKED_BYTES}`;
  throw new ImageError({ reason: 'image-size', message });
}

/** `source` is a URI or a rendered image. Decoding applies the EXIF orientation. */
async function renderImage(source, size) {
  const manipulation = ImageManipulator.manipulate(source);
  try {
    return await (size ? manipulation.resize(size) : manipulation).renderAsync();
  } catch {
    throw new ImageError({ reason: 'image-unreadable', message: 'source could not be decoded' });
  } finally {
    manipulation.release();
  }
}

/** Measures the decoded image, because the picker may report the size before rotation. */
async function renderWithinEdge(localUri, maxEdge) {
  const original = await renderImage(localUri);
  const scale = maxEdge / Math.max(original.width, original.height);
  if (scale >= 1) return original;
  const scaleEdge = (edge) => Math.max(1, Math.round(edge * scale));
  const size = { width: scaleEdge(original.width), height: scaleEdge(original.height) };
  return renderImage(original, size).finally(() => original.release());
}

/** `readBytes(localUri)` resolves with a file's content as a Uint8Array. */
export function createImagePicker(readBytes) {
  /** Resolves with the local URI of a photo from the library, or null on cancel. */
  async function pickImage() {
    const { granted, status } = await requestMediaLibraryPermissionsAsync();
    if (!granted) {
      throw new ImageError({ reason: 'photo-access', message: `permission status is ${status}` });
    }
    const { canceled, assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
    if (canceled) return null;

    // fileSize may be absent. When present, it saves reading an oversized file.
    const [{ uri, fileSize }] = assets;
    checkPickedSize(fileSize ?? 0);
    const bytes = await readBytes(uri);
    checkPickedSize(bytes.length);
    if (detectImageFormat(bytes) === null) {
      throw new ImageError({ reason: 'image-format', message: 'file must be JPEG, PNG or HEIC' });
    }
    return uri;
  }

  /** Resolves with the URI of a JPEG within the limits of `kind`. Encoding drops all metadata. */
  async function resizeImage(localUri, kind) {
    const { maxEdge, maxBytes } = IMAGE_KINDS[kind];
    const image = await renderWithinEdge(localUri, maxEdge);
    try {
      for (const compress of JPEG_QUALITIES) {
        const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress });
        if ((await readBytes(uri)).length <= maxBytes) return uri;
      }
    } finally {
      image.release();
    }
    const message = `image exceeds maxBytes=${maxBytes} at every JPEG quality`;
    throw new ImageError({ reason: 'image-unreadable', message });
  }

  return { pickImage, resizeImage };
}
