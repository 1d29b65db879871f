import { fireEvent, screen, within } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { readPicture } from '@test/fakes/photos';
import { renderApp } from '@test/support/app';
import { storedQuestions } from '@test/support/archive';
import { cell, pictureAt } from '@test/support/drafts';
import { pickPhotos } from '@test/support/journeys';
import { anApp } from '@test/support/launch';
import { controlNames, tap } from '@test/support/student';
import { aPage, layOutPage, tapFrame } from '@test/support/whole-pages';

const FRAMES = [cell(0, 0), cell(0, 2), cell(1, 0)];

let app;

async function openForm(picture) {
  app = await anApp();
  await renderApp(app);
  await pickPhotos(app, picture);
  await tap('Math');
}

async function savedFrames() {
  await tap(/^Save/);
  return (await storedQuestions(app)).map(({ photo }) => pictureAt(app, photo.path).croppedFrom);
}

test('a photo of several questions is saved whole unless they are chosen', async () => {
  await openForm(aPage('page', ...FRAMES));

  expect(screen.getByText('This photo has 3 questions.')).toBeOnTheScreen();
  expect(await savedFrames()).toEqual([{ x: 0, y: 0, width: 400, height: 400 }]);
});

test('tapped frames become questions in reading order', async () => {
  await openForm(aPage('page', ...FRAMES));
  await tap('Choose questions');
  await layOutPage();

  await tapFrame(FRAMES[2]);
  await tapFrame(FRAMES[1]);
  await tap('Use 2 questions');

  expect(await savedFrames()).toMatchObject([
    { x: 0, y: 200 },
    { x: 200, y: 0 },
  ]);
});

test('a sideways page shows its questions once it is rotated', async () => {
  await openForm({ ...aPage('page', ...FRAMES), uprightTurns: 1 });
  await tap('Split');
  await layOutPage();

  await tap('Rotate');

  expect(screen.getAllByTestId('found-frame')).toHaveLength(3);
});

test('a screen reader can take a found frame', async () => {
  await openForm(aPage('page', ...FRAMES));
  await tap('Split');

  fireEvent(screen.getByTestId('canvas'), 'accessibilityAction', {
    nativeEvent: { actionName: 'take 2' },
  });
  await tap('Use photo');

  expect(await savedFrames()).toMatchObject([{ x: 200, y: 0 }]);
});

test('a long screenshot is shown at its own resolution', async () => {
  await openForm({ kind: 'screenshot', width: 1080, height: 8000 });
  await tap('Split');

  await layOutPage();

  const layer = within(screen.getAllByTestId('image-layer').at(-1));
  const { uri } = layer.UNSAFE_getByType(Image).props.source;
  expect(readPicture(app.files, uri)).toMatchObject({ width: 1080, croppedFrom: { y: 6400 } });
});

describe('a frame that was found to continue another', () => {
  async function takeWith(frame) {
    await openForm(aPage('page', FRAMES[0], FRAMES[1], { ...FRAMES[2], role: 'continuation' }));
    await tap('Split');
    await layOutPage();
    await tapFrame(frame);
    await tapFrame(FRAMES[2]);
    return controlNames(/^Use/);
  }

  test('joins it', async () => {
    expect(await takeWith(FRAMES[1])).toEqual(['Use photo']);
  });

  test('does not join any other question', async () => {
    expect(await takeWith(FRAMES[0])).toEqual(['Use 2 questions']);
  });
});
