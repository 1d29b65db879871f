import { readAccountStatus } from '@/infrastructure/database/tables/account-status';
import type { App } from '../app';
import { endSession } from './session';

/** Waits in the account queue, because deleting the account also makes Apple report a revocation. */
export function endAppleSession(app: App): Promise<void> {
  return app.accountQueue(async () => {
    if (app.profile.getState().authProvider === 'apple') await endSession(app, 'sessionEnded');
  });
}

/** Apple reports a revocation only to a running app, so a launch has to ask. */
export async function endAppleSessionIfRevoked(app: App): Promise<void> {
  const { appleUser } = await readAccountStatus(app.database);
  if (appleUser !== null && (await app.signInProviders.apple?.isRevoked(appleUser)))
    await endAppleSession(app);
}
