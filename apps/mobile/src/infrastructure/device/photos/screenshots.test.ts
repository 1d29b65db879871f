import { Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { screenshots } from './screenshots';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const pixels = { width: 1080, height: 1350 };

test('on a screen of double density, iOS is given the size in points', async () => {
  const drawing = { toDataURL: jest.fn((answer) => answer('cG5n')) };

  await screenshots.ofDrawing(drawing, pixels);

  expect(drawing.toDataURL.mock.lastCall[1]).toEqual(
    Platform.select({ ios: { width: 540, height: 675 }, android: pixels }),
  );
});

test.each(['/tmp/card.png', 'file:///tmp/card.png'])(
  'a capture at %s becomes a file URI',
  async (location) => {
    captureRef.mockResolvedValue(location);

    expect(await screenshots.ofView({}, pixels)).toBe('file:///tmp/card.png');
  },
);
