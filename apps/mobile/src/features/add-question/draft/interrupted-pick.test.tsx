import { screen } from '@testing-library/react-native';
import { anApp, relaunch, renderApp } from '@test/support/app';
import { seedQuestion, storedQuestions } from '@test/support/archive';
import { killApp } from '@test/support/drafts';
import { pickPhotos } from '@test/support/journeys';
import { returnToApp, tap } from '@test/support/student';

/** A form with one answered question, whose app is then closed behind the picker. */
async function closedBehindPicker() {
  const app = await anApp();
  await renderApp(app);
  await pickPhotos(app, {});
  await tap('Math');
  await tap('C');
  app.photoPicker.pick.mockReturnValue(new Promise(() => undefined));
  await tap('Add photos');
  await tap('Gallery');
  screen.unmount();
  return relaunch(app);
}

test('the next launch brings the form back with the picked photo added', async () => {
  const app = await closedBehindPicker();
  app.photoPicker.willRecover({});

  await renderApp(app);
  await tap('Save 2 questions');

  expect(await storedQuestions(app)).toMatchObject([
    { correctAnswer: 'C' },
    { correctAnswer: null },
  ]);
});

test('a pick that Android hands over late still joins the form', async () => {
  const app = await closedBehindPicker();
  await renderApp(app);

  app.photoPicker.willRecover({});
  await returnToApp();

  expect(screen.getByText('Save 2 questions')).toBeOnTheScreen();
});

test('a pick that never comes reopens the form only once', async () => {
  const app = await closedBehindPicker();
  await renderApp(app);

  await renderApp(await killApp(app));

  expect(screen.getByText('1 question is waiting to be saved.')).toBeOnTheScreen();
});

test('an edit comes back with its replacement photo', async () => {
  const closed = await anApp();
  const { id } = await seedQuestion(closed);
  await renderApp(closed, `/question/${id}`);
  await tap('Edit');
  await tap('C');
  closed.photoPicker.pick.mockReturnValue(new Promise(() => undefined));
  await tap('Replace');
  await tap('Gallery');
  const app = await killApp(closed);
  app.photoPicker.willRecover({ width: 800, height: 600 });

  await renderApp(app);
  await tap('Save changes');

  expect(await storedQuestions(app)).toMatchObject([{ correctAnswer: 'C', photo: { width: 800 } }]);
});
