import { aBox, aPage, colorAt, paint, writeLines } from '@test/support/pages';
import { findPrint } from '../print/find-print';
import { whitenDesk } from './desk';

const grey = (level) => [level, level, level];

/** A map of 100 cells square, for a page of 300 px with text in its middle. */
function levelAt(map, x, y, background = map) {
  const page = aPage(300, 300);
  writeLines(page, 90, 120, 130, 3);
  return colorAt(whitenDesk(map, background, findPrint(page)), x, y)[1];
}

function aSheetOnADesk() {
  const map = aPage(100, 100, grey(100));
  paint(map, aBox(20, 20, 60, 60), grey(200));
  return map;
}

test.each([
  ['beside the sheet', 5, 50],
  ['in the photo’s corner', 5, 5],
  ['on the sheet’s edge', 20, 50],
])('the map is darker than the desk %s', (_, x, y) => {
  expect(levelAt(aSheetOnADesk(), x, y)).toBe(65);
});

test('the sheet’s margin is left as it is', () => {
  expect(levelAt(aSheetOnADesk(), 25, 50)).toBe(200);
});

test('a second sheet beyond the desk is left as it is', () => {
  const map = aSheetOnADesk();
  paint(map, aBox(0, 0, 100, 10), grey(200));

  expect(levelAt(map, 50, 3)).toBe(200);
});

test('a blue band along the sheet’s edge is no desk', () => {
  const background = aSheetOnADesk();
  paint(background, aBox(20, 20, 60, 8), [30, 100, 170]);

  expect(levelAt(aSheetOnADesk(), 50, 20, background)).toBe(200);
});

test('a shadow with a soft edge is no desk', () => {
  const map = aPage(100, 100, grey(200));
  for (let y = 0; y < 20; y += 1) paint(map, aBox(0, y, 100, 1), grey(Math.max(100, y * 20 - 200)));

  expect(levelAt(map, 50, 5)).toBe(100);
});
