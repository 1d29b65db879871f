import { palettes } from '@ramak/tokens';
import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { anApp, renderApp } from '@test/support/app';
import { seedAttempt, seedQuestion, storedAttempts, storedQuestions } from '@test/support/archive';
import { drag, layOutCanvas, strokes } from '@test/support/canvas';
import { relaunch } from '@test/support/launch';
import { reviewOf } from '@test/support/quiz';
import { control, controls, returnToApp, tap, type } from '@test/support/student';

function solidMarks() {
  return ['Solved', 'Not solved'].filter(
    (name) =>
      StyleSheet.flatten(control(name).props.style).backgroundColor === palettes.light.accent,
  );
}

test('an answer that is no letter has no options', async () => {
  await reviewOf({ correctAnswer: '√2' });

  expect(controls(/^Option [A-E]/)).toEqual([]);
});

test('the marks look alike until the answer is seen', async () => {
  await reviewOf({ correctAnswer: 'D' });

  expect(solidMarks()).toEqual([]);
});

describe.each([
  ['Option D', 'D is right', 'Solved'],
  ['Option B', 'B is wrong', 'Not solved'],
])('%s, when the answer is "d)",', (option, verdict, mark) => {
  beforeEach(async () => {
    await reviewOf({ correctAnswer: 'd)' });
    await tap(option);
  });

  test(`says "${verdict}"`, () => {
    expect(screen.getByText(verdict)).toBeOnTheScreen();
  });

  test(`makes ${mark} the main button`, () => {
    expect(solidMarks()).toEqual([mark]);
  });
});

test('a lucky guess can be Not solved', async () => {
  const app = await reviewOf({ correctAnswer: 'D' });
  await tap('Option D');

  await tap('Not solved');

  expect(await storedAttempts(app)).toMatchObject([{ letter: 'D', result: 'unsolved' }]);
});

test('no option can be chosen once the answer was seen', async () => {
  await reviewOf({ correctAnswer: 'D' });

  await tap('Show answer');
  await tap('Hide answer');

  expect(controls('Option D')).toEqual([]);
});

test.each(['√2', 'Mind the sign', 'Earlier you chose B'])(
  '"%s" waits for Show answer',
  async (text) => {
    const app = await anApp();
    const question = await seedQuestion(app, { correctAnswer: '√2', note: 'Mind the sign' });
    await seedAttempt(app, question, { letter: 'B' });
    await renderApp(app, '/review/quiz');
    expect(screen.queryByText(text)).toBeNull();

    await tap('Show answer');

    expect(screen.getByText(text)).toBeOnTheScreen();
  },
);

test('the next answer starts hidden', async () => {
  await reviewOf({}, { correctAnswer: '√2' });
  await tap('Show answer');

  await tap('Solved');

  expect(screen.queryByText('√2')).toBeNull();
});

describe('from the open answer', () => {
  let app;

  beforeEach(async () => {
    app = await reviewOf({ correctAnswer: 'D' });
    await layOutCanvas();
    drag([[100, 100]]);
    await tap('Option B');
  });

  async function correctAnswerTo(answer) {
    await tap('Edit answer and note');
    await type('Correct answer', answer);
    await tap('Save');
  }

  test('a corrected answer judges the choice again', async () => {
    await correctAnswerTo('b');

    expect(screen.getByText('B is right')).toBeOnTheScreen();
  });

  test('a correction keeps the ink', async () => {
    await correctAnswerTo('b');

    expect(strokes()).toHaveLength(1);
  });

  test('a typed note is not lost without a question', async () => {
    await tap('Edit answer and note');
    await type('Note', 'Mind the sign');

    await tap('Close');
    await tap('Cancel');

    expect(screen.getByDisplayValue('Mind the sign')).toBeOnTheScreen();
  });

  test('a solution can be photographed', async () => {
    await tap('Add solution photo');

    await tap('Take photo');

    expect(control('Solution photo')).toBeOnTheScreen();
  });

  test('a refused camera leads to Settings', async () => {
    app.camera.allowed = false;
    await tap('Add solution photo');

    await tap('Take photo');

    expect(control('Open Settings')).toBeOnTheScreen();
  });
});

describe('when Android closes the app behind the camera', () => {
  let app;

  beforeEach(async () => {
    const closed = await reviewOf({});
    closed.photoPicker.shoot.mockReturnValue(new Promise(() => undefined));
    await tap('Show answer');
    await tap('Add solution photo');
    await tap('Take photo');
    screen.unmount();
    app = await relaunch(closed);
  });

  test('the next launch saves the solution photo', async () => {
    app.photoPicker.willRecover({});

    await renderApp(app);

    expect(await storedQuestions(app)).toMatchObject([{ solutionPhoto: { look: 'clean' } }]);
  });

  test('a photo that is handed over after the launch is saved', async () => {
    await renderApp(app);
    app.photoPicker.willRecover({});

    await returnToApp();

    expect(await storedQuestions(app)).toMatchObject([{ solutionPhoto: { look: 'clean' } }]);
  });
});
