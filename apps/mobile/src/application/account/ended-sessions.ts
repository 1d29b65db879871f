/** A sign-out keeps its token apart until the server has ended the session. Nothing else uses it. */
import { createSerialQueue } from '@/shared/core/async/serial-queue';
import type { App } from '../app';

const SEPARATOR = ' ';

// Secure storage has no transactions.
const enqueue = createSerialQueue();

export function keepEndedToken(app: App, token: string): Promise<void> {
  return changeTokens(app, (tokens) => [...tokens, token]);
}

/** Stops at the first failure. The next refresh tries again. */
export async function reportEndedSessions(app: App): Promise<void> {
  for (const token of await readTokens(app)) {
    const result = await app.authApi.signOut(token);
    if (result.outcome !== 'ok') return;
    await changeTokens(app, (tokens) => tokens.filter((other) => other !== token));
  }
}

async function readTokens({ endedTokens }: App): Promise<string[]> {
  return (await endedTokens.read())?.split(SEPARATOR) ?? [];
}

function changeTokens(app: App, change: (tokens: string[]) => string[]): Promise<void> {
  return enqueue(async () => {
    const tokens = change(await readTokens(app));
    if (tokens.length === 0) await app.endedTokens.erase();
    else await app.endedTokens.save(tokens.join(SEPARATOR));
  });
}
