import { after, beforeEach } from 'node:test';
import { createServer } from '../../src/server';
import { readSettings, settingsSchema } from '../../src/settings';
import { createVendors } from '../../src/vendors';
import { trustedRoot } from './app-store';
import { ENVIRONMENT, PLAY_ENVIRONMENT } from './environment';
import { startPlayApi } from './play-api';
import { createTestDatabase } from './postgres';
import { startProvider } from './provider';

// Each test file runs in a process of its own, so it has these to itself.
export const database = await createTestDatabase();
export const providers = {
  google: await startProvider('google'),
  apple: await startProvider('apple'),
};
export const playApi = await startPlayApi();

beforeEach(playApi.reset);
after(playApi.stop);
beforeEach(() => database.query('DROP SCHEMA public CASCADE; CREATE SCHEMA public'));
after(() => Promise.all([database.drop(), providers.google.stop(), providers.apple.stop()]));

/** The real server, trusting the test's providers and root certificate in place of the real ones. */
export async function startServer(t, { environment, trust, rateLimits } = {}) {
  const settings = readSettings(settingsSchema, {
    ...ENVIRONMENT,
    ...PLAY_ENVIRONMENT,
    DATABASE_URL: database.url,
    ...environment,
  });
  const vendors = createVendors(settings, {
    googleKeysUrl: `${providers.google.url}/jwks`,
    appleKeysUrl: `${providers.apple.url}/jwks`,
    appleAuthUrl: providers.apple.url,
    appleRootPem: trustedRoot.certificate.toString('pem'),
    fetchFromGoogle: playApi.fetch,
    ...trust,
  });
  const log = [];
  const fastify = await createServer(settings, vendors, {
    rateLimits,
    logger: { stream: { write: (line) => log.push(line) } },
  });
  t.after(() => fastify.close());

  async function send(method, url, token, payload) {
    const headers = token ? { authorization: `Bearer ${token}` } : {};
    return answerOf(await fastify.inject({ method, url, headers, payload }));
  }

  const get = (url, token) => send('GET', url, token);
  const post = (url, payload, token) => send('POST', url, token, payload);
  const newNonce = async () => (await post('/auth/nonce')).body.nonce;

  async function signIn({ provider = 'google', displayName, ...claims } = {}) {
    const idToken = await providers[provider].idToken({ nonce: await newNonce(), ...claims });
    return post(`/auth/${provider}`, { idToken, displayName });
  }

  const newSession = async (options) => (await signIn(options)).body.token;
  const listen = () => fastify.listen({ host: '127.0.0.1', port: 0 });

  return { fastify, log, listen, get, post, newNonce, signIn, newSession };
}

/** An hour on, this many more copies start. Closing one waits for its reading of Play's refunds. */
export async function readPlayRefunds(t, { copies = 1 } = {}) {
  await database.query("UPDATE jobs SET due_at = due_at - interval '1 hour'");
  const servers = await Promise.all(Array.from({ length: copies }, () => startServer(t)));
  await Promise.all(servers.map(({ fastify }) => fastify.close()));
  return servers.flatMap(({ log }) => log).join();
}

export function answerOf(response) {
  return { status: response.statusCode, body: response.body ? response.json() : null };
}

export const ok = (body) => ({ status: 200, body });
export const failure = (status, error) => ({ status, body: { error } });
export const REFUNDED = { status: 422, body: { error: 'invalid_proof', isRefunded: true } };
