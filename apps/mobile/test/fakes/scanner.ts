import { WHOLE_PHOTO } from '@/shared/core/canvas/geometry';
import { pixelsOf } from '@/shared/core/canvas/photo-sizing';
import { scanAsTaken, straightened } from '@/shared/core/scan/page-scan';
import { layOutStack } from '@/shared/core/scan/stack-layout';
import { InjectedFault } from './faults';
import { pictureBytes, readPicture } from './photos';

const LIGHTING = { paperMap: '', blackPoint: 0 };
const LEVELING = [1, 0, 0, 0.25, 1, 0, 0, 0, 1];

/**
 * A fake picture may say what a scan finds in it: `kind`, `textHeight`, and `frames`, which are
 * regions with an optional `role`. They are found only at `uprightTurns`, which is 0 unless given.
 * One that `isTilted` is straightened into a page that is a quarter taller.
 */
function scanOf(picture, { quarterTurns, content, shouldStraighten }) {
  const { frames = [], textHeight = 80, uprightTurns = 0 } = picture;
  const { kind = frames.length > 1 ? 'page' : 'closeUp' } = picture;
  const found = content === 'question' && quarterTurns === uprightTurns ? frames : [];
  const asTaken = scanAsTaken(picture, quarterTurns);
  return {
    ...(shouldStraighten && picture.isTilted ? straightened(asTaken, LEVELING) : asTaken),
    kind,
    frames: found.map(({ role = 'question', ...region }) => ({ region, role })),
    textHeight: content === 'question' ? textHeight : null,
    lighting: kind === 'screenshot' ? null : LIGHTING,
  };
}

/** Its files keep the photo's `name`, and tell their `look` if they were cleaned. */
export function createFakeScanner(files) {
  let decoding = 0;

  async function decode(uri) {
    decoding += 1;
    scanner.maxDecodedAtOnce = Math.max(scanner.maxDecodedAtOnce, decoding);
    if (scanner.decodeMs > 0) await new Promise((resolve) => setTimeout(resolve, scanner.decodeMs));
    decoding -= 1;
    const picture = readPicture(files, uri);
    if (picture.isUnreadable) throw new InjectedFault('Could not decode the image.');
    return picture;
  }

  function save(picture) {
    const { width, height } = picture;
    return { width, height, uri: files.addToCache(pictureBytes(picture)) };
  }

  function draw(parts, look, description) {
    const { width, height, textHeight } = layOutStack(parts);
    const picture = { ...description, width, height };
    const original = save(picture);
    if (look === 'original' || parts.every(({ scan }) => !scan.lighting))
      return { ...original, look: 'original', originalUri: null, textHeight };
    return { ...save({ ...picture, look }), look, originalUri: original.uri, textHeight };
  }

  function cropFrame({ name, kind }, scan, frame, look) {
    return draw([{ scan, frame }], look, { name, kind, croppedFrom: pixelsOf(frame, scan.size) });
  }

  const scanner = {
    decodeMs: 0,
    maxDecodedAtOnce: 0,

    scan: jest.fn(async (uri, options) => {
      const picture = await decode(uri);
      const scan = scanOf(picture, options);
      return { scan, preview: cropFrame(picture, scan, WHOLE_PHOTO, options.look) };
    }),

    crop: jest.fn(async (uri, scan, frames, look) => {
      const picture = await decode(uri);
      return frames.map((frame) => cropFrame(picture, scan, frame, look));
    }),

    stack: jest.fn(async (parts, look) => {
      const names = [];
      for (const { uri } of parts) names.push((await decode(uri)).name);
      const stackedFrom = parts.map(({ scan, frame }) => pixelsOf(frame, scan.size));
      return draw(parts, look, { name: names.join(' + '), stackedFrom });
    }),

    clean: jest.fn(async (uri, look) => {
      const picture = await decode(uri);
      return picture.kind === 'screenshot' ? null : save({ ...picture, look });
    }),

    resize: jest.fn(async (uri) => {
      const picture = await decode(uri);
      const { width, height } = layOutStack([
        { scan: scanAsTaken(picture, 0), frame: WHOLE_PHOTO },
      ]);
      return save({ name: picture.name, width, height });
    }),

    measureText: jest.fn(async (uri) => {
      const { textHeight = 32 } = await decode(uri);
      return textHeight;
    }),

    flatten: jest.fn(async ({ uri }) => btoa((await decode(uri)).name)),

    flattenToFile: jest.fn(async ({ uri, covers, ink }) =>
      save({ ...(await decode(uri)), covers, hasInk: ink !== undefined }),
    ),
  };
  return scanner;
}
