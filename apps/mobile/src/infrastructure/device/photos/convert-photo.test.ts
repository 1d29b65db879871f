import { ImageManipulator } from 'expo-image-manipulator';
import { convertPhoto } from './convert-photo';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

function aPhoto(width, height) {
  const saveAsync = jest.fn(async () => ({ uri: 'file:///cache/copy' }));
  const image = { width, height, saveAsync, release: jest.fn() };
  const context = { resize: jest.fn(), release: jest.fn(), renderAsync: async () => image };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { image, context };
}

test('a huge photo is shrunk to the pixels asked for', async () => {
  const { context } = aPhoto(8000, 6000);

  await convertPhoto('file:///in', 12_000_000, 'jpeg');

  expect(context.resize.mock.calls).toEqual([[{ width: 4000, height: 3000 }]]);
});

test('a smaller photo keeps its size', async () => {
  const { context } = aPhoto(420, 300);

  await convertPhoto('file:///in', 12_000_000, 'jpeg');

  expect(context.resize).not.toHaveBeenCalled();
});

test('the copy has the format asked for', async () => {
  const { image } = aPhoto(420, 300);

  await convertPhoto('file:///in', 12_000_000, 'png');

  expect(image.saveAsync).toHaveBeenCalledWith({ format: 'png', compress: 0.95 });
});

test('both decoded images are released even when saving fails', async () => {
  const { image } = aPhoto(420, 300);
  image.saveAsync.mockRejectedValue(new Error('No space'));

  await expect(convertPhoto('file:///in', 12_000_000, 'jpeg')).rejects.toThrow('No space');

  expect(image.release).toHaveBeenCalledTimes(2);
});
