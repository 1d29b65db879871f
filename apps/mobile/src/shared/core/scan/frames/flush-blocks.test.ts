import { framed } from '@test/support/frames';
import {
  aBox,
  aPage,
  EM,
  outline,
  paint,
  PENCIL,
  RED_PEN,
  writeLine,
  writeLines,
  writeOptions,
} from '@test/support/pages';
import { boxAround } from '../print/box';

const MARGIN = 80;
const WIDTH = 20 * EM;

const aColumn = () => aPage(460, 520);

const writeFlushQuestion = (page, top) =>
  boxAround([writeLines(page, MARGIN, top, WIDTH, 3), writeOptions(page, MARGIN, top + 70, WIDTH)]);

/** Each item has a letter at `left`, and its text 2.2 em further right. */
function writeList(page, left, top, count) {
  const tops = Array.from({ length: count }, (_, index) => top + index * 21);
  return boxAround(
    tops.flatMap((y) => [
      writeLine(page, left, y, EM),
      writeLine(page, left + 2.2 * EM, y, 15 * EM),
    ]),
  );
}

test('questions whose numbers do not hang are told apart by the blank between them', () => {
  const page = aColumn();
  const questions = [40, 200].map((top) => writeFlushQuestion(page, top));

  expect(framed(page, questions)).toEqual([0, 1]);
});

test('working does not join two questions whose numbers do not hang', () => {
  const page = aColumn();
  const questions = [40, 180].map((top) => writeFlushQuestion(page, top));
  writeLine(page, MARGIN, questions[0].bottom + EM, 7 * EM, { em: 1.7 * EM, color: PENCIL });

  expect(framed(page, questions)).toEqual([0, 1]);
});

test('a tick beside a question whose number does not hang starts none', () => {
  const page = aColumn();
  const questions = [40, 200].map((top) => writeFlushQuestion(page, top));
  paint(page, aBox(MARGIN - 2.5 * EM, questions[0].bottom - 8, 4, 10), RED_PEN);

  expect(framed(page, questions)).toEqual([0, 1]);
});

test('the hanging letters of options start no question', () => {
  const page = aColumn();
  const options = [0, 1, 2, 3].flatMap((index) => [
    writeLine(page, MARGIN - 1.8 * EM, 85 + index * 63, EM),
    writeLines(page, MARGIN, 85 + index * 63, WIDTH, 3),
  ]);
  const question = boxAround([writeLines(page, MARGIN - 1.8 * EM, 40, WIDTH, 2), ...options]);

  expect(framed(page, [question])).toEqual([0]);
});

test.each([
  ['row', (page) => writeOptions(page, MARGIN, 110, WIDTH)],
  ['list', (page) => writeList(page, MARGIN, 110, 4)],
])('a %s of options ends a question, though small pencil fills the blank', (_, writeEnding) => {
  const page = aColumn();
  const first = boxAround([writeLines(page, MARGIN, 40, WIDTH, 3), writeEnding(page)]);
  const pencil = writeLines(page, MARGIN + 5 * EM, first.bottom + 1.4 * EM, 5 * EM, 3, {
    color: PENCIL,
  });
  const second = writeFlushQuestion(page, pencil.bottom + EM);

  expect(framed(page, [first, second])).toEqual([0, 1]);
});

test('a fraction in a line does not make it a row of options', () => {
  const page = aColumn();
  const question = boxAround([
    writeLines(page, MARGIN, 40, WIDTH, 2),
    writeLine(page, MARGIN, 82, 4 * EM),
    writeLine(page, MARGIN + 6 * EM, 82, 6 * EM),
    outline(page, aBox(160, 105, 120, 80)),
    writeFlushQuestion(page, 200),
  ]);

  expect(framed(page, [question])).toEqual([0]);
});

test.each([
  ['printed', (page) => writeLine(page, MARGIN, 170, 3 * EM)],
  ['in a badge', (page) => paint(page, aBox(MARGIN, 170, 2.1 * EM, 1.4 * EM))],
])('a number far above a figure starts a question: %s', (_, writeNumber) => {
  const page = aColumn();
  const first = writeFlushQuestion(page, 40);
  const second = boxAround([
    writeNumber(page),
    outline(page, aBox(160, 220, 120, 80)),
    writeFlushQuestion(page, 330),
  ]);

  expect(framed(page, [first, second])).toEqual([0, 1]);
});

test('the hanging numerals of a list start no question', () => {
  const page = aColumn();
  const questions = [30, 190, 350].map((top) =>
    boxAround([
      writeLine(page, MARGIN, top, WIDTH),
      writeList(page, MARGIN + 1.6 * EM, top + 26, 3),
      writeLine(page, MARGIN, top + 94, WIDTH),
    ]),
  );

  expect(framed(page, questions)).toEqual([0, 1, 2]);
});

test('a piece of an upright rule is no number', () => {
  const page = aColumn();
  const questions = [40, 200].map((top) => writeFlushQuestion(page, top));
  paint(page, aBox(MARGIN - 2 * EM, 225, 2, 60));

  expect(framed(page, questions)).toEqual([0, 1]);
});

test('an option that looks like working does not divide its question', () => {
  const page = aColumn();
  const question = boxAround([
    writeLines(page, MARGIN, 40, WIDTH, 3),
    writeLine(page, MARGIN, 103, 4 * EM, { color: RED_PEN }),
    writeLines(page, MARGIN, 124, WIDTH, 3),
  ]);

  expect(framed(page, [question])).toEqual([0]);
});

test('a blot on the desk does not join two questions', () => {
  const page = aPage(520, 340);
  const questions = [40, 170].map((top) => writeFlushQuestion(page, top));
  paint(page, aBox(MARGIN + WIDTH + 3 * EM, 115, 45, 60));

  expect(framed(page, questions)).toEqual([0, 1]);
});
