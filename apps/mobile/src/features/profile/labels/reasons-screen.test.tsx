import { screen } from '@testing-library/react-native';
import { insertReason } from '@/infrastructure/database/tables/error-reasons';
import { anApp, renderApp } from '@test/support/app';
import { seedQuestion, storedQuestions } from '@test/support/archive';
import { controls, tap, type } from '@test/support/student';

let app;

beforeEach(async () => {
  app = await anApp();
  const errorReasonId = await app.database.write((sql) => insertReason(sql, 'Sign error'));
  await seedQuestion(app, { errorReasonId });
  await renderApp(app, '/reasons');
});

test('a built-in reason cannot be opened', () => {
  expect(screen.getByText('Careless')).toBeOnTheScreen();
  expect(controls(/^Careless/)).toEqual([]);
});

test('a built-in name in the other language is taken too', async () => {
  await tap('Add reason');
  await type('Name', 'dikkatsizlik');

  await tap('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('This name is already in the list.');
});

test('a reason of the student’s own can be renamed', async () => {
  await tap(/^Sign error/);
  await type('Name', 'Lost a minus');

  await tap('Save');

  expect(screen.getByLabelText('Lost a minus, 1 question')).toBeOnTheScreen();
});

test('deleting a reason keeps its questions', async () => {
  await tap(/^Sign error/);
  await tap('Delete');

  await tap('Delete reason');

  expect(await storedQuestions(app)).toMatchObject([{ errorReasonId: null }]);
});
