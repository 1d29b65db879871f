import { isTooLong, TEXT_LIMITS } from '@/shared/core/text';
import { asChoices, narrowed, subjectChoices, topicChoices } from './choices';

const namesOf = (choices) => choices.map(({ name }) => name);

test('using a subject does not move it', () => {
  const before = subjectChoices([], 'en');

  const after = subjectChoices([{ id: 1, name: 'History' }], 'en');

  expect(namesOf(after.shown)).toEqual(namesOf(before.shown));
});

test('further subjects follow the main ones in the order of their first use', () => {
  const { shown } = subjectChoices(
    [
      { id: 2, name: 'Anatomy' },
      { id: 1, name: 'Philosophy' },
    ],
    'en',
  );

  expect(namesOf(shown).slice(-3)).toEqual(['Geography', 'Philosophy', 'Anatomy']);
});

test('a subject that was saved in the other language is not offered twice', () => {
  const { shown } = subjectChoices([{ id: 1, name: 'FİZİK' }], 'en');

  expect(namesOf(shown)).not.toContain('Physics');
});

test.each(['tr', 'en'])('every offered subject has topics that can be saved, in %s', (language) => {
  const { shown, more } = subjectChoices([], language);

  const topics = [...shown, ...more].map(({ name }) => topicChoices(name, [], language));

  expect(topics.filter((list) => new Set(list).size >= 10)).toHaveLength(13);
  expect(topics.flat().filter((topic) => isTooLong(topic, TEXT_LIMITS.topic))).toEqual([]);
});

test('the student’s own topics come first', () => {
  expect(topicChoices('Math', ['Clocks', 'Ages'], 'en').slice(0, 3)).toEqual([
    'Ages',
    'Clocks',
    'Number basics',
  ]);
});

test('using a topic of the curriculum does not move it', () => {
  expect(topicChoices('Math', ['Limits'], 'en')).toEqual(topicChoices('Math', [], 'en'));
});

test('typing narrows by the starts of words, without accents', () => {
  const choices = asChoices(['Üslü Sayılar', 'Köklü Sayılar', 'Sinüs']);

  expect(namesOf(narrowed(choices, 'us say'))).toEqual(['Üslü Sayılar']);
});
