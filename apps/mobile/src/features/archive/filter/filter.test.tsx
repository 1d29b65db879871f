import { act } from '@testing-library/react-native';
import { relabelQuestions } from '@/application/questions/relabel-questions';
import { renderApp } from '@test/support/app';
import { seedAttempt, seedQuestion, storedAttempts } from '@test/support/archive';
import { ANY_TILE } from '@test/support/journeys';
import { anApp } from '@test/support/launch';
import { control, controlNames, controls, settle, tap } from '@test/support/student';

let app;

beforeEach(async () => {
  app = await anApp();
  await seedQuestion(app, { topic: 'Limit', source: 'Mock 1' });
  await seedAttempt(app, await seedQuestion(app, { topic: 'Sets', dueDate: '2027-03-04' }));
  await seedQuestion(app, { subject: 'Physics', isToAsk: true });
  await renderApp(app, '/archive');
  await tap('Filter');
});

test.each([
  [
    ['Limit', 'Sets'],
    ['Math · Sets, Wrong', 'Math · Limit · Mock 1, Wrong'],
  ],
  [['No topic'], ['Physics, Wrong']],
  [['Mock 1'], ['Math · Limit · Mock 1, Wrong']],
  [['Missed last time'], ['Math · Sets, Wrong']],
  [['To ask'], ['Physics, Wrong']],
])('%j leaves %j', async (chips, tiles) => {
  for (const name of [...chips, 'Show']) await tap(name);

  expect(controlNames(ANY_TILE)).toEqual(tiles);
});

test.each([
  ['Limit', 'review'],
  ['Sets', 'free'],
])('solving the filter %s logs a %s attempt', async (topic, mode) => {
  for (const name of [topic, 'Show', 'Solve 1', 'Solved']) await tap(name);

  expect((await storedAttempts(app)).at(-1)).toMatchObject({ result: 'solved', mode });
});

test('a filter that matches nothing cannot be solved', async () => {
  await tap('Limit');
  await tap('To ask');

  expect(control('No match')).toBeDisabled();
});

test.each(['Limit', 'Clear'])('the chip %s ends a filter from outside the sheet', async (chip) => {
  await tap('Limit');
  await tap('Show');

  await tap(chip);

  expect(controls(ANY_TILE)).toHaveLength(3);
});

test('a filter on a topic ends when the topic is renamed', async () => {
  await tap('Limit');
  await tap('Show');

  await act(() => relabelQuestions(app, [1], { topic: 'Limits' }));
  await settle();

  expect(controls(ANY_TILE)).toHaveLength(3);
});

test('a folded topic that is on shows when the sheet opens again', async () => {
  await act(async () => {
    for (const topic of 'abcdef') await seedQuestion(app, { topic });
  });
  await settle();

  for (const name of ['3 more', 'Limit', 'Show', 'Filter']) await tap(name);

  expect(control('Limit')).toBeChecked();
});
