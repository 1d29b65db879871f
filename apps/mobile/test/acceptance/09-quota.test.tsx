import { anApp, renderApp } from '../support/app';
import { seedQuestion } from '../support/archive';
import { createPdf } from '../support/journeys';

async function tryFourWorksheets() {
  const app = await anApp();
  await seedQuestion(app);
  const view = await renderApp(app);
  for (let tried = 0; tried < 4; tried += 1) await createPdf();
  return { app, view };
}

test('a fourth worksheet in a month opens the paywall', async () => {
  const { view } = await tryFourWorksheets();

  expect(view.getPathname()).toBe('/pro');
});

test('a fourth worksheet in a month makes no file', async () => {
  const { app } = await tryFourWorksheets();

  expect(await app.files.list('worksheets')).toHaveLength(3);
});
