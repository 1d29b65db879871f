import { scaleToFit } from '@/shared/core/canvas/geometry';
import { pixelsOf, STORED_PHOTO_BOX } from '@/shared/core/canvas/photo-sizing';
import { InjectedFault } from './faults';

/** A fake picture's file describes it in JSON. */
export function pictureBytes({ name = 'photo', width = 4000, height = 3000, ...rest } = {}) {
  return Uint8Array.from(Buffer.from(JSON.stringify({ name, width, height, ...rest })));
}

export function readPicture(files, uri) {
  return JSON.parse(Buffer.from(files.bytesAt(uri)).toString());
}

export const UNREADABLE = { isUnreadable: true };

export function createFakePhotoPicker(files) {
  const cached = (pictures) =>
    pictures.map((picture) => ({
      uri: files.addToCache(pictureBytes(picture)),
      fileName: `${picture.name ?? 'photo'}.jpg`,
    }));
  const pick = jest.fn(async () => []);
  const recover = jest.fn(async () => []);

  return {
    pick,
    shoot: jest.fn(async () => cached([{ name: 'shot' }])[0]),
    recover,
    willPick: (...pictures) => pick.mockResolvedValueOnce(cached(pictures)),
    willRecover: (...pictures) => recover.mockResolvedValueOnce(cached(pictures)),
  };
}

export function createFakePhotoProcessor(files) {
  let decoding = 0;

  async function decode(uri) {
    decoding += 1;
    processor.maxDecodedAtOnce = Math.max(processor.maxDecodedAtOnce, decoding);
    if (processor.decodeMs > 0)
      await new Promise((resolve) => setTimeout(resolve, processor.decodeMs));
    decoding -= 1;
    const picture = readPicture(files, uri);
    if (picture.isUnreadable) throw new InjectedFault('Could not decode the image.');
    return picture;
  }

  const processor = {
    decodeMs: 0,
    maxDecodedAtOnce: 0,

    async crop(uri, quarterTurns, frames) {
      const { name, width, height } = await decode(uri);
      const turned = quarterTurns % 2 === 0 ? { width, height } : { width: height, height: width };
      return frames.map((frame) => {
        const croppedFrom = pixelsOf(frame, turned);
        const scale = Math.min(1, scaleToFit(croppedFrom, STORED_PHOTO_BOX));
        const size = {
          width: Math.round(croppedFrom.width * scale),
          height: Math.round(croppedFrom.height * scale),
        };
        return { ...size, uri: files.addToCache(pictureBytes({ name, ...size, croppedFrom })) };
      });
    },

    shrink: jest.fn(async ({ uri }) => btoa((await decode(uri)).name)),
  };
  return processor;
}
