import type { DeleteAccountReply, SignInReply } from '@ramak/contract';
import type { Transaction } from '@/infrastructure/database/database';
import {
  readAccountStatus,
  writeAccountStatus,
  type AccountNews,
} from '@/infrastructure/database/tables/account-status';
import { writeAccountPro } from '@/infrastructure/database/tables/entitlement';
import { switchToAccountName, switchToPhoneName } from '@/infrastructure/database/tables/names';
import { readProfile, writeProfile } from '@/infrastructure/database/tables/profile';
import { logAs } from '@/infrastructure/ports/error-log';
import type { AuthProvider } from '@/shared/core/profile';
import type { App } from '../app';
import type { Notice } from '../errors/notice';
import { writeWithProfile } from '../profile/profile';
import { noticeOf, type ApiProblem } from './api-notices';
import { keepEndedToken, reportEndedSessions } from './ended-sessions';

/** Runs in the account queue, so that no refresh reads the token before the profile is saved. */
export function beginSession(
  app: App,
  provider: AuthProvider,
  reply: SignInReply,
  appleUser: string | null = null,
): Promise<void> {
  return app.accountQueue(async () => {
    await app.sessionToken.save(reply.token);
    await writeWithProfile(app, async (sql) => {
      await writeProfile(sql, { authUid: reply.uid, authProvider: provider });
      await writeAccountPro(sql, reply.isPro);
      await writeAccountStatus(sql, { appleUser, news: null });
      await switchToAccountName(sql, reply);
    });
  });
}

/**
 * The session's token, or `null` when signed out. A token without a signed-in profile is erased, and
 * a signed-in profile without a token is signed out.
 */
export async function resumeSession(app: App): Promise<string | null> {
  const token = await app.sessionToken.read();
  if (app.profile.getState().authUid === null) {
    // The iOS keychain outlives a reinstall.
    if (token !== null) await app.sessionToken.erase();
    return null;
  }
  if (token === null) await endSession(app, 'sessionEnded');
  return token;
}

/** Does nothing after a sign-out, which does not wait for the requests under way. */
export function writeIfSignedIn(app: App, work: Transaction<void>): Promise<void> {
  return writeWithProfile(app, async (sql) => {
    if ((await readProfile(sql)).authUid !== null) await work(sql);
  });
}

export function setAccountNews(app: App, news: AccountNews | null): Promise<void> {
  return app.database.write((sql) => writeAccountStatus(sql, { news }));
}

/**
 * Says why a signed-in request failed. If the server no longer knows the session, it signs out
 * instead, and the account's news says why.
 */
export async function handleApiError(
  app: App,
  token: string,
  problem: ApiProblem,
): Promise<Notice | null> {
  if (problem.outcome !== 'refused' || problem.code !== 'invalid_session') return noticeOf(problem);

  // The refusal is the same for a deleted account and for an expired session.
  const deletion = await app.authApi.readDeletion(token);
  if (deletion.outcome !== 'ok') return noticeOf(deletion);

  if (deletion.reply.isDeleted) await forgetDeletedAccount(app, { appleRevoked: false });
  else await endSession(app, 'sessionEnded');
  return null;
}

/** Signs out, also offline. Pro and the name from the account leave with it. The archive stays. */
export async function endSession(app: App, news: 'sessionEnded' | null = null): Promise<void> {
  const token = await app.sessionToken.read();
  // Before the profile, so that the app cannot die signed out with its session still open.
  if (token !== null)
    await keepEndedToken(app, token).catch(logAs(app.errorLog, 'keep ended token'));

  const isDeletionOpen = (await readAccountStatus(app.database)).news === 'deletionUnknown';
  await forgetSession(app, isDeletionOpen ? 'deletionUnconfirmed' : news);
  reportEndedSessions(app).catch(logAs(app.errorLog, 'report sign-outs'));
}

export async function forgetDeletedAccount(
  app: App,
  { appleRevoked }: DeleteAccountReply,
): Promise<void> {
  const { authProvider } = app.profile.getState();
  // The account is already deleted, so a failure here is only logged.
  if (authProvider === 'google')
    await app.signInProviders.google
      ?.revokeAccess()
      .catch(logAs(app.errorLog, 'revoke Google access'));
  await forgetSession(app, authProvider === 'apple' && !appleRevoked ? 'removeAtApple' : 'deleted');
}

async function forgetSession(app: App, news: AccountNews | null): Promise<void> {
  const { authProvider } = app.profile.getState();
  await writeIfSignedIn(app, async (sql) => {
    await writeProfile(sql, { authUid: null, authProvider: null });
    await writeAccountPro(sql, false);
    await writeAccountStatus(sql, { appleUser: null, isLinkedElsewhere: false, news });
    await switchToPhoneName(sql);
  });

  // The student is signed out even if these calls fail. The next refresh erases a token that is left.
  if (authProvider === 'google')
    app.signInProviders.google?.signOut().catch(logAs(app.errorLog, 'sign out of Google'));
  await app.sessionToken.erase().catch(logAs(app.errorLog, 'erase session token'));
}
