import type {
  AlphaType,
  BlendMode,
  ColorType,
  FilterMode,
  ImageFormat,
  ImageInfo,
  MipmapMode,
  SkData,
  Skia,
  SkImage,
  SkPaint,
} from '@shopify/react-native-skia';
import { regionOn, WHOLE_PHOTO, type Region, type Size } from '@/shared/core/canvas/geometry';
import { BYTES_PER_PIXEL, type Pixels } from '@/shared/core/scan/pixels';
import {
  chain,
  fromFractionsOf,
  IDENTITY,
  toFractionsOf,
  type Transform,
} from '@/shared/core/scan/transform';

/** Importing any value from the package loads its native module, so its enums are handed in too. */
export interface Graphics {
  Skia: Pick<typeof Skia, 'Data' | 'Image' | 'Paint' | 'Surface'>;
  AlphaType: typeof AlphaType;
  BlendMode: typeof BlendMode;
  ColorType: typeof ColorType;
  FilterMode: typeof FilterMode;
  ImageFormat: typeof ImageFormat;
  MipmapMode: typeof MipmapMode;
}

type Blend = keyof Graphics['BlendMode'];

export interface Bitmap extends Size {
  image: SkImage;
  /** `quality` is from 0 to 1. */
  toJpeg: (quality: number) => Uint8Array;
  toJpegBase64: (quality: number) => string;
}

/** A picture being drawn. It starts white. */
export interface Drawing extends Size {
  /** `transform` leads from fractions of the bitmap to fractions of the drawing. */
  draw: (bitmap: Bitmap, transform?: Transform, blend?: Blend) => void;
  /** Paints a grey, from 0 for black to 1 for white. */
  fill: (grey: number, blend: Blend, region?: Region) => void;
  snapshot: () => Bitmap;
  read: () => Pixels;
}

/** Makes Skia's objects for one piece of work. This file holds every call of Skia. */
export interface Workspace {
  /** Takes a file's bytes or their base64. Gives `null` for a format that Skia does not read. */
  decode: (file: Uint8Array | string) => Bitmap | null;
  bitmapOf: (pixels: Pixels) => Bitmap;
  newDrawing: (size: Size) => Drawing;
  /** A new drawing that `bitmap` fills. */
  copy: (bitmap: Bitmap, size: Size) => Drawing;
}

type Keep = <Made extends { dispose: () => void }>(made: Made | null) => Made;

/** The garbage collector frees pictures far too late, so all are disposed of when `work` ends. */
export async function withWorkspace<Value>(
  graphics: Graphics,
  work: (workspace: Workspace) => Promise<Value>,
): Promise<Value> {
  const kept: { dispose: () => void }[] = [];
  const keep: Keep = (made) => {
    const object = required(made);
    kept.push(object);
    return object;
  };
  try {
    return await work(createWorkspace(graphics, keep));
  } finally {
    for (const made of kept.reverse()) made.dispose();
  }
}

/** Skia gives `null` when it fails. Its encoders do too, though their types say otherwise. */
function required<Made>(made: Made | null): Made {
  if (!made) throw new Error('There is not enough memory for the picture.');
  return made;
}

function createWorkspace(graphics: Graphics, keep: Keep): Workspace {
  const { Data, Image } = graphics.Skia;

  /** On a phone, `fromBytes` takes the whole buffer behind a view. */
  function dataOf(bytes: Uint8Array): SkData {
    return keep(Data.fromBytes(bytes.length === bytes.buffer.byteLength ? bytes : bytes.slice()));
  }

  return {
    decode(file) {
      // eslint-disable-next-line no-restricted-properties -- This one is Skia's, not Uint8Array's.
      const data = typeof file === 'string' ? keep(Data.fromBase64(file)) : dataOf(file);
      const image = Image.MakeImageFromEncoded(data);
      return image && createBitmap(graphics, keep(image));
    },
    bitmapOf({ data, ...size }) {
      const rowBytes = size.width * BYTES_PER_PIXEL;
      const image = Image.MakeImage(rgba(graphics, size), dataOf(data), rowBytes);
      return createBitmap(graphics, keep(image));
    },
    newDrawing: (size) => createDrawing(graphics, keep, size),
    copy(bitmap, size) {
      const drawing = createDrawing(graphics, keep, size);
      drawing.draw(bitmap);
      return drawing;
    },
  };
}

function createBitmap({ ImageFormat }: Graphics, image: SkImage): Bitmap {
  return {
    image,
    width: image.width(),
    height: image.height(),
    toJpeg: (quality) => required(image.encodeToBytes(ImageFormat.JPEG, Math.round(quality * 100))),
    toJpegBase64: (quality) =>
      required(image.encodeToBase64(ImageFormat.JPEG, Math.round(quality * 100))),
  };
}

/** The default order of the channels depends on the platform. */
function rgba({ AlphaType, ColorType }: Graphics, { width, height }: Size): ImageInfo {
  return { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
}

function createDrawing(graphics: Graphics, keep: Keep, { width, height }: Size): Drawing {
  const { Skia, BlendMode, FilterMode, MipmapMode } = graphics;
  const size = { width, height };
  // This surface is drawn by the CPU. A GPU surface belongs to one thread and can come out black.
  const surface = keep(Skia.Surface.Make(width, height));
  const canvas = surface.getCanvas();
  canvas.clear(Float32Array.of(1, 1, 1, 1));

  function paintWith(blend: Blend): SkPaint {
    const paint = keep(Skia.Paint());
    paint.setAntiAlias(false);
    paint.setBlendMode(BlendMode[blend]);
    return paint;
  }

  return {
    ...size,
    draw(bitmap, transform = IDENTITY, blend = 'SrcOver') {
      const paint = paintWith(blend);
      canvas.save();
      canvas.concat(chain(toFractionsOf(bitmap), transform, fromFractionsOf(size)));
      canvas.drawImageOptions(bitmap.image, 0, 0, FilterMode.Linear, MipmapMode.Nearest, paint);
      canvas.restore();
    },
    fill(grey, blend, region = WHOLE_PHOTO) {
      const paint = paintWith(blend);
      paint.setColor(Float32Array.of(grey, grey, grey, 1));
      canvas.drawRect(regionOn(size, region), paint);
    },
    snapshot: () => createBitmap(graphics, keep(surface.makeImageSnapshot())),
    read() {
      const data = canvas.readPixels(0, 0, rgba(graphics, size));
      if (!data) throw new Error('The pixels could not be read.');
      return { ...size, data: new Uint8Array(data.buffer) };
    },
  };
}
