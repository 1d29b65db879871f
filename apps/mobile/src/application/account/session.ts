import type { SignInReply } from '@ramak/contract';
import { writeAccountPro } from '@/infrastructure/database/entitlement';
import { writeProfile } from '@/infrastructure/database/profile';
import type { AuthProvider } from '@/shared/core/profile';
import type { App } from '../app';
import { writeWithProfile } from '../profile/profile';
import { noticeOf, type ApiProblem, type Notice } from './notice';

/** Takes its turn among the refreshes, so that none of them meets half a session or an older one. */
export function beginSession(app: App, provider: AuthProvider, reply: SignInReply): Promise<void> {
  return app.entitlementQueue(async () => {
    const displayName = app.profile.getState().displayName ?? reply.displayName;
    await app.sessionToken.save(reply.token);
    await writeWithProfile(app, async (sql) => {
      await writeProfile(sql, { authUid: reply.uid, authProvider: provider, displayName });
      await writeAccountPro(sql, reply.isPro);
    });
  });
}

/** The session's token, or `null` when signed out. Half a session is cleared away. */
export async function resumeSession(app: App): Promise<string | null> {
  const token = await app.sessionToken.read();
  if (app.profile.getState().authUid === null) {
    // The iOS keychain outlives a reinstall.
    if (token !== null) await app.sessionToken.erase();
    return null;
  }
  if (token === null) await endSession(app);
  return token;
}

/** Says why a signed-in request failed, and signs out if the server no longer knows the session. */
export async function handleApiError(app: App, result: ApiProblem): Promise<Notice> {
  if (result.outcome === 'refused' && result.code === 'invalid_session') await endSession(app);
  return noticeOf(result);
}

/** Signs out, also offline. The name, the archive and Pro from the store all stay. */
export async function endSession(app: App): Promise<void> {
  const { authProvider } = app.profile.getState();
  const token = await app.sessionToken.read();
  await writeWithProfile(app, async (sql) => {
    await writeProfile(sql, { authUid: null, authProvider: null });
    await writeAccountPro(sql, false);
  });

  // The student is signed out whatever becomes of these. The server lets an unused session expire,
  // and the next refresh erases a token that is left.
  if (token !== null) void app.authApi.signOut(token);
  if (authProvider === 'google') void Promise.allSettled([app.signInProviders.google?.signOut()]);
  await Promise.allSettled([app.sessionToken.erase()]);
}
