import { aBox, aPage, EM, paint, writeLine, writeLines } from '@test/support/pages';
import { findPrint } from './find-print';

test.each([15, 24, 48])('print of %i px is measured within a twentieth', (em) => {
  const page = aPage(600, 260);
  writeLines(page, 20, 20, 560, 3, { em });

  expect(findPrint(page).em / em).toBeCloseTo(1, 1);
});

test('a heading does not change the measured size', () => {
  const page = aPage(400, 200);
  writeLine(page, 20, 10, 200, { em: 1.6 * EM });
  writeLines(page, 20, 60, 360, 4);

  expect(findPrint(page).em / EM).toBeCloseTo(1, 1);
});

test('a line stops at the gap between columns', () => {
  const page = aPage(400, 60);
  writeLine(page, 20, 20, 150);
  writeLine(page, 200, 20, 150);

  expect(findPrint(page).lines.map(({ left }) => left)).toEqual([20, 200]);
});

test('wood grain is not print', () => {
  const page = aPage(400, 100);
  for (const top of [10, 30, 50, 70]) paint(page, aBox(20, top, 300, 8));

  expect(findPrint(page)).toBeNull();
});
