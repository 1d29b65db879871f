import { act, screen } from '@testing-library/react-native';
import { aProApp, isPro, signedIn } from '@test/support/accounts';
import { anApp, renderApp } from '@test/support/app';
import { control, controls, doubleTap, returnToApp, settle, tap } from '@test/support/student';

const BUY = 'Buy for ₺149,99';
const RESTORE = 'Restore purchase';

async function openPaywall({ store = 'succeed', online = true } = {}) {
  const app = await anApp();
  await app.billing.setMode(store);
  app.network.online = online;
  return { app, view: await renderApp(app, '/pro') };
}

test('buying makes the student Pro', async () => {
  const { app } = await openPaywall();

  await tap(BUY);

  expect(isPro(app)).toBe(true);
});

test('after buying, the paywall leaves with a toast', async () => {
  const { view } = await openPaywall();

  await tap(BUY);

  expect(view.getPathname()).toBe('/');
  expect(screen.getByText(/Pro unlocked/)).toBeOnTheScreen();
});

test('the paywall leaves without waiting for a silent server', async () => {
  const app = await signedIn(await anApp());
  app.authApi.linkPurchase = () => new Promise(() => undefined);
  const view = await renderApp(app, '/pro');

  await tap(BUY);

  expect(view.getPathname()).toBe('/');
});

test('a double tap on Buy asks the store once', async () => {
  const { app } = await openPaywall();
  const buy = jest.spyOn(app.billing, 'buy');

  await doubleTap(BUY);

  expect(buy).toHaveBeenCalledTimes(1);
});

test('nothing is bought before the price is known', async () => {
  const app = await anApp();
  app.billing.getPrice = () => new Promise(() => undefined);
  await renderApp(app, '/pro');

  await tap('Buy');

  expect(isPro(app)).toBe(false);
});

test('a cancel is silent', async () => {
  await openPaywall({ store: 'cancel' });

  await tap(BUY);

  expect(screen.queryByRole('alert')).toBeNull();
  expect(control(BUY)).not.toBeBusy();
});

test.each([
  ['fail', /could not complete/],
  ['pending', /waiting for approval/],
])('a store set to %s says so', async (store, message) => {
  await openPaywall({ store });

  await tap(BUY);

  expect(screen.getByRole('alert')).toHaveTextContent(message);
});

test('a paywall that opens during a pending payment says so in place of Buy', async () => {
  const app = await anApp();
  await app.billing.setMode('pending');
  await app.billing.buy();

  await renderApp(app, '/pro');

  expect(screen.getByRole('alert')).toHaveTextContent(/waiting for approval/);
  expect(screen.queryByLabelText(BUY)).toBeNull();
});

test('an approval closes the paywall that waited for it', async () => {
  const { app, view } = await openPaywall({ store: 'pending' });
  await tap(BUY);

  await act(app.billing.approve);
  await settle();

  expect(view.getPathname()).toBe('/');
});

test('a purchase that could not be saved points to Restore', async () => {
  const { app } = await openPaywall();
  app.faults.failWrite(1);

  await tap(BUY);

  expect(screen.getByRole('alert')).toHaveTextContent(/tap Restore purchase/);
});

test('opened offline, the paywall says that it needs internet', async () => {
  await openPaywall({ online: false });

  expect(screen.getByRole('alert')).toHaveTextContent('Needs internet');
});

test('Try again clears the notice once the internet is back', async () => {
  const { app } = await openPaywall({ online: false });
  await tap(RESTORE);
  app.network.online = true;

  await tap('Try again');

  expect(screen.queryByRole('alert')).toBeNull();
});

test('coming back with internet brings the price', async () => {
  const { app } = await openPaywall({ online: false });
  app.network.online = true;

  await returnToApp();

  expect(control(BUY)).toBeOnTheScreen();
});

test('a store without the product says that Pro is unavailable', async () => {
  const app = await anApp();
  app.billing.getPrice = async () => ({ outcome: 'unavailable' });

  await renderApp(app, '/pro');

  expect(screen.getByRole('alert')).toHaveTextContent(/Pro is unavailable/);
});

test('with nothing to restore, the paywall says so', async () => {
  await openPaywall();

  await tap(RESTORE);

  expect(screen.getByRole('alert')).toHaveTextContent(/No Pro purchase was found/);
});

test('a student who is Pro already is offered nothing to buy', async () => {
  await renderApp(await aProApp(), '/pro');

  expect(screen.getByText('Pro is yours.')).toBeOnTheScreen();
  expect(controls(/^Buy/)).toEqual([]);
});
