import { screen } from '@testing-library/react-native';
import { allowLoggedErrors } from '@test/fakes/error-log';
import { anApp, renderApp } from '@test/support/app';
import { seedQuestion, seedQuestions } from '@test/support/archive';
import { relaunch } from '@test/support/launch';
import { control, controlNames, doubleTap, tap, type, wait } from '@test/support/student';
import {
  printedAnswerKey,
  printedHtml,
  spendFreeWorksheets,
  storedWorksheets,
} from '@test/support/worksheets';

let app;
let questions;

const openForm = (ids = [1, 2]) => renderApp(app, `/worksheet/new?questions=${ids}`);

beforeEach(async () => {
  app = await anApp();
  questions = await seedQuestions(app, 2, { textHeight: 48, correctAnswer: 'A' });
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
  app.scanner.decodeMs = 5000;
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

test('a cancel while the printer works spends nothing', async () => {
  app.printer.printToFile.mockImplementation(
    () =>
      new Promise((resolve) =>
        setTimeout(resolve, 9000, app.files.addToCache(new Uint8Array(8000))),
      ),
  );
  await openForm();
  await tap('Create PDF');

  await tap('Cancel');
  await wait(9000);

  expect(screen.getByText('3 free PDFs left this month')).toBeOnTheScreen();
});

describe('the layouts', () => {
  const FOUR = [1, 2, 3, 4];
  beforeEach(() => seedQuestions(app, 2, { textHeight: 48 }));

  test('each show their page count beforehand', async () => {
    await openForm(FOUR);

    expect(controlNames(/pages$/)).toEqual(['Two a page, 3 pages', 'Booklet, 2 pages']);
  });

  test('print as chosen', async () => {
    await openForm(FOUR);
    await tap(/^Booklet/);

    await tap('Create PDF');

    expect(printedHtml(app).match(/<section/g)).toHaveLength(2);
  });

  test('start with the last choice, also after a restart', async () => {
    await openForm();
    await tap(/^Booklet/);
    screen.unmount();
    app = await relaunch(app);

    await openForm();

    expect(control(/^Booklet/)).toBeChecked();
  });
});

test('a question that would print too small is named', async () => {
  await seedQuestion(app, { textHeight: 10 });

  await openForm([1, 3, 2]);

  expect(screen.getByRole('alert')).toHaveTextContent(/^Question 2 would print too small/);
});

test('the measuring of older photos shows its progress', async () => {
  await seedQuestions(app, 3, { textHeight: null });
  app.scanner.decodeMs = 5000;
  await openForm([3, 4, 5]);

  await wait(5000);

  expect(screen.getByRole('progressbar', { name: '1 / 3' })).toBeOnTheScreen();
});

test('closing the form stops the measuring of older photos', async () => {
  await seedQuestions(app, 3, { textHeight: null });
  app.scanner.decodeMs = 5000;
  await openForm([3, 4, 5]);

  await tap('Close');
  await wait(15_000);

  expect(app.scanner.measureText).toHaveBeenCalledTimes(1);
});

describe('the list of questions', () => {
  async function printAfter(...taps) {
    await seedQuestion(app, { subject: 'Physics', correctAnswer: 'B' });
    await openForm([1, 3, 2]);
    for (const name of [/^3 questions/, ...taps, 'Close', 'Create PDF']) await tap(name);
    return printedAnswerKey(app);
  }

  test('can lose one', async () => {
    expect(await printAfter('Remove question 1')).toEqual(['1. B', '2. A']);
  });

  test('can be grouped by subject', async () => {
    expect(await printAfter('Group by subject')).toEqual(['1. A', '2. A', '3. B']);
  });

  test('can be shuffled', async () => {
    let rank = 1;
    const random = jest.spyOn(Math, 'random').mockImplementation(() => (rank *= 0.999));

    const key = await printAfter('Group by subject', 'Shuffle').finally(() => random.mockRestore());

    expect(key).toEqual(['1. B', '2. A', '3. A']);
  });

  test('can be reset', async () => {
    expect(await printAfter('Remove question 1', 'Reset')).toEqual(['1. A', '2. B', '3. A']);
  });
});
