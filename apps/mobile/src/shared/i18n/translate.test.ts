import * as areas from './strings';
import { translators } from './translate';

function placeholdersOf(phrase) {
  const text = typeof phrase === 'string' ? phrase : phrase.other;
  return [...new Set(text.match(/%\{\w+\}/g))].sort();
}

test.each(Object.entries(areas))(
  'both languages of %s use the same placeholders',
  (_, { en, tr }) => {
    const placeholders = (phrases) =>
      Object.keys(en).map((key) => [key, placeholdersOf(phrases[key])]);

    expect(placeholders(tr)).toEqual(placeholders(en));
  },
);

test('English has a singular', () => {
  expect(translators.en('common.questions', { count: 1 })).toBe('1 question');
});

test('a value that looks like a placeholder stays as it is', () => {
  expect(translators.en('common.closedOf', { completed: '%{total}', total: 4 })).toBe(
    '%{total} of 4 questions closed',
  );
});
