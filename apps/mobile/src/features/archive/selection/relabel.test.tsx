import { InjectedFault } from '@test/fakes/faults';
import { renderApp } from '@test/support/app';
import { seedQuestion, storedQuestions } from '@test/support/archive';
import { REASONS } from '@test/support/builders';
import { anApp } from '@test/support/launch';
import { control, controls, front, tap, type } from '@test/support/student';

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

async function saveTyped(row, field, text) {
  await tap(row);
  await type(field, text);
  await tap('Save');
}

test('a selection takes an offered topic', async () => {
  await tap('Set topic');
  await tap('Limit');

  expect(await stored('topic')).toEqual(['Limit', 'Limit', 'Optics']);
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
  await saveTyped('Set source', 'Source', '  Mock   12 ');

  expect(await stored('source')).toEqual(['Mock 12', 'Mock 12', null]);
});

test.each(['  ', 'x'.repeat(41)])('the subject [%s] cannot be saved', async (text) => {
  await tap('Move to another subject');
  await type('Subject', text);

  expect(control('Save')).toBeDisabled();
});

test.each([
  ['Geometry', [3, 3, 2]],
  ['physics', [2, 2, 2]],
])('moving to the typed subject %s gives the subjects %j', async (subject, subjectIds) => {
  await saveTyped('Move to another subject', 'Subject', subject);

  expect(await stored('subjectId')).toEqual(subjectIds);
});

test('replacing topics says how many would be lost', async () => {
  await saveTyped('Set topic', 'Topic', 'Sets');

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
  await saveTyped('Set source', 'Source', 'Mock 12');

  for (const name of ['Options', 'Set source', 'Save']) await tap(name);

  expect(await stored('source')).toEqual(['Mock 12', 'Mock 12', null]);
});

test('a new label ends the selection', async () => {
  await saveTyped('Set source', 'Source', 'Mock 12');

  expect(controls('Select')).toHaveLength(1);
});
