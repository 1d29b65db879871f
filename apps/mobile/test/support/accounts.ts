import { refreshEntitlement } from '@/application/account/entitlement';
import { startApp } from '@/application/launch/start-app';
import { updateProfile } from '@/application/profile/profile';
import { signIn } from '@/features/account/sign-in';
import { obtainPro } from '@/features/pro/purchase';
import { createFakeServices } from '../fakes/services';
import { anApp } from './launch';

export function isPro(app) {
  return app.profile.getState().isPro;
}

/** Signs in, and waits until the account knows of any purchase. */
export async function signedIn(app, provider = 'google') {
  await signIn(app, provider);
  await refreshEntitlement(app);
  return app;
}

/** An app whose student has bought Pro without signing in. */
export async function aProApp(options) {
  const app = await anApp(options);
  await obtainPro(app, 'buy');
  return app;
}

async function install(keptServices) {
  const app = await startApp({ ...(await createFakeServices()), ...keptServices });
  await updateProfile(app, { onboardingSeen: true });
  return app;
}

/** An empty app on the same phone. The store, the server and the keychain remember. */
export function reinstall({ network, billing, authApi, sessionToken }) {
  return install({ network, billing, authApi, sessionToken });
}

/** An empty app on a phone with another store account. Only the server is the same. */
export function onAnotherPhone({ network, authApi }) {
  return install({ network, authApi });
}
