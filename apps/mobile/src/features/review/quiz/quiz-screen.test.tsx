import { act, fireEvent, screen } from '@testing-library/react-native';
import { allowLoggedErrors } from '@test/fakes/error-log';
import { InjectedFault } from '@test/fakes/faults';
import { anApp, relaunch, renderApp } from '@test/support/app';
import { seedQuestion, storedAttempts, storedQuestions } from '@test/support/archive';
import { drag, layOutCanvas } from '@test/support/canvas';
import { control, settle, tap, wait } from '@test/support/student';

async function reviewOf(...questions) {
  const app = await anApp();
  for (const fields of questions) await seedQuestion(app, fields);
  await renderApp(app, '/review/quiz');
  return app;
}

async function writeAndKeepInk() {
  await layOutCanvas();
  drag([[100, 100]]);
  await tap('Options');
  await tap(/Save my ink/);
  await tap('Close');
}

test('the longest overdue question comes first', async () => {
  await reviewOf({ subject: 'Math' }, { subject: 'Physics', dueDate: '2027-02-20' });

  expect(screen.getByText('Review · Physics')).toBeOnTheScreen();
});

test('a closed question that comes due is attempted as its check', async () => {
  const app = await reviewOf({ stage: 'closed' });

  await tap('Solved');

  expect(await storedAttempts(app)).toMatchObject([{ mode: 'check' }]);
});

test('Show answer reveals the answer', async () => {
  await reviewOf({ correctAnswer: '√2' });

  await tap('Show answer');

  expect(screen.getByText('√2')).toBeOnTheScreen();
});

test('the next answer starts hidden', async () => {
  await reviewOf({}, { correctAnswer: '√2' });
  await tap('Show answer');

  await tap('Solved');

  expect(screen.queryByText('√2')).toBeNull();
});

test('closing keeps the results already given', async () => {
  await reviewOf({}, {});
  await tap('Solved');

  await tap('Close');

  expect(screen.getByLabelText('1 question due')).toBeOnTheScreen();
});

test('the second half of a double tap does not mark the next question', async () => {
  const app = await reviewOf({}, {});

  fireEvent.press(control('Solved'));
  await act(() => jest.advanceTimersByTimeAsync(75));
  await act(() => jest.advanceTimersByTimeAsync(75));
  fireEvent.press(control('Solved'));
  await settle();

  expect(await storedAttempts(app)).toHaveLength(1);
});

test('a result that cannot be saved says so', async () => {
  const app = await reviewOf({});
  app.faults.failWrite(1);

  await tap('Solved');

  expect(screen.getByRole('alert')).toHaveTextContent(/could not be saved/);
});

test('Skip moves on without a result', async () => {
  const app = await reviewOf({}, {});

  await tap('Options');
  await tap('Skip this question');
  await tap('Solved');

  expect(await storedAttempts(app)).toMatchObject([{ questionId: 2 }]);
});

test('Undo returns to the question that was just marked', async () => {
  await reviewOf({}, {});
  await tap('Not solved');

  await tap('Undo last result');

  expect(screen.getByText('1 / 2')).toBeOnTheScreen();
});

describe('ink', () => {
  test('is not saved unless asked for', async () => {
    const app = await reviewOf({});
    await layOutCanvas();
    drag([[100, 100]]);

    await tap('Solved');

    expect(await storedAttempts(app)).toMatchObject([{ ink: null }]);
  });

  test('is saved with the attempt on request', async () => {
    const app = await reviewOf({});
    await writeAndKeepInk();

    await tap('Solved');

    const [attempt] = await storedAttempts(app);
    expect(await app.files.list('ink')).toEqual([attempt.ink.path]);
  });

  test('is saved in the next review too, once that was asked for', async () => {
    const app = await reviewOf({}, {});
    await writeAndKeepInk();
    await renderApp(await relaunch(app), '/review/quiz');
    await layOutCanvas();
    drag([[100, 100]]);

    await tap('Solved');

    expect(await app.files.list('ink')).toHaveLength(1);
  });

  test.each([
    ['the next question', [{}, {}]],
    ['the summary', [{}]],
  ])('is back after the result is undone from %s', async (_, questions) => {
    await reviewOf(...questions);
    await writeAndKeepInk();
    await tap('Solved');

    await tap('Undo last result');
    await layOutCanvas();

    expect(control('Clear')).toBeEnabled();
  });

  test('that cannot be saved on the last question is reported in the summary', async () => {
    const app = await reviewOf({});
    app.screenshots.ofDrawing.mockRejectedValue(new InjectedFault());
    await writeAndKeepInk();

    await tap('Solved');

    expect(screen.getByRole('alert')).toHaveTextContent(/your ink on 1 question could not be/);
  });

  test('that cannot be captured does not block the result', async () => {
    allowLoggedErrors('capture ink');
    const app = await reviewOf({}, {});
    app.screenshots.ofDrawing.mockReturnValue(new Promise(() => undefined));
    await writeAndKeepInk();

    await tap('Solved');
    await wait(4000);

    expect(screen.getByText('Your result was saved, but your ink could not be.')).toBeOnTheScreen();
  });
});

describe('the summary', () => {
  async function finishWithOneMiss() {
    const app = await reviewOf({}, {}, { subject: 'Physics' });
    for (const result of ['Solved', 'Solved', 'Not solved']) await tap(result);
    return app;
  }

  test('counts each kind of result', async () => {
    await finishWithOneMiss();

    expect(screen.getByLabelText('Solved: 2')).toBeOnTheScreen();
    expect(screen.getByLabelText('Not solved: 1')).toBeOnTheScreen();
  });

  test('leads on to what is still due', async () => {
    await reviewOf({});
    await tap('Options');
    await tap('Skip this question');

    await tap('Keep going, 1 question is still due');

    expect(screen.getByLabelText('1 question in this review')).toBeOnTheScreen();
  });

  test('can undo the last result', async () => {
    const app = await finishWithOneMiss();

    await tap('Undo last result');

    expect((await storedQuestions(app))[2]).toMatchObject({
      stage: 'wrong',
      dueDate: '2027-03-01',
    });
  });

  test('offers the missed questions again as free study', async () => {
    await finishWithOneMiss();

    await tap('Try the missed ones again');

    expect(screen.getByText('Free study · Physics')).toBeOnTheScreen();
  });
});
