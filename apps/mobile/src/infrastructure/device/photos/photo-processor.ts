import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageRef,
  type ImageResult,
  type SaveOptions,
} from 'expo-image-manipulator';
import type { Files } from '@/infrastructure/ports/files';
import type { PhotoProcessor, Picture } from '@/infrastructure/ports/photos';
import type { Region, Size } from '@/shared/core/canvas/geometry';
import {
  pixelsOf,
  sideToShrink,
  STORED_PHOTO_BOX,
  STORED_PHOTO_QUALITY,
} from '@/shared/core/canvas/photo-sizing';
import { isWholePhoto } from '@/shared/core/canvas/regions';

/** Loading applies a photo's EXIF orientation, and saving drops all metadata, its location too. */
export function createPhotoProcessor(files: Pick<Files, 'discard'>): PhotoProcessor {
  return {
    async crop(uri, quarterTurns, frames) {
      const original = ImageManipulator.manipulate(uri);
      if (quarterTurns > 0) original.rotate(90 * quarterTurns);

      return withImage(original, async (image) => {
        const pictures: Picture[] = [];
        for (const frame of frames) pictures.push(await saveFrame(image, frame));
        return pictures;
      });
    },

    async shrink(picture, box, quality) {
      const context = ImageManipulator.manipulate(picture.uri);
      const saved = await saveJpeg(context, sideToShrink(picture, box), {
        compress: quality,
        base64: true,
      });
      await files.discard(saved.uri);
      if (!saved.base64) throw new Error('The photo was saved without its base64 copy.');
      return saved.base64;
    },
  };
}

async function saveFrame(image: ImageRef, frame: Region): Promise<Picture> {
  const { x, y, ...size } = pixelsOf(frame, image);
  const context = ImageManipulator.manipulate(image);
  if (!isWholePhoto(frame)) context.crop({ originX: x, originY: y, ...size });

  const side = sideToShrink(size, STORED_PHOTO_BOX);
  const { uri, width, height } = await saveJpeg(context, side, { compress: STORED_PHOTO_QUALITY });
  return { uri, width, height };
}

function saveJpeg(
  context: ImageManipulatorContext,
  side: Partial<Size> | null,
  options: SaveOptions,
): Promise<ImageResult> {
  if (side) context.resize(side);
  return withImage(context, (image) => image.saveAsync({ format: SaveFormat.JPEG, ...options }));
}

/** A decoded photo can take 200 MB, so it is released at once and not left to the collector. */
async function withImage<Value>(
  context: ImageManipulatorContext,
  work: (image: ImageRef) => Promise<Value>,
): Promise<Value> {
  let image: ImageRef | undefined;
  try {
    image = await context.renderAsync();
    return await work(image);
  } finally {
    image?.release();
    context.release();
  }
}
