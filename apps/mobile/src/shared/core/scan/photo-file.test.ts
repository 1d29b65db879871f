import { isCutShort } from './photo-file';

const START = [0xff, 0xd8];
const END = [0xff, 0xd9];
const THUMBNAIL = [0xff, 0xe1, 0, 6, ...START, ...END];
const PIXELS = [0xff, 0xda, 0, 2, 7, 7, 7];
const PNG = [0x89, 0x50, 0x4e, 0x47, 7, 7, 7];

test.each([
  ['a JPEG without its end', [...START, ...PIXELS]],
  ['a JPEG whose only end is its thumbnail’s', [...START, ...THUMBNAIL, ...PIXELS]],
  ['a JPEG that stops before its pixels', [...START, 0xff, 0xe1, 9]],
  ['a PNG without its end', PNG],
])('%s is cut short', (_, bytes) => {
  expect(isCutShort(Uint8Array.from(bytes))).toBe(true);
});

test.each([
  ['a JPEG with its end', [...START, ...THUMBNAIL, ...PIXELS, ...END]],
  ['a JPEG with a video after its end', [...START, ...PIXELS, ...END, 1, 2, 3]],
  ['a PNG with its end', [...PNG, 0x49, 0x45, 0x4e, 0x44, 0xae, 0x42, 0x60, 0x82]],
])('%s is whole', (_, bytes) => {
  expect(isCutShort(Uint8Array.from(bytes))).toBe(false);
});
