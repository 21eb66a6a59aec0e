// A big-endian TIFF block: IFD0 has Orientation 6 and a pointer to a GPS IFD with GPSLatitudeRef N.
const EXIF_SEGMENT = Buffer.from(
  [
    'ffe10040 457869660000',
    '4d4d002a00000008',
    '0002 011200030000000100060000 882500040000000100000026 00000000',
    '0001 00010002000000024e000000 00000000',
  ]
    .join('')
    .replaceAll(' ', ''),
  'hex',
);

/** Draws an image in `page`: random noise, or a red left half and a blue right half. */
export async function drawImage(page, { width, height, mimeType, isNoise = false }) {
  const dataUrl = await page.evaluate(
    (options) => {
      const canvas = Object.assign(document.createElement('canvas'), options.size);
      const context = canvas.getContext('2d');
      const image = context.createImageData(canvas.width, canvas.height);
      const getHalfColor = (index) => (index % canvas.width < canvas.width / 2 ? 0xff : 0xff0000);
      const getColor = options.isNoise ? () => Math.random() * 0xffffff : getHalfColor;
      const pixels = new Uint32Array(image.data.buffer);
      pixels.forEach((_, index) => (pixels[index] = 0xff000000 | getColor(index)));
      context.putImageData(image, 0, 0);
      return canvas.toDataURL(options.mimeType);
    },
    { size: { width, height }, mimeType, isNoise },
  );
  return Buffer.from(dataUrl.split(',')[1], 'base64');
}

/** Marks a JPEG as needing a quarter turn clockwise, and as having a location. */
export function addExif(jpegBytes) {
  return Buffer.concat([jpegBytes.subarray(0, 2), EXIF_SEGMENT, jpegBytes.subarray(2)]);
}

/** Decodes the image at `url` in `page`, where Babel's helpers for `async` do not exist. */
export async function inspectImage(page, url) {
  const bitmapHandle = await page.evaluateHandle(
    (imageUrl) =>
      fetch(imageUrl)
        .then((response) => response.blob())
        .then(createImageBitmap),
    url,
  );
  return bitmapHandle.evaluate((bitmap) => {
    const { width, height } = bitmap;
    const context = new OffscreenCanvas(width, height).getContext('2d');
    context.drawImage(bitmap, 0, 0);
    const rgba = context.getImageData(width - 1, 0, 1, 1).data;
    return { width, height, isTopRightRed: rgba[0] > rgba[2] };
  });
}
