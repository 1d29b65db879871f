import { nameOptions, topicOptions } from './filter-options';

const TOPICS = [
  { subjectId: 1, name: 'Isı' },
  { subjectId: 2, name: 'ISI' },
  { subjectId: 2, name: null },
  { subjectId: 2, name: 'Çözelti' },
  { subjectId: 3, name: null },
];

const labelsOf = (options) => options.map(({ label }) => label);

test.each([
  [null, ['Çözelti', 'Isı', 'No topic']],
  [1, ['Isı']],
  [3, []],
])('the subject %s offers the topics %j', (subjectId, labels) => {
  expect(labelsOf(topicOptions(TOPICS, subjectId, 'en'))).toEqual(labels);
});

test('numbers in names sort by their value', () => {
  expect(labelsOf(nameOptions(['Deneme 10', 'Deneme 9'], 'tr'))).toEqual(['Deneme 9', 'Deneme 10']);
});

test('all but the latest six names are folded', () => {
  const options = nameOptions([...'hgfedcba'], 'en');

  expect(labelsOf(options.filter(({ isFolded }) => isFolded))).toEqual(['a', 'b']);
});
