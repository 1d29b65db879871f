import { fireEvent, screen } from '@testing-library/react-native';
import { readPicture } from '@test/fakes/photos';
import { anApp, renderApp } from '@test/support/app';
import { storedQuestions } from '@test/support/archive';
import { drag, layOutCanvas, pinch } from '@test/support/canvas';
import { pickPhotos } from '@test/support/journeys';
import { tap } from '@test/support/student';

const INSET = 24;

let app;

/** The 4096 × 2048 original is shown 256 points wide, so a point is 16 of its pixels. */
function dragOnPhoto(...points) {
  drag(points.map(([x, y]) => [x + INSET, y + INSET]));
}

async function save(useLabel = 'Use photo') {
  await tap(useLabel);
  await tap(/^Save/);
  return (await storedQuestions(app)).map(({ photo }) => ({
    ...photo,
    ...readPicture(app.files, app.files.uriOf(photo.path)),
  }));
}

beforeEach(async () => {
  app = await anApp();
  await renderApp(app);
  await pickPhotos(app, { width: 4096, height: 2048 });
  await tap('Math');
  await tap('Crop');
  await layOutCanvas({ width: 256 + 2 * INSET, height: 128 + 2 * INSET });
});

test('a crop is cut from the full-size original', async () => {
  dragOnPhoto([64, 32], [128, 96]);

  expect(await save()).toMatchObject([
    { croppedFrom: { x: 1024, y: 512, width: 1024, height: 1024 } },
  ]);
});

test('pulling a corner resizes the crop', async () => {
  dragOnPhoto([256, 128], [128, 64]);

  expect(await save()).toMatchObject([{ croppedFrom: { x: 0, y: 0, width: 2048, height: 1024 } }]);
});

test('pulling an edge moves only that edge', async () => {
  dragOnPhoto([128, 128], [140, 64]);

  expect(await save()).toMatchObject([{ croppedFrom: { x: 0, y: 0, width: 4096, height: 1024 } }]);
});

test('each frame of a split becomes a question', async () => {
  await tap('Split');
  dragOnPhoto([0, 0], [128, 128]);
  dragOnPhoto([128, 0], [400, 400]);

  expect(await save('Use 2 questions')).toMatchObject([
    { croppedFrom: { x: 0, width: 2048, height: 2048 } },
    { croppedFrom: { x: 2048, width: 2048, height: 2048 } },
  ]);
});

test('a tiny frame is ignored', async () => {
  dragOnPhoto([100, 60], [108, 66]);

  expect(await save()).toMatchObject([{ croppedFrom: { width: 4096 } }]);
});

test('a pinch draws no frame', async () => {
  await tap('Split');

  pinch([150, 80], 2);

  expect(screen.getByLabelText('Photo with 0 marked areas')).toBeOnTheScreen();
});

test('a tapped frame can be removed', async () => {
  await tap('Split');
  dragOnPhoto([0, 0], [128, 128]);
  dragOnPhoto([128, 0], [256, 128]);

  dragOnPhoto([60, 60]);
  await tap('Remove');

  expect(await save()).toMatchObject([{ croppedFrom: { x: 2048 } }]);
});

test('a cover stays on its spot through a crop', async () => {
  await tap('Cover');
  dragOnPhoto([64, 64], [128, 128]);

  await tap('Crop');
  dragOnPhoto([256, 128], [128, 128]);

  expect((await save())[0].covers).toEqual([{ x: 0.5, y: 0.5, width: 0.5, height: 0.5 }]);
});

test('a cover turns with the photo', async () => {
  await tap('Cover');
  dragOnPhoto([0, 0], [64, 64]);

  await tap('Rotate');

  expect(await save()).toMatchObject([
    { width: 800, height: 1600, covers: [{ x: 0.5, y: 0, width: 0.5, height: 0.25 }] },
  ]);
});

test('a screen reader can place a frame without dragging', async () => {
  for (const actionName of ['add', 'right']) {
    fireEvent(screen.getByTestId('canvas'), 'accessibilityAction', { nativeEvent: { actionName } });
  }

  expect(
    screen.getByLabelText('Area 1: 50 by 25 percent, 30 from the left, 25 from the top'),
  ).toBeOnTheScreen();
});
