import { ImageManipulator } from 'expo-image-manipulator';
import { WHOLE_PHOTO } from '@/shared/core/canvas/geometry';
import { createPhotoProcessor } from './photo-processor';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const files = { discard: jest.fn() };
const processor = createPhotoProcessor(files);

function aPhoto(width, height) {
  const saved = { uri: 'file:///cache/out.jpg', width: 8, height: 6, base64: 'anBlZw==' };
  const image = { width, height, saveAsync: jest.fn(async () => saved), release: jest.fn() };
  const context = {
    rotate: jest.fn(),
    crop: jest.fn(),
    resize: jest.fn(),
    release: jest.fn(),
    renderAsync: async () => image,
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { image, context };
}

test.each([
  [8000, 6000, { width: 1600 }],
  [3000, 4000, { height: 1600 }],
])('a %i × %i photo is resized by its longer side alone', async (width, height, side) => {
  const { context } = aPhoto(width, height);

  await processor.crop('file:///in', 0, [WHOLE_PHOTO]);

  expect(context.resize.mock.calls).toEqual([[side]]);
});

test('a small photo is not enlarged', async () => {
  const { context } = aPhoto(420, 300);

  await processor.crop('file:///in', 0, [WHOLE_PHOTO]);

  expect(context.resize).not.toHaveBeenCalled();
});

test('a photo is saved as JPEG at quality 0.8', async () => {
  const { image } = aPhoto(420, 300);

  await processor.crop('file:///in', 0, [WHOLE_PHOTO]);

  expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
});

test('a crop is rounded to stay inside the photo', async () => {
  const { context } = aPhoto(101, 101);

  await processor.crop('file:///in', 0, [{ x: 0.5, y: 0.5, width: 0.5, height: 0.5 }]);

  expect(context.crop).toHaveBeenCalledWith({ originX: 51, originY: 51, width: 50, height: 50 });
});

test('quarter turns are passed as degrees', async () => {
  const { context } = aPhoto(420, 300);

  await processor.crop('file:///in', 3, [WHOLE_PHOTO]);

  expect(context.rotate.mock.calls).toEqual([[270]]);
});

test('the original and the cut are released even when saving fails', async () => {
  const { image } = aPhoto(420, 300);
  image.saveAsync.mockRejectedValue(new Error('No space'));

  await expect(processor.crop('file:///in', 0, [WHOLE_PHOTO])).rejects.toThrow('No space');

  expect(image.release).toHaveBeenCalledTimes(2);
});

test('a print copy leaves no file in the cache', async () => {
  aPhoto(1600, 1200);

  await processor.shrink(
    { uri: 'file:///in', width: 1600, height: 1200 },
    { width: 800, height: 800 },
    0.7,
  );

  expect(files.discard).toHaveBeenCalledWith('file:///cache/out.jpg');
});
