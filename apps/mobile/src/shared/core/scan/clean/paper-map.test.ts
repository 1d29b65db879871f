import { aBox, aPage, colorAt, outline, paint, writeLine, writeLines } from '@test/support/pages';
import { findPrint } from '../print/find-print';
import { mapPaper } from './paper-map';

const grey = (level) => [level, level, level];

/** The page is 300 px square, and its background 100 cells. */
function printOf(draw) {
  const page = aPage(300, 300);
  draw(page);
  return findPrint(page);
}

test('the lamp’s tint is in the map, a little darker', () => {
  expect(colorAt(mapPaper(aPage(20, 20, [200, 180, 100]), null), 10, 10)).toEqual([186, 167, 93]);
});

test('a shadow that comes in from the border is paper', () => {
  const background = aPage(40, 40, grey(200));
  paint(background, aBox(0, 10, 30, 20), grey(100));

  expect(colorAt(mapPaper(background, null), 20, 20)).toEqual(grey(93));
});

test('a dark island takes the paper around it', () => {
  const background = aPage(40, 40, grey(200));
  paint(background, aBox(10, 10, 20, 20), grey(100));

  expect(colorAt(mapPaper(background, null), 20, 20)).toEqual(grey(200));
});

test('a stored picture is no island in its white corners', () => {
  const background = aPage(40, 40);
  paint(background, aBox(5, 5, 30, 30), grey(100));

  expect(colorAt(mapPaper(background, null), 20, 20)).toEqual(grey(93));
});

test('a page of text is no island on a lighter desk', () => {
  const background = aPage(100, 100, grey(230));
  paint(background, aBox(8, 8, 84, 84), grey(200));
  const print = printOf((page) => writeLines(page, 50, 50, 200, 3));

  expect(colorAt(mapPaper(background, print), 50, 70)).toEqual(grey(186));
});

test('an outlined tint across a shadow’s edge takes the paper of each side', () => {
  const background = aPage(100, 100, grey(200));
  paint(background, aBox(30, 30, 40, 40), grey(180));
  paint(background, aBox(0, 0, 50, 100), grey(100));
  paint(background, aBox(30, 30, 20, 40), grey(90));
  const print = printOf((page) => {
    writeLine(page, 50, 20, 200);
    outline(page, aBox(90, 90, 120, 120));
  });

  const map = mapPaper(background, print);

  expect([colorAt(map, 40, 50), colorAt(map, 60, 50)]).toEqual([grey(100), grey(200)]);
});

test('a blue band across the whole photo takes the paper beside it', () => {
  const background = aPage(40, 40, grey(200));
  paint(background, aBox(0, 0, 40, 5), [30, 100, 170]);

  expect(colorAt(mapPaper(background, null), 20, 2)).toEqual(grey(200));
});

test('a blue shadow elsewhere on the page does not wash out a band', () => {
  const background = aPage(40, 40, grey(200));
  paint(background, aBox(0, 0, 40, 3), [30, 100, 170]);
  paint(background, aBox(0, 28, 12, 12), [70, 90, 130]);

  expect(colorAt(mapPaper(background, null), 20, 1)).toEqual(grey(200));
});

test.each([
  ['a strip of wood', 5, [150, 80, 30]],
  ['a wide blue desk', 15, [30, 100, 170]],
])('%s is not taken for a band', (_, height, color) => {
  const background = aPage(40, 40, grey(200));
  paint(background, aBox(0, 0, 40, height), color);

  expect(colorAt(mapPaper(background, null), 20, 2)[1]).toBeLessThan(color[1]);
});

test('an empty box is not taken for a tint where a shadow’s edge runs along it', () => {
  const background = aPage(100, 100, grey(200));
  for (let depth = 0; depth < 10; depth += 1)
    paint(
      background,
      aBox(25 + depth, 25 + depth, 50 - 2 * depth, 75 - depth),
      grey(190 - 10 * depth),
    );
  const print = printOf((page) => {
    writeLine(page, 50, 20, 200);
    outline(page, aBox(90, 90, 120, 120));
  });

  expect(colorAt(mapPaper(background, print), 50, 50)).toEqual(grey(93));
});
