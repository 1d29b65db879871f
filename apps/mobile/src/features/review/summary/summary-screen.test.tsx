import { screen } from '@testing-library/react-native';
import { storedQuestions } from '@test/support/archive';
import { covers } from '@test/support/canvas';
import { quizOf, reviewOf } from '@test/support/quiz';
import { control, tap } from '@test/support/student';

describe('after a review with one miss, the summary', () => {
  let app;

  beforeEach(async () => {
    const cover = { x: 0, y: 0.8, width: 0.2, height: 0.1 };
    app = await reviewOf({}, {}, { subject: 'Physics', covers: [cover] });
    for (const result of ['Solved', 'Solved', 'Not solved']) await tap(result);
  });

  test('counts each kind of result', () => {
    expect(screen.getByLabelText('Solved: 2')).toBeOnTheScreen();
    expect(screen.getByLabelText('Not solved: 1')).toBeOnTheScreen();
  });

  test('keeps the missed question covered', () => {
    expect(covers()).toHaveLength(1);
  });

  test('opens the missed question', async () => {
    await tap('Question 3');

    expect(control('Solve now')).toBeOnTheScreen();
  });

  test('can undo the last result', async () => {
    await tap('Undo last result');

    expect((await storedQuestions(app))[2]).toMatchObject({
      stage: 'wrong',
      dueDate: '2027-03-01',
    });
  });

  test('offers the missed questions again as free study', async () => {
    await tap('Try the missed ones again');

    expect(screen.getByText('Free study · Physics')).toBeOnTheScreen();
  });
});

test('skipping everything finishes no review', async () => {
  await reviewOf({});

  await tap('Skip this question');

  expect(screen.getByText('Left for later')).toBeOnTheScreen();
});

test('Keep going remembers the portion', async () => {
  await quizOf('/review/quiz?limit=1', {}, {}, {});
  await tap('Solved');

  await tap('Keep going, 2 questions are still due');

  expect(screen.getByLabelText('1 question in this review')).toBeOnTheScreen();
});

test('Keep going drops a subject that is finished', async () => {
  await quizOf('/review/quiz?subject=1', {}, { subject: 'Physics' });
  await tap('Solved');

  await tap('Keep going, 1 question is still due');

  expect(screen.getByLabelText('1 question in this review')).toBeOnTheScreen();
});

test('Keep going is not offered over another quiz’s summary', async () => {
  await quizOf('/review/quiz?kind=free&questions=1', {}, {});
  for (const name of ['Not solved', 'Question 1', 'Solve now']) await tap(name);

  await tap('Solved');

  expect(screen.queryByText('Keep going')).toBeNull();
});

test('a set’s summary tells its reviews from its free study', async () => {
  await quizOf('/review/quiz?kind=set&questions=1,2', {}, { dueDate: '2027-03-05' });

  await tap('Not solved');
  await tap('Not solved');

  expect(screen.getByText('1 review')).toBeOnTheScreen();
  expect(screen.getByText(/1 question was not due/)).toBeOnTheScreen();
});

describe('a mock exam', () => {
  let app;

  beforeEach(async () => {
    app = await quizOf('/review/quiz?kind=exam&questions=1,2', {}, {});
  });

  async function solveOneAndSkipOne() {
    app.clock.set('2027-03-01 10:02:00');
    await tap('Solved');
    app.clock.set('2027-03-01 10:03:00');
    await tap('Skip this question');
  }

  test('has its own name', () => {
    expect(screen.getByText('Mock exam · Math')).toBeOnTheScreen();
  });

  test('is scored out of all its questions', async () => {
    await solveOneAndSkipOne();

    expect(screen.getByText('1 / 2')).toBeOnTheScreen();
  });

  test('counts the time on skipped questions too', async () => {
    await solveOneAndSkipOne();

    expect(screen.getByText('3:00 in all · 1:30 a question')).toBeOnTheScreen();
  });
});
