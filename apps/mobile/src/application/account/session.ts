import type { SignInReply } from '@ramak/contract';
import { writeAccountPro } from '@/infrastructure/database/entitlement';
import { writeProfile } from '@/infrastructure/database/profile';
import { logAs } from '@/infrastructure/ports/error-log';
import type { AuthProvider } from '@/shared/core/profile';
import type { App } from '../app';
import type { Notice } from '../errors/notice';
import { writeWithProfile } from '../profile/profile';
import { noticeOf, type ApiProblem } from './api-notices';

/** Runs in the Pro refresh queue, so that no refresh reads the token before the profile is saved. */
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

  // The student is signed out even if these calls fail. The server lets an unused session expire,
  // and the next refresh erases a token that is left.
  if (token !== null) void app.authApi.signOut(token);
  if (authProvider === 'google')
    app.signInProviders.google?.signOut().catch(logAs(app.errorLog, 'sign out of Google'));
  await app.sessionToken.erase().catch(logAs(app.errorLog, 'erase session token'));
}
