import { signedIn } from './accounts';
import { anApp, renderApp } from './app';

export async function openAccount({ signedInWith, start = anApp } = {}) {
  const app = await start();
  if (signedInWith) await signedIn(app, signedInWith);
  await renderApp(app, '/account');
  return app;
}

export function uidOf(app) {
  return app.profile.getState().authUid;
}
