import {
  aBox,
  aPage,
  circle,
  colorAt,
  EM,
  outline,
  paint,
  PENCIL,
  RED_PEN,
  writeLine,
  writeLines,
} from '@test/support/pages';
import { dropColor, erasePencil } from './hide-marks';

const hideMarks = (page) => erasePencil(dropColor(page));

function aQuestion(addMarks) {
  const page = aPage(260, 160);
  addMarks?.(page);
  writeLines(page, 20, 20, 200, 3);
  return page;
}

function countDifferences(one, other) {
  return one.data.filter((level, index) => level !== other.data[index]).length;
}

test.each([
  ['red pen through a line', (page) => paint(page, aBox(20, 25, 200, 2), RED_PEN)],
  ['a blue circle', (page) => circle(page, 100, 60, 18, [20, 30, 130])],
  ['a highlighter', (page) => paint(page, aBox(20, 18, 200, 14), [255, 250, 190])],
  ['pencilled working', (page) => writeLine(page, 20, 110, 150, { em: 1.7 * EM, color: PENCIL })],
  ['a pencilled circle', (page) => circle(page, 100, 120, 18, PENCIL)],
])('only the print is left after %s', (_, addMarks) => {
  expect(countDifferences(hideMarks(aQuestion(addMarks)), aQuestion())).toBe(0);
});

test.each([
  [
    'a grey shaded area',
    (page) => outline(page, paint(page, aBox(20, 90, 80, 60), [220, 220, 220])),
  ],
  ['a thin box as light as pencil', (page) => outline(page, aBox(20, 100, 30, 30), PENCIL)],
  ['a fraction bar as light as pencil', (page) => paint(page, aBox(20, 100, 40, 1), PENCIL)],
  ['a large heading', (page) => writeLine(page, 20, 110, 150, { em: 1.7 * EM })],
])('%s stays', (_, addPrint) => {
  const page = aQuestion(addPrint);

  expect(countDifferences(hideMarks(page), page)).toBe(0);
});

test('a digit that a pencilled circle touches stays', () => {
  const page = aQuestion((paper) => circle(paper, 100, 120, 18, PENCIL));
  paint(page, aBox(119, 115, 2, 11));

  expect(colorAt(hideMarks(page), 120, 120)).toEqual([20, 20, 20]);
});

test('print that a shadow has tinted stays', () => {
  const page = aQuestion((paper) => paint(paper, aBox(20, 100, 2, 11), [10, 50, 85]));

  expect(colorAt(hideMarks(page), 20, 105)).toEqual([85, 85, 85]);
});

test('thin print that red pen has darkened to maroon stays', () => {
  const page = aQuestion((paper) => paint(paper, aBox(20, 100, 60, 2), RED_PEN));
  paint(page, aBox(50, 100, 2, 2), [110, 10, 20]);

  expect(colorAt(hideMarks(page), 50, 100)).toEqual([110, 110, 110]);
});
