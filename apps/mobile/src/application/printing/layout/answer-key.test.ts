import { layOutAnswerKey } from './answer-key';

function entriesPerColumn(answers) {
  return layOutAnswerKey(answers).map(({ columns }) => columns.map((column) => column.length));
}

test('letters are set in columns of ten', () => {
  expect(entriesPerColumn(Array(25).fill('C'))).toEqual([[10, 10, 5]]);
});

test('60 answers of one line share one page evenly', () => {
  expect(entriesPerColumn(Array(60).fill('x = 12'))).toEqual([[30, 30]]);
});

test('a single answer needs no second column', () => {
  expect(entriesPerColumn(['C'])).toEqual([[1]]);
});

test('long answers go on to further pages', () => {
  expect(entriesPerColumn(Array(12).fill('a'.repeat(200)))).toEqual([[5, 5], [2]]);
});
