import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageRef,
} from 'expo-image-manipulator';
import type { ConvertPhoto } from '@/infrastructure/scanner/engine';
import { shrunkToArea } from '@/shared/core/scan/pixels';

const FORMATS = { jpeg: SaveFormat.JPEG, png: SaveFormat.PNG };
/** The copy is encoded again when it is stored, so it should lose next to nothing. */
const QUALITY = 0.95;

/** Loading applies a photo's EXIF orientation. */
export const convertPhoto: ConvertPhoto = (uri, pixelCount, format) =>
  withImage(ImageManipulator.manipulate(uri), (original) => {
    const context = ImageManipulator.manipulate(original);
    const size = shrunkToArea(original, pixelCount);
    if (size.width < original.width) context.resize(size);
    return withImage(context, async (copy) => {
      const saved = await copy.saveAsync({ format: FORMATS[format], compress: QUALITY });
      return saved.uri;
    });
  });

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
