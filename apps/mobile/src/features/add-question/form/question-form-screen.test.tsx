import { screen } from '@testing-library/react-native';
import { InjectedFault } from '@test/fakes/faults';
import { UNREADABLE } from '@test/fakes/photos';
import { anApp, renderApp } from '@test/support/app';
import { storedQuestions } from '@test/support/archive';
import { pickPhotos } from '@test/support/journeys';
import { doubleTap, tap, type, wait } from '@test/support/student';

const ANSWER = 'Correct answer (optional)';

let app;

beforeEach(async () => {
  app = await anApp();
});

async function openForm(...pictures) {
  await renderApp(app);
  await pickPhotos(app, ...pictures);
}

async function openMathForm(...pictures) {
  await openForm(...pictures);
  await tap('Math');
}

async function typeAnswer(text) {
  await tap('Type the answer');
  await type(ANSWER, text);
}

describe('saving', () => {
  test('returns to Home', async () => {
    await openMathForm({}, {});

    await tap('Save 2 questions');

    expect(screen.getByText('0/2')).toBeOnTheScreen();
  });

  test('needs a subject', async () => {
    await openForm({});

    await tap('Save question');

    expect(screen.getByRole('alert')).toHaveTextContent('Choose a subject.');
  });

  test('happens once on a double tap', async () => {
    await openMathForm({});

    await doubleTap('Save question');

    expect(await storedQuestions(app)).toHaveLength(1);
  });

  test('shows its progress while photos are still being prepared', async () => {
    app.scanner.decodeMs = 5000;
    await openMathForm({}, {});

    await tap('Save 2 questions');

    expect(screen.getByRole('progressbar', { name: '0 / 2' })).toBeOnTheScreen();
  });

  test('leaves nothing in the cache', async () => {
    await openMathForm({}, {});

    await tap('Save 2 questions');

    expect(app.files.cachedUris()).toEqual([]);
  });

  test('goes to the question whose answer is too long', async () => {
    await openMathForm({}, {});
    await typeAnswer('x'.repeat(201));
    await tap(/^Question 2/);

    await tap('Save 2 questions');

    expect(screen.getByText('Correct answer: use at most 200 characters.')).toBeOnTheScreen();
  });

  test('stops asking for a subject once one is chosen', async () => {
    await openForm({});
    await tap('Save question');

    await tap('Math');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('names a full disk as the cause', async () => {
    await openMathForm({});
    app.files.setFreeBytes(0);

    await tap('Save question');

    expect(screen.getByRole('alert')).toHaveTextContent(/storage is full/);
  });

  test('after a failure stores what was typed before it', async () => {
    await openMathForm({});
    await typeAnswer('42');
    app.faults.failWrite(1);
    await tap('Save question');

    await tap('Save question');

    expect(await storedQuestions(app)).toMatchObject([{ correctAnswer: '42' }]);
  });
});

describe('photos', () => {
  test('an unreadable one is marked with the cause', async () => {
    await openForm(UNREADABLE, {});

    expect(screen.getByText(/damaged or is not a photo/)).toBeOnTheScreen();
  });

  test('an unreadable one is named beside Save', async () => {
    await openForm({}, { ...UNREADABLE, name: 'IMG_7' });

    expect(screen.getByText('IMG_7.jpg could not be read and will be left out.')).toBeOnTheScreen();
  });

  test('an unreadable one is named after the save', async () => {
    await openMathForm({}, {}, { ...UNREADABLE, name: 'IMG_7' });

    await tap('Save 2 questions');

    expect(screen.getByText('2 questions saved. Left out: IMG_7.jpg')).toBeOnTheScreen();
  });

  test('an unreadable one does not keep the others from being saved', async () => {
    await openMathForm(UNREADABLE, {});
    await tap(/^Question 2/);
    await tap('B');

    await tap('Save question');

    expect(await storedQuestions(app)).toMatchObject([{ correctAnswer: 'B' }]);
  });

  test('one that proves unreadable after Save stops the save', async () => {
    app.scanner.decodeMs = 5000;
    await openMathForm({}, UNREADABLE);

    await tap('Save 2 questions');
    await wait(10_000);

    expect(screen.getByText(/A photo could not be read/)).toBeOnTheScreen();
  });

  test('one is removed once that is confirmed', async () => {
    await openForm({}, {});

    await tap('Remove photo');
    await tap('Remove');

    expect(screen.getByText('Save question')).toBeOnTheScreen();
  });

  test('only one is decoded at a time', async () => {
    app.scanner.decodeMs = 1000;
    await openForm({}, {}, {}, {});
    app.photoPicker.willPick({}, {});

    await tap('Add photos');
    await tap('Gallery');
    await wait(6000);

    expect(app.scanner.maxDecodedAtOnce).toBe(1);
  });

  test('a pick that fails after its first photo says so', async () => {
    const { copyIn } = app.files;
    jest
      .spyOn(app.files, 'copyIn')
      .mockImplementationOnce(copyIn)
      .mockRejectedValueOnce(new InjectedFault('Could not copy.'));

    await openForm({}, {});

    expect(screen.getByRole('alert')).toHaveTextContent(/could not be loaded/);
  });

  test('a pick past the batch limit is refused', async () => {
    await openForm(...Array(201).fill({}));

    expect(screen.getByRole('alert')).toHaveTextContent(/200 questions at a time/);
  });
});

describe('leaving', () => {
  test('with unsaved photos asks first', async () => {
    await openForm({});

    await tap('Close');

    expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
  });
});
