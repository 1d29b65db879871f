import { screen } from '@testing-library/react-native';
import { allowLoggedErrors } from '@test/fakes/error-log';
import { anApp, renderApp } from '@test/support/app';
import { seedQuestions } from '@test/support/archive';
import { doubleTap, tap, type, wait } from '@test/support/student';
import { spendFreeWorksheets, storedWorksheets } from '@test/support/worksheets';

let app;
let questions;

const openForm = () => renderApp(app, '/worksheet/new?questions=1,2');

beforeEach(async () => {
  app = await anApp();
  questions = await seedQuestions(app, 2);
});

test('the title starts as the subject with the date', async () => {
  await openForm();

  expect(screen.getByDisplayValue('Math · 1 Mar')).toBeOnTheScreen();
});

test('a new worksheet appears in PDFs', async () => {
  await openForm();
  await type('Title', 'Mock exam 3');

  await tap('Create PDF');

  expect(screen.getByLabelText('Mock exam 3, Today, 2 questions')).toBeOnTheScreen();
});

test.each([' ', 'x'.repeat(81)])('the title "%s" is refused', async (title) => {
  await openForm();
  await type('Title', title);

  await tap('Create PDF');

  expect(await storedWorksheets(app)).toEqual([]);
});

test('two quick taps make one worksheet', async () => {
  await openForm();

  await doubleTap('Create PDF');

  expect(await storedWorksheets(app)).toHaveLength(1);
});

test('progress shows photo by photo', async () => {
  app.photoProcessor.decodeMs = 5000;
  await openForm();

  await tap('Create PDF');
  await wait(5000);

  expect(screen.getByRole('progressbar', { name: '1 / 2' })).toBeOnTheScreen();
});

test('a missing photo is named by its number', async () => {
  allowLoggedErrors('create worksheet');
  await app.files.remove(questions[1].photo.path);
  await openForm();

  await tap('Create PDF');

  expect(screen.getByRole('alert')).toHaveTextContent(/photo of question 2 is missing/);
});

test('a printer that never answers is given up on', async () => {
  allowLoggedErrors('create worksheet');
  app.printer.printToFile.mockReturnValue(new Promise(() => undefined));
  await openForm();

  await tap('Create PDF');
  await wait(120_000);

  expect(screen.getByRole('alert')).toHaveTextContent(
    /could not make the PDF.*No free PDF was used/,
  );
});

test('a used-up quota names the day it comes back', async () => {
  await spendFreeWorksheets(app, questions[0]);

  await openForm();

  expect(screen.getByRole('alert')).toHaveTextContent(/come back on 1 April/);
});

test('after buying Pro, the form goes on where it was', async () => {
  await spendFreeWorksheets(app, questions[0]);
  await openForm();
  await type('Title', 'Fourth');
  await tap('Create PDF');

  await tap(/^Buy/);
  await tap('Create PDF');

  expect(screen.getByLabelText('Fourth, Today, 2 questions')).toBeOnTheScreen();
});
