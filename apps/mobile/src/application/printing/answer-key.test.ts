import { layOutAnswerKey } from './answer-key';

function entriesPerColumn(answers) {
  return layOutAnswerKey(answers).map((page) => page.map((column) => column.length));
}

test('60 short answers share one page evenly', () => {
  expect(entriesPerColumn(Array(60).fill('C'))).toEqual([[30, 30]]);
});

test('a single answer needs no second column', () => {
  expect(entriesPerColumn(['C'])).toEqual([[1]]);
});

test('long answers go on to further pages', () => {
  expect(entriesPerColumn(Array(12).fill('a'.repeat(200)))).toEqual([[5, 5], [2]]);
});
