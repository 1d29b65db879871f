const JPEG_START = [0xff, 0xd8];
const JPEG_END = [0xff, 0xd9];
const JPEG_MARKER = 0xff;
const JPEG_PIXELS_MARKER = 0xda;
const PNG_START = [0x89, 0x50, 0x4e, 0x47];
const PNG_END = [0x49, 0x45, 0x4e, 0x44, 0xae, 0x42, 0x60, 0x82];

export function isJpeg(file: Uint8Array): boolean {
  return hasAt(file, 0, JPEG_START);
}

/** Decoders accept a file that lacks its end, and leave the rest of the picture blank. */
export function isCutShort(file: Uint8Array): boolean {
  if (isJpeg(file)) return !hasAfter(file, startOfJpegPixels(file), JPEG_END);
  return hasAt(file, 0, PNG_START) && !hasAfter(file, 0, PNG_END);
}

/** Skips the segments before the pixels, since a thumbnail among them has an end of its own. */
function startOfJpegPixels(file: Uint8Array): number {
  let offset = JPEG_START.length;
  while (file[offset] === JPEG_MARKER && file[offset + 1] !== JPEG_PIXELS_MARKER) {
    const isPadding = file[offset + 1] === JPEG_MARKER;
    const length = (file[offset + 2] ?? 0) * 256 + (file[offset + 3] ?? 0);
    offset += isPadding ? 1 : 2 + length;
  }
  return offset;
}

/** Some cameras append data, such as a short video, so the end need not be the last bytes. */
function hasAfter(file: Uint8Array, start: number, bytes: number[]): boolean {
  for (let offset = file.length - bytes.length; offset >= start; offset -= 1) {
    if (file[offset] === bytes[0] && hasAt(file, offset, bytes)) return true;
  }
  return false;
}

function hasAt(file: Uint8Array, offset: number, bytes: number[]): boolean {
  return bytes.every((byte, index) => file[offset + index] === byte);
}
