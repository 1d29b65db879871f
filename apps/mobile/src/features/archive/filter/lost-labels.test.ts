import { EVERY_QUESTION } from '@/shared/core/question-filter';
import { withoutLostLabels } from './lost-labels';

const ARCHIVE = {
  subjects: [
    { id: 1, name: 'Math' },
    { id: 2, name: 'Physics' },
  ],
  reasons: [{ id: 1, name: 'Careless' }],
  topics: [
    { subjectId: 1, name: 'Limit' },
    { subjectId: 1, name: null },
    { subjectId: 2, name: 'Optics' },
  ],
  sources: ['Mock 1'],
};

test.each([
  ['a deleted subject', { subjectId: 3, topics: ['limit'] }, { subjectId: null }],
  ['a deleted reason', { reasonIds: [1, 6, null] }, { reasonIds: [1, null] }],
  ['an emptied source', { sources: ['mock 1', 'mock 2'] }, { sources: ['mock 1'] }],
  ['a renamed topic', { topics: ['limit', 'light', null] }, { topics: ['limit', null] }],
  [
    'another subject’s topic',
    { subjectId: 2, topics: ['limit', 'optics'] },
    { topics: ['optics'] },
  ],
  ['"No topic" once each question has one', { subjectId: 2, topics: [null] }, { topics: [] }],
])('a filter loses only %s', (_, fields, change) => {
  const filter = { ...EVERY_QUESTION, isToAsk: true, ...fields };

  expect(withoutLostLabels(filter, ARCHIVE)).toEqual({ ...filter, ...change });
});

test('a filter that loses nothing keeps its identity', () => {
  const filter = { ...EVERY_QUESTION, subjectId: 1, topics: ['limit'] };

  expect(withoutLostLabels(filter, ARCHIVE)).toBe(filter);
});
