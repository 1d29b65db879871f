import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';
import { printer } from './printer';

jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async () => ({ uri: 'file:///out.pdf' })),
}));

test('pages are A4, with the options of the platform', async () => {
  await printer.printToFile('<p>');

  expect(printToFileAsync).toHaveBeenCalledWith({
    html: '<p>',
    width: 595,
    height: 842,
    ...Platform.select({
      ios: { margins: { top: 36, right: 36, bottom: 36, left: 36 } },
      android: { textZoom: 100 },
    }),
  });
});

test('only Android takes its margins from CSS', () => {
  expect(printer.pageRule).toBe(
    Platform.select({ ios: '', android: '@page { size: A4; margin: 36pt; }' }),
  );
});
