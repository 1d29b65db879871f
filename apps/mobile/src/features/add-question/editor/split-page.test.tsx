import { screen } from '@testing-library/react-native';
import { anApp, renderApp } from '@test/support/app';
import { storedQuestions } from '@test/support/archive';
import { drag, layOutCanvas } from '@test/support/canvas';
import { pictureAt } from '@test/support/drafts';
import { pickPhotos } from '@test/support/journeys';
import { tap } from '@test/support/student';

const INSET = 24;
const SIDE = 256;

let app;

/** The page is shown at its own size, so a point is one of its pixels. */
function dragOnPage(...points) {
  drag(points.map(([x, y]) => [x + INSET, y + INSET]));
}

async function openEditor() {
  await tap('Crop');
  await layOutCanvas({ width: SIDE + 2 * INSET, height: SIDE + 2 * INSET });
}

/** Each saved question's answer, with the left edge of its frame. */
async function save() {
  await tap(/^Save/);
  return (await storedQuestions(app)).map(({ correctAnswer, photo }) => ({
    answer: correctAnswer,
    left: pictureAt(app, photo.path).croppedFrom.x,
  }));
}

beforeEach(async () => {
  app = await anApp();
  await renderApp(app);
  await pickPhotos(app, { width: SIDE, height: SIDE });
  await tap('Math');
  await openEditor();
});

test('a cropped question keeps its answer when a second is framed', async () => {
  dragOnPage([32, 32], [96, 96]);
  await tap('Use photo');
  await tap('A');

  await openEditor();
  await tap('Split');
  dragOnPage([128, 32], [192, 96]);
  await tap(/^Use/);

  expect(await save()).toEqual([
    { answer: 'A', left: 32 },
    { answer: null, left: 128 },
  ]);
});

describe('reopening the second question of a split page', () => {
  beforeEach(async () => {
    await tap('Split');
    dragOnPage([0, 0], [64, 64]);
    dragOnPage([64, 0], [128, 128]);
    await tap('Use 2 questions');
    await tap('A');
    await tap('B');
    await openEditor();
  });

  test('a third frame becomes a third question', async () => {
    await tap('Split');
    dragOnPage([128, 0], [192, 64]);
    await tap(/^Use/);

    expect(await save()).toEqual([
      { answer: 'A', left: 0 },
      { answer: 'B', left: 64 },
      { answer: null, left: 128 },
    ]);
  });

  test('its frame keeps its answer when moved', async () => {
    dragOnPage([96, 64], [160, 64]);
    await tap('Use 2 questions');

    expect(await save()).toEqual([
      { answer: 'A', left: 0 },
      { answer: 'B', left: 128 },
    ]);
  });

  test('each frame keeps its answer through a turn', async () => {
    await tap('Rotate');
    await tap(/^Use/);

    expect(await save()).toEqual([
      { answer: 'A', left: 192 },
      { answer: 'B', left: 128 },
    ]);
  });

  describe('with the first frame removed', () => {
    beforeEach(async () => {
      dragOnPage([16, 32]);
      await tap('Remove');
      await tap('Use photo');
    });

    test('it asks before that answer goes', () => {
      expect(screen.getByText('Remove 1 question?')).toBeOnTheScreen();
    });

    test('the second keeps its own answer', async () => {
      await tap('Remove');

      expect(await save()).toEqual([{ answer: 'B', left: 64 }]);
    });
  });
});
