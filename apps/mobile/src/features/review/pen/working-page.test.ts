import { workingPage } from './working-page';

const PHONE = { width: 360, height: 448 };
const TABLET = { width: 824, height: 1000 };
const TALL = { width: 800, height: 1600 };
const WIDE = { width: 1600, height: 800 };

function widthOnScreen(photo, textHeight, canvasSize) {
  return Math.round(
    (photo.width * canvasSize.width) / workingPage(photo, textHeight, canvasSize).width,
  );
}

test('a tall photo with large print opens whole', () => {
  expect(widthOnScreen(TALL, 60, PHONE)).toBe(180);
});

test('a tall photo with small print opens at full width', () => {
  expect(widthOnScreen(TALL, 30, PHONE)).toBe(336);
});

test('a tall photo whose print was never measured opens at full width', () => {
  expect(widthOnScreen(TALL, null, PHONE)).toBe(336);
});

test('a tablet leaves room to write beside a readable photo', () => {
  expect(widthOnScreen(WIDE, 50, TABLET)).toBe(560);
});

test('a tablet gives tiny print its full width', () => {
  expect(widthOnScreen(WIDE, 20, TABLET)).toBe(800);
});
