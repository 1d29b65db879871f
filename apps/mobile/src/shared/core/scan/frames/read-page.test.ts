import { framed, read } from '@test/support/frames';
import {
  aBox,
  aPage,
  circle,
  EM,
  outline,
  paint,
  PENCIL,
  RED_PEN,
  writeLine,
  writeLines,
  writeOptions,
  writeQuestion,
} from '@test/support/pages';
import { boxAround } from '../print/box';

const MARGIN = 80;
const WIDTH = 20 * EM;

const aColumn = () => aPage(460, 520);
const rolesOf = (page) => read(page).frames.map(({ role }) => role);

test('frames run down the left column before the right', () => {
  const page = aPage(820, 360);
  const questions = [MARGIN, 460].flatMap((left) =>
    [40, 200].map((top) => writeQuestion(page, left, top)),
  );

  expect(framed(page, questions)).toEqual([0, 1, 2, 3]);
});

test.each([
  ['large pencil', { em: 1.7 * EM, color: PENCIL }],
  ['small red pen', { color: RED_PEN }],
])('a frame ends above working in %s', (_, hand) => {
  const page = aColumn();
  const question = writeQuestion(page, MARGIN, 40);
  writeLine(page, MARGIN, question.bottom + EM, 7 * EM, hand);

  expect(framed(page, [question])).toEqual([0]);
});

test('a question may open with a figure', () => {
  const page = aColumn();
  const question = boxAround([
    writeLine(page, MARGIN - 2.2 * EM, 40, EM),
    outline(page, aBox(160, 40, 120, 120)),
    writeLines(page, MARGIN, 180, WIDTH, 3),
  ]);

  expect(framed(page, [question])).toEqual([0]);
});

test('options may spread far beyond a short text', () => {
  const page = aPage(720, 200);
  const question = boxAround([
    writeLine(page, MARGIN - 2.2 * EM, 40, EM),
    writeLines(page, MARGIN, 40, 12 * EM, 2),
    writeOptions(page, MARGIN, 90, 40 * EM),
  ]);

  expect(framed(page, [question])).toEqual([0]);
});

test('a circled number still starts a question', () => {
  const page = aColumn();
  const questions = [40, 200].map((top) => writeQuestion(page, MARGIN, top));
  circle(page, MARGIN - 1.6 * EM, 205, 1.3 * EM, RED_PEN);

  expect(framed(page, questions, 2 * EM)).toEqual([0, 1]);
});

test('a circled option starts none', () => {
  const page = aColumn();
  const questions = [40, 200].map((top) => writeQuestion(page, MARGIN, top));
  circle(page, MARGIN + 0.4 * EM, questions[0].bottom - 0.4 * EM, 1.1 * EM, RED_PEN);

  expect(framed(page, questions, 2 * EM)).toEqual([0, 1]);
});

test('the page’s heading is in no frame', () => {
  const page = aColumn();
  writeLine(page, MARGIN - 2.2 * EM, 20, 12 * EM);
  paint(page, aBox(MARGIN - 2.2 * EM, 45, 400, 2));
  const question = writeQuestion(page, MARGIN, 80);

  expect(framed(page, [question])).toEqual([0]);
});

test('the page’s footer is in no frame', () => {
  const page = aColumn();
  const question = writeQuestion(page, MARGIN, 40);
  writeLine(page, MARGIN - 2.2 * EM, question.bottom + 2 * EM, 10 * EM);

  expect(framed(page, [question])).toEqual([0]);
});

test('a strip of the facing page is in no frame', () => {
  const page = aPage(660, 200);
  const question = writeQuestion(page, MARGIN, 40);
  writeQuestion(page, 520, 40, 9 * EM);

  expect(framed(page, [question])).toEqual([0]);
});

test.each([
  ['the text', MARGIN],
  ['the numbers', MARGIN - 2.2 * EM],
])('a passage that is flush with %s has its own frame', (_, left) => {
  const page = aColumn();
  const blocks = [
    writeLines(page, left, 30, WIDTH, 9),
    writeQuestion(page, MARGIN, 240),
    writeQuestion(page, MARGIN, 380),
  ];

  expect(framed(page, blocks)).toEqual([0, 1, 2]);
});

test('a passage between two questions is not part of the first', () => {
  const page = aColumn();
  writeQuestion(page, MARGIN, 30);
  writeLines(page, MARGIN, 170, WIDTH, 6);
  writeQuestion(page, MARGIN, 330);

  expect(rolesOf(page)).toEqual(['question', 'passage', 'question']);
});

test('options above a column’s first number are a continuation', () => {
  const page = aColumn();
  writeLine(page, MARGIN, 30, WIDTH);
  writeOptions(page, MARGIN, 58, WIDTH);
  writeQuestion(page, MARGIN, 120);

  expect(rolesOf(page)).toEqual(['continuation', 'question']);
});

test('a question of full width may stand above two columns', () => {
  const page = aPage(820, 500);
  const questions = [
    writeQuestion(page, MARGIN, 40, 45 * EM),
    ...[MARGIN, 460].flatMap((left) => [200, 360].map((top) => writeQuestion(page, left, top))),
  ];

  expect(framed(page, questions)).toEqual([0, 1, 2, 3, 4]);
});

test('the last two options may be centred under the others', () => {
  const page = aColumn();
  const start = writeQuestion(page, MARGIN, 40);
  const options = [5, 11].map((indent) =>
    writeLine(page, MARGIN + indent * EM, start.bottom + 1.4 * EM, 4 * EM),
  );

  expect(framed(page, [boxAround([start, ...options])])).toEqual([0]);
});

test('a last line of one short word is in the frame', () => {
  const page = aColumn();
  const start = writeQuestion(page, MARGIN, 40);
  const word = writeLine(page, MARGIN + 2 * EM, start.bottom + 0.6 * EM, EM);

  expect(framed(page, [boxAround([start, word])])).toEqual([0]);
});

test('an option with tall brackets is not taken for working', () => {
  const page = aColumn();
  const start = writeQuestion(page, MARGIN, 40);
  const formula = [0, 1, 2].flatMap((index) => [
    writeLine(page, MARGIN + index * 28, 140, EM),
    ...[17, 22].map((x) => paint(page, aBox(MARGIN + index * 28 + x, 135, 3, 20))),
  ]);

  expect(framed(page, [boxAround([start, ...formula])])).toEqual([0]);
});

test('a frame ends above pencil so faint that it falls into small pieces', () => {
  const page = aColumn();
  const question = writeQuestion(page, MARGIN, 40);
  for (const indent of [2, 4, 6, 8, 10])
    writeLine(page, MARGIN + indent * EM, question.bottom + 2 * EM, 0.5 * EM, { color: PENCIL });

  expect(framed(page, [question])).toEqual([0]);
});

test('a strip of answers across the foot of the page is in no frame', () => {
  const page = aPage(820, 260);
  const questions = [MARGIN, 460].map((left) => writeQuestion(page, left, 40));
  outline(page, aBox(200, 180, 440, 26));
  writeOptions(page, 220, 188, 400);

  expect(framed(page, questions)).toEqual([0, 1]);
});

test('a blank page has no frames', () => {
  expect(read(aColumn()).frames).toEqual([]);
});

test.each([
  ['closeUp', 35],
  ['page', 80],
])('a picture is a %s if it is %i times as tall as its print', (kind, heightEm) => {
  const page = aPage(460, heightEm * EM);
  writeQuestion(page, MARGIN, 40);

  expect(read(page).kind).toBe(kind);
});
