import { screen } from '@testing-library/react-native';
import { aProApp } from '../support/accounts';
import { anApp, renderApp } from '../support/app';
import { seedQuestion, storedQuestions } from '../support/archive';
import { addQuestion, createPdf, startReview } from '../support/journeys';
import { tap } from '../support/student';
import { spendFreeWorksheets } from '../support/worksheets';

async function launchOffline(app) {
  app.network.online = false;
  await renderApp(app);
}

async function trySigningIn() {
  await tap('Profile');
  await tap('Sign in');
  await tap('Sign in with Google');
}

test('offline, a question can be added', async () => {
  const app = await anApp();
  await launchOffline(app);

  await addQuestion(app);

  expect(await storedQuestions(app)).toMatchObject([{ stage: 'wrong' }]);
});

test('offline, a question can be reviewed', async () => {
  const app = await anApp();
  await seedQuestion(app);
  await launchOffline(app);

  await startReview();
  await tap('Solved');

  expect(await storedQuestions(app)).toMatchObject([{ stage: 'closed' }]);
});

test('offline, a PDF can be created', async () => {
  const app = await anApp();
  await seedQuestion(app);
  await launchOffline(app);

  await createPdf();

  expect(await app.files.list('worksheets')).toHaveLength(1);
});

test('offline, Pro still lifts the limit on PDFs', async () => {
  const app = await aProApp();
  await spendFreeWorksheets(app, await seedQuestion(app));
  await launchOffline(app);

  await createPdf();

  expect(await app.files.list('worksheets')).toHaveLength(4);
});

test('offline, sign-in says that it needs internet', async () => {
  await launchOffline(await anApp());

  await trySigningIn();

  expect(screen.getByRole('alert')).toHaveTextContent('Needs internet');
});

test('offline, sign-in leaves the profile as it was', async () => {
  const app = await anApp();
  const before = app.profile.getState();
  await launchOffline(app);

  await trySigningIn();

  expect(app.profile.getState()).toEqual(before);
});
