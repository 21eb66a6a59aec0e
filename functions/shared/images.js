export const MAX_PICKED_MEGABYTES = 10;

/** The longest edge in pixels and the largest upload in bytes, for each kind of stored image. */
export const IMAGE_KINDS = {
  // A Firestore document holds at most 1 MiB.
  item: { maxEdge: 1600, maxBytes: 900_000 },
  thumbnail: { maxEdge: 480, maxBytes: 60_000 },
  profile: { maxEdge: 1600, maxBytes: 900_000 },
  profileThumbnail: { maxEdge: 256, maxBytes: 60_000 },
};

export const THUMBNAIL_KINDS = { item: 'thumbnail', profile: 'profileThumbnail' };

const FORMAT_SIGNATURES = {
  jpeg: /^\xFF\xD8\xFF/,
  png: /^\x89PNG/,
  heic: /^.{4}ftyp(hei[cxms]|hev[cx]|m[is]f1)/s,
};

/** Returns `jpeg`, `png`, `heic` or null. A picker's file name and MIME type can be wrong. */
export function detectImageFormat(bytes) {
  const header = String.fromCharCode(...bytes.subarray(0, 12));
  return (
    Object.keys(FORMAT_SIGNATURES).find((name) => FORMAT_SIGNATURES[name].test(header)) ?? null
  );
}

/** Returns the `{ reason, message }` for which a MediaStore refuses an upload, or null. */
export function findUploadProblem(bytes, kind) {
  const kinds = Object.keys(IMAGE_KINDS);
  if (!kinds.includes(kind)) {
    return { reason: 'image-kind', message: `kind must be one of ${kinds.join(', ')}` };
  }
  const { maxBytes } = IMAGE_KINDS[kind];
  if (bytes.length > maxBytes) {
    const message = `byte count ${bytes.length} exceeds maxBytes=${maxBytes} of kind ${kind}`;
    return { reason: 'image-size', message };
  }
  if (detectImageFormat(bytes) !== 'jpeg') {
    return { reason: 'image-format', message: 'upload must be a JPEG image' };
  }
  return null;
}
