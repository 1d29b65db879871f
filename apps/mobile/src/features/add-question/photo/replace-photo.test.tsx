import { screen } from '@testing-library/react-native';
import { UNREADABLE } from '@test/fakes/photos';
import { anApp, renderApp } from '@test/support/app';
import { seedQuestion, storedQuestions } from '@test/support/archive';
import { drag, layOutCanvas } from '@test/support/canvas';
import { pictureAt } from '@test/support/drafts';
import { tap } from '@test/support/student';

let app;
let question;

beforeEach(async () => {
  app = await anApp();
  question = await seedQuestion(app, { hasSolution: true });
  await renderApp(app, `/question/${question.id}`);
  await tap('Edit');
});

async function pick(picture) {
  app.photoPicker.willPick(picture);
  await tap('Gallery');
}

async function save() {
  await tap('Save changes');
  return (await storedQuestions(app))[0];
}

describe('a photo with a cover', () => {
  beforeEach(async () => {
    await tap('Cover');
    await layOutCanvas();
    drag([
      [100, 200],
      [160, 240],
    ]);
    await tap('Use photo');
    await tap('Replace');
  });

  test('is replaced only after a question', () => {
    expect(screen.getByText('Its cover will be removed.')).toBeOnTheScreen();
  });

  test('leaves no cover on its replacement', async () => {
    await tap('Replace');
    await pick({});

    expect((await save()).photo.covers).toEqual([]);
  });

  test('stays as it was if the new file is unreadable', async () => {
    await tap('Replace');
    await pick(UNREADABLE);

    expect((await save()).photo).toMatchObject({ path: question.photo.path, covers: [{}] });
  });
});

test('an unreadable replacement is named', async () => {
  await tap('Replace');

  await pick({ ...UNREADABLE, name: 'IMG_7' });

  expect(screen.getByRole('alert')).toHaveTextContent(/IMG_7\.jpg/);
});

describe('the solution photo', () => {
  test('can be replaced', async () => {
    await tap('Edit solution photo');
    await tap('Replace solution photo');
    await pick({ name: 'new solution' });

    expect(pictureAt(app, (await save()).solutionPhoto.path).name).toBe('new solution');
  });

  test('stays if the new file is unreadable', async () => {
    await tap('Edit solution photo');
    await tap('Replace solution photo');
    await pick(UNREADABLE);

    expect((await save()).solutionPhoto.path).toBe(question.solutionPhoto.path);
  });
});
