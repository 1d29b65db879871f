import { InjectedFault } from '@test/fakes/faults';
import { renderApp } from '@test/support/app';
import { seedQuestion, storedQuestions } from '@test/support/archive';
import { REASONS } from '@test/support/builders';
import { anApp } from '@test/support/launch';
import { controls, front, tap, type } from '@test/support/student';

let app;

beforeEach(async () => {
  app = await anApp();
  await seedQuestion(app, { topic: 'Limit' });
  await seedQuestion(app);
  await seedQuestion(app, { subject: 'Physics', topic: 'Optics' });
  await renderApp(app, '/archive');
  for (const name of ['Math', 'Select all', 'Options']) await tap(name);
});

async function stored(field) {
  return (await storedQuestions(app)).map((question) => question[field]);
}

async function saveTyped(row, text) {
  await tap(row);
  await type(/^(Find or add|Exam or book)/, text);
  await tap(/^Use/);
}

test('a selection takes an offered topic', async () => {
  await tap('Set topic');
  await tap('Limit');

  expect(await stored('topic')).toEqual(['Limit', 'Limit', 'Optics']);
});

test('the curriculum’s topics are offered', async () => {
  await tap('Set topic');

  expect(controls('Divisibility')).toHaveLength(1);
});

test('the topics of other subjects are not offered', async () => {
  await tap('Set topic');

  expect(controls('Optics')).toEqual([]);
});

test('a selection takes a reason', async () => {
  await tap('Set error reason');
  await tap('Misread');

  expect(await stored('errorReasonId')).toEqual([REASONS.misread, REASONS.misread, null]);
});

test('a typed source is stored without stray spaces', async () => {
  await saveTyped('Set source', '  Mock   12 ');

  expect(await stored('source')).toEqual(['Mock 12', 'Mock 12', null]);
});

test.each(['  ', 'x'.repeat(41)])('the subject [%s] cannot be saved', async (text) => {
  await tap('Move to another subject');
  await type('Find or add a subject', text);

  expect(controls(/^Use/)).toEqual([]);
});

test.each([
  ['Geometry', [3, 3, 2]],
  ['Physics', [2, 2, 2]],
])('moving to the offered subject %s gives the subjects %j', async (subject, subjectIds) => {
  for (const name of ['Move to another subject', subject]) await tap(name);

  expect(await stored('subjectId')).toEqual(subjectIds);
});

test('replacing topics says how many would be lost', async () => {
  await saveTyped('Set topic', 'Clocks');

  expect(front().getByText('1 question will lose its current topic')).toBeOnTheScreen();
});

test.each([
  ['Cancel', ['Limit', null, 'Optics']],
  ['Continue', [null, null, 'Optics']],
])('%s after Remove topic leaves %j', async (answer, topics) => {
  for (const name of ['Set topic', 'Remove topic', answer]) await tap(name);

  expect(await stored('topic')).toEqual(topics);
});

test('a failed save keeps what was typed', async () => {
  jest.spyOn(app.database, 'write').mockRejectedValueOnce(new InjectedFault());
  await saveTyped('Set source', 'Mock 12');

  for (const name of ['Options', 'Set source', 'Use “Mock 12”']) await tap(name);

  expect(await stored('source')).toEqual(['Mock 12', 'Mock 12', null]);
});

test('a new label ends the selection', async () => {
  await saveTyped('Set source', 'Mock 12');

  expect(controls('Select')).toHaveLength(1);
});
