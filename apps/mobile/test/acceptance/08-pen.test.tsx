import { anApp, renderApp } from '../support/app';
import { seedQuestion } from '../support/archive';
import {
  drag,
  inkSpaceOnScreen,
  layOutCanvas,
  photoOnScreen,
  pinch,
  strokes,
} from '../support/canvas';
import { startReview } from '../support/journeys';
import { tap } from '../support/student';

beforeEach(async () => {
  const app = await anApp();
  await seedQuestion(app);
  await renderApp(app);
  await startReview();
  await layOutCanvas();

  // The first stroke starts on the photo's top left corner.
  for (const y of [12, 80, 140])
    drag([
      [12, y],
      [200, y],
    ]);
  await tap('Undo');
  pinch([180, 100], 2);
});

test('three strokes less one undone leave two, also after a pinch', () => {
  expect(strokes()).toHaveLength(2);
});

test('the pinch zooms the photo around the fingers', () => {
  expect(photoOnScreen()).toEqual({ x: -156, y: -76, width: 672 });
});

test('the strokes stay on their spot of the zoomed photo', () => {
  expect(strokes()[0].props.d).toMatch(/^M-?0\.0 -?0\.0/);
  expect(inkSpaceOnScreen(1200)).toEqual({ x: -156, y: -76, width: 672 });
});
