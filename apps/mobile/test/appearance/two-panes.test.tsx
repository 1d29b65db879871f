import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { anApp, renderApp, resizeWindow } from '../support/app';
import { seedQuestion, storedAttempts } from '../support/archive';
import { drag, layOutCanvas, strokes } from '../support/canvas';
import { control, tap } from '../support/student';

const LANDSCAPE = { width: 1180, height: 820 };
const PORTRAIT = { width: 820, height: 1180 };

async function openOnTablet(url, window) {
  const app = await anApp();
  await seedQuestion(app, { correctAnswer: '√2' });
  await renderApp(app, url, window);
  return app;
}

/** Nothing is laid out in a test, so this reads the direction of the nearest view around both. */
function directionBetween(first, second) {
  let view = first;
  while (typeof view.type !== 'string' || view.findAll((child) => child === second).length === 0) {
    view = view.parent;
  }
  return StyleSheet.flatten(view.props.style)?.flexDirection ?? 'column';
}

describe.each([
  ['landscape', LANDSCAPE, 'row'],
  ['portrait', PORTRAIT, 'column'],
])('on a tablet in %s', (_, window, direction) => {
  test(`Home is a ${direction}`, async () => {
    await openOnTablet('/', window);

    expect(directionBetween(control('Start review'), control('Free study'))).toBe(direction);
  });

  test(`a question’s page is a ${direction}`, async () => {
    await openOnTablet('/question/1', window);

    expect(directionBetween(control('Question photo'), control('Show answer'))).toBe(direction);
  });

  test(`the solving screen is a ${direction}`, async () => {
    await openOnTablet('/review/quiz', window);

    expect(directionBetween(screen.getByTestId('canvas'), control('Solved'))).toBe(direction);
  });
});

test('the pen stays available beside the answer', async () => {
  await openOnTablet('/review/quiz', LANDSCAPE);

  await tap('Show answer');

  expect(directionBetween(control('Pen'), screen.getByText('√2'))).toBe('row');
});

test('a result can be given from the side pane', async () => {
  const app = await openOnTablet('/review/quiz', LANDSCAPE);

  await tap('Solved');

  expect(await storedAttempts(app)).toMatchObject([{ result: 'solved' }]);
});

test('turning the tablet keeps the ink', async () => {
  await openOnTablet('/review/quiz', PORTRAIT);
  await layOutCanvas();
  drag([[100, 100]]);

  await resizeWindow(LANDSCAPE);

  expect(strokes()).toHaveLength(1);
});
