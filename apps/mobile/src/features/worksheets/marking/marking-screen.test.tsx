import { screen } from '@testing-library/react-native';
import { deleteQuestions } from '@/application/questions/save-questions';
import { anApp, renderApp } from '@test/support/app';
import { seedQuestion, storedQuestions } from '@test/support/archive';
import { controls, tap } from '@test/support/student';
import { makeWorksheet } from '@test/support/worksheets';

let app;

const openMarking = () => renderApp(app, '/worksheet/1/mark');

beforeEach(async () => {
  app = await anApp();
  const due = await seedQuestion(app, { dueDate: '2027-03-01' });
  const notDue = await seedQuestion(app, { dueDate: '2027-03-05' });
  await makeWorksheet(app, [due, notDue]);
});

test('each row says beforehand what it counts as', async () => {
  await openMarking();

  expect(screen.getAllByText(/^Counts as/).map(({ props }) => props.children)).toEqual([
    'Counts as a review',
    'Counts as practice',
  ]);
});

test('saving moves only the question that was due', async () => {
  await openMarking();
  await tap('Solved', 0);
  await tap('Solved', 1);

  await tap('Save 2 results');

  expect(await storedQuestions(app)).toMatchObject([{ stage: 'closed' }, { stage: 'wrong' }]);
});

test('a saved mark cannot be given again', async () => {
  await openMarking();
  await tap('Not solved', 0);
  await tap('Save 1 result');
  screen.unmount();

  await openMarking();

  expect(screen.getByText('Recorded: Not solved')).toBeOnTheScreen();
  expect(controls('Solved')).toHaveLength(1);
});

test('a question deleted since is shown as such', async () => {
  await deleteQuestions(app, [1]);

  await openMarking();

  expect(screen.getByText('This question has been deleted.')).toBeOnTheScreen();
});
