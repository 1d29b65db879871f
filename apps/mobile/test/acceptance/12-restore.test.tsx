import { aProApp, isPro, onAnotherPhone, reinstall, signedIn } from '../support/accounts';
import { anApp, renderApp } from '../support/app';
import { seedQuestion } from '../support/archive';
import { createPdf } from '../support/journeys';
import { tap } from '../support/student';
import { spendFreeWorksheets } from '../support/worksheets';

async function reachPaywall(app) {
  await spendFreeWorksheets(app, await seedQuestion(app));
  await renderApp(app);
  await createPdf();
}

describe('from the store', () => {
  async function restoreAfterReinstall() {
    const app = await reinstall(await aProApp());
    await app.billing.simulateReinstall();
    await reachPaywall(app);
    await tap('Restore purchase');
    return app;
  }

  test('Restore brings Pro back after a reinstall', async () => {
    const app = await restoreAfterReinstall();

    expect(isPro(app)).toBe(true);
  });

  test('after Restore, a fourth PDF can be made', async () => {
    const app = await restoreAfterReinstall();

    await tap('Create PDF');

    expect(await app.files.list('worksheets')).toHaveLength(4);
  });
});

describe('by way of the account', () => {
  test('Restore finds Pro that the account gained on another phone', async () => {
    const app = await signedIn(await anApp());
    await reachPaywall(app);
    const otherPhone = await onAnotherPhone(app);
    await otherPhone.billing.buy();
    await signedIn(otherPhone);

    await tap('Restore purchase');

    expect(isPro(app)).toBe(true);
  });

  test('after signing in on a fresh install, a fourth PDF can be made', async () => {
    const app = await onAnotherPhone(await signedIn(await aProApp()));
    await reachPaywall(app);
    await tap(/^Sign in,/);
    await tap('Sign in with Google');
    await tap('Close');

    await tap('Create PDF');

    expect(await app.files.list('worksheets')).toHaveLength(4);
  });
});
