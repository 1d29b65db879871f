import { screen } from '@testing-library/react-native';
import { anApp, renderApp } from '@test/support/app';
import { seedQuestion } from '@test/support/archive';
import { controlNames, tap, type } from '@test/support/student';

const rows = () => controlNames(/questions?$/);

async function addSubject(name) {
  await tap('Add subject');
  await type('Name', name);
  await tap('Save');
}

beforeEach(async () => {
  const app = await anApp();
  await seedQuestion(app, { subject: 'Fizik' });
  await renderApp(app, '/subjects');
});

test('a new subject takes its place by name', async () => {
  await addSubject('Biyoloji');

  expect(rows()).toEqual(['Biyoloji, 0 questions', 'Fizik, 1 question']);
});

test.each([
  ['  ', 'Type a name.'],
  ['FIZIK', 'This name is already in the list.'],
  ['x'.repeat(41), 'Use at most 40 characters.'],
])('the name "%s" is a field error', async (name, error) => {
  await addSubject(name);

  expect(screen.getByRole('alert')).toHaveTextContent(error);
});

test('a subject can be renamed to another spelling of itself', async () => {
  await tap(/^Fizik/);
  await type('Name', 'FİZİK');

  await tap('Save');

  expect(rows()).toEqual(['FİZİK, 1 question']);
});

test('an empty subject can be deleted', async () => {
  await addSubject('Biyoloji');

  await tap(/^Biyoloji/);
  await tap('Delete');

  expect(rows()).toEqual(['Fizik, 1 question']);
});

test('a subject in use is deleted by moving its questions', async () => {
  await addSubject('Fen');
  await tap(/^Fizik/);
  await tap('Delete');

  await tap('Fen');
  await tap('Move and delete');

  expect(rows()).toEqual(['Fen, 1 question']);
});

test('the only subject cannot be deleted while it has questions', async () => {
  await tap(/^Fizik/);

  await tap('Delete');

  expect(screen.getByText(/Fizik still has questions/)).toBeOnTheScreen();
});
