import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { allowLoggedErrors } from '@test/fakes/error-log';
import { InjectedFault } from '@test/fakes/faults';
import { anApp, relaunch, renderApp } from '@test/support/app';
import { seedAttempt, seedQuestions, storedAttempts, storedQuestions } from '@test/support/archive';
import { drag, layOutCanvas, layOutInkCopy } from '@test/support/canvas';
import { reviewOf } from '@test/support/quiz';
import { control, returnToApp, settle, tap, wait } from '@test/support/student';

async function writeAndKeepInk() {
  await layOutCanvas();
  drag([[100, 100]]);
  await tap('Options');
  await tap(/Save my ink/);
  await tap('Close');
}

async function markWithInk() {
  await tap('Solved');
  await layOutInkCopy();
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

test('time in the background does not count', async () => {
  const app = await reviewOf({});
  app.clock.set('2027-03-01 10:01:00');
  act(() => AppState.listeners.forEach((listener) => listener('background')));
  app.clock.set('2027-03-01 10:30:00');
  await returnToApp();
  app.clock.set('2027-03-01 10:30:42');

  await tap('Solved');

  expect(await storedAttempts(app)).toMatchObject([{ seconds: 102 }]);
});

describe('a question that was missed twice', () => {
  async function missItAgain() {
    const app = await anApp();
    const [question] = await seedQuestions(app, 2);
    await seedAttempt(app, question);
    await seedAttempt(app, question, { seconds: 190 });
    await renderApp(app, '/review/quiz');
    app.clock.set('2027-03-01 10:01:42');
    await tap('Not solved');
    return app;
  }

  test('shows its new time beside the last', async () => {
    await missItAgain();

    expect(screen.getByText('1:42, last time 3:10')).toBeOnTheScreen();
  });

  test('can be marked To ask at its third miss', async () => {
    const app = await missItAgain();

    await tap('To ask');

    expect(await storedQuestions(app)).toMatchObject([{ isToAsk: true }, { isToAsk: false }]);
  });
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

    await markWithInk();

    const [attempt] = await storedAttempts(app);
    expect(await app.files.list('ink')).toEqual([attempt.ink.path]);
  });

  test('is saved without the blank paper below it', async () => {
    const app = await reviewOf({});
    await writeAndKeepInk();

    await markWithInk();

    // The photo is 1,200 by 900, and the margin 36.
    expect(await storedAttempts(app)).toMatchObject([
      { ink: { page: { width: 1272, height: 972 } } },
    ]);
  });

  test('is saved in the next review too, once that was asked for', async () => {
    const app = await reviewOf({}, {});
    await writeAndKeepInk();
    await renderApp(await relaunch(app), '/review/quiz');
    await layOutCanvas();
    drag([[100, 100]]);

    await markWithInk();

    expect(await app.files.list('ink')).toHaveLength(1);
  });

  test.each([
    ['the next question', [{}, {}]],
    ['the summary', [{}]],
  ])('is back after the result is undone from %s', async (_, questions) => {
    await reviewOf(...questions);
    await writeAndKeepInk();
    await markWithInk();

    await tap('Undo last result');
    await layOutCanvas();

    expect(control('Clear')).toBeEnabled();
  });

  test('that cannot be saved on the last question is reported in the summary', async () => {
    const app = await reviewOf({});
    app.screenshots.ofDrawing.mockRejectedValue(new InjectedFault());
    await writeAndKeepInk();

    await markWithInk();

    expect(screen.getByRole('alert')).toHaveTextContent(/your ink on 1 question could not be/);
  });

  test('that cannot be captured does not block the result', async () => {
    allowLoggedErrors('capture ink');
    const app = await reviewOf({}, {});
    app.screenshots.ofDrawing.mockReturnValue(new Promise(() => undefined));
    await writeAndKeepInk();

    await markWithInk();
    await wait(4000);

    expect(screen.getByText('Your result was saved, but your ink could not be.')).toBeOnTheScreen();
  });

  test('is shared with the question on request', async () => {
    const app = await reviewOf({});
    await layOutCanvas();
    drag([[100, 400]]);

    await tap('Options');
    await tap('Share with my ink');
    await layOutInkCopy();

    // The dot lies 1,386 photo pixels down, and the picture ends a margin below it.
    const [{ ink }] = app.scanner.flattenToFile.mock.lastCall;
    expect(ink.page.y + ink.page.height).toBeCloseTo(1422, 0);
  });
});
