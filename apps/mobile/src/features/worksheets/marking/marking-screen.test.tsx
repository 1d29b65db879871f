import { screen } from '@testing-library/react-native';
import { deleteQuestions } from '@/application/questions/save-questions';
import { markEntry } from '@/application/worksheets/marks';
import { anApp, renderApp } from '@test/support/app';
import { seedAttempt, seedQuestion, storedAttempts } from '@test/support/archive';
import { control, front, tap } from '@test/support/student';
import { makeWorksheet } from '@test/support/worksheets';

let app;

const openMarking = () => renderApp(app, '/worksheet/1/mark');

beforeEach(async () => {
  app = await anApp();
  const due = await seedQuestion(app, { correctAnswer: 'C', note: 'Mind the sign' });
  const notDue = await seedQuestion(app, { dueDate: '2027-03-05', hasSolution: true });
  await makeWorksheet(app, [due, notDue]);
});

test('All solved marks every question', async () => {
  await openMarking();

  await tap('All solved');

  expect(screen.getByText('2 of 2 marked')).toBeOnTheScreen();
});

test('a tap on a filled bubble takes the mark back', async () => {
  await openMarking();
  await tap('Question 1: Not solved');

  await tap('Question 1: Not solved');

  expect(await storedAttempts(app)).toEqual([]);
});

test('all the marks can be taken back at once', async () => {
  await openMarking();
  await tap('All solved');

  await tap('Take back the marks');
  await tap('Take back');

  expect(screen.getByText('0 of 2 marked')).toBeOnTheScreen();
});

test('the bubbles of a final mark are disabled', async () => {
  await markEntry(app, 1, 1, 'unsolved');
  await seedAttempt(app, { id: 1 });

  await openMarking();

  expect(control('Question 1: Solved')).toBeDisabled();
});

test('a row opens its question with the note', async () => {
  await openMarking();

  await tap('Question 1, C');

  expect(front().getByText('Mind the sign')).toBeOnTheScreen();
});

test('a question with only a solution photo leads to that photo', async () => {
  await openMarking();

  await tap('Question 2, See the solution');

  expect(control('Solution photo')).toBeOnTheScreen();
});

test('an opened question says what its mark will count as', async () => {
  await openMarking();

  await tap(/^Question 2,/);

  expect(front().getByText('Counts as free study')).toBeOnTheScreen();
});

test('a question deleted since is shown as such', async () => {
  await deleteQuestions(app, [1]);

  await openMarking();

  expect(screen.getByText('Question deleted')).toBeOnTheScreen();
});

test('the viewer shows the new progress on the way back from marking', async () => {
  await renderApp(app, '/worksheet/1');
  await tap(/^Mark results/);
  await tap('Question 1: Solved');

  await tap('Back');

  expect(control('Mark results, Practice, 1 of 2 marked')).toBeOnTheScreen();
});
