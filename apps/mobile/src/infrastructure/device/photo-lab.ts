import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageRef,
  type ImageResult,
  type SaveOptions,
} from 'expo-image-manipulator';
import { WHOLE_PHOTO, type Region, type Size } from '@/shared/core/geometry';
import {
  pixelsOf,
  sideToShrink,
  STORED_PHOTO_BOX,
  STORED_PHOTO_QUALITY,
} from '@/shared/core/photo-sizing';
import type { Files } from '../ports/files';
import type { PhotoLab, Picture } from '../ports/photos';

/** Loading applies a photo's EXIF orientation, and saving drops all metadata, its location too. */
export function createPhotoLab(files: Pick<Files, 'discard'>): PhotoLab {
  return {
    async cut(uri, quarterTurns, frames) {
      const original = ImageManipulator.manipulate(uri);
      if (quarterTurns > 0) original.rotate(90 * quarterTurns);

      return withImage(original, async (image) => {
        const pictures: Picture[] = [];
        for (const frame of frames) {
          const saved = await saveFrame(image, frame, STORED_PHOTO_BOX, {
            compress: STORED_PHOTO_QUALITY,
          });
          pictures.push({ uri: saved.uri, width: saved.width, height: saved.height });
        }
        return pictures;
      });
    },

    async shrink(uri, box, quality) {
      const saved = await withImage(ImageManipulator.manipulate(uri), (image) =>
        saveFrame(image, WHOLE_PHOTO, box, { compress: quality, base64: true }),
      );
      await files.discard(saved.uri);
      if (!saved.base64) throw new Error('The photo was saved without its base64 copy.');
      return saved.base64;
    },
  };
}

function saveFrame(
  image: ImageRef,
  frame: Region,
  box: Size,
  options: SaveOptions,
): Promise<ImageResult> {
  const { x, y, width, height } = pixelsOf(frame, image);
  const context = ImageManipulator.manipulate(image);
  if (width < image.width || height < image.height) {
    context.crop({ originX: x, originY: y, width, height });
  }
  const side = sideToShrink({ width, height }, box);
  if (side) context.resize(side);
  return withImage(context, (part) => part.saveAsync({ format: SaveFormat.JPEG, ...options }));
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
