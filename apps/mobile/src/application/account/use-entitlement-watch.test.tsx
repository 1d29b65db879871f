import { act } from '@testing-library/react-native';
import { aProApp, isPro } from '@test/support/accounts';
import { anApp, renderApp } from '@test/support/app';
import { returnToApp, settle } from '@test/support/student';

test('a purchase completed while the app was closed counts at launch', async () => {
  const app = await anApp();
  await app.billing.buy();

  await renderApp(app);

  expect(isPro(app)).toBe(true);
});

test('a purchase completed in the background counts on return', async () => {
  const app = await anApp();
  await renderApp(app);
  await app.billing.buy();

  await returnToApp();

  expect(isPro(app)).toBe(true);
});

test('a refund ends Pro while the app is open', async () => {
  const app = await aProApp();
  await renderApp(app);

  await act(app.billing.refund);
  await settle();

  expect(isPro(app)).toBe(false);
});
