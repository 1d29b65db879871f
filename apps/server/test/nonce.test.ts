import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startWebsite } from './support/loopback';
import { database, failure, providers, startServer } from './support/test-server';

const advanceTime = (time) =>
  database.query('UPDATE nonces SET expires_at = expires_at - $1::interval', [time]);

test('a nonce is 32 bytes as hex', async (t) => {
  const server = await startServer(t);

  assert.match(await server.newNonce(), /^[0-9a-f]{64}$/);
});

test('a nonce is still good after nine minutes', async (t) => {
  const server = await startServer(t);
  const nonce = await server.newNonce();

  await advanceTime('9 minutes');

  assert.equal((await server.signIn({ nonce })).status, 200);
});

test('a nonce expires after ten minutes', async (t) => {
  const server = await startServer(t);
  const nonce = await server.newNonce();

  await advanceTime('10 minutes');

  assert.deepEqual(await server.signIn({ nonce }), failure(401, 'invalid_token'));
});

test('a nonce is good once', async (t) => {
  const server = await startServer(t);
  const nonce = await server.newNonce();
  await server.signIn({ nonce });

  assert.deepEqual(await server.signIn({ nonce }), failure(401, 'invalid_token'));
});

test('one token sent twice at once signs in once', async (t) => {
  const server = await startServer(t);
  const idToken = await providers.google.idToken({ nonce: await server.newNonce() });
  const send = () => server.post('/auth/google', { idToken });

  const answers = await Promise.all([send(), send()]);

  assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 401]);
});

test("a provider's outage does not use up the nonce", async (t) => {
  const keyServer = await startWebsite(t, (_, response) => response.writeHead(500).end());
  const withoutKeys = await startServer(t, { trust: { googleKeysUrl: keyServer.url } });
  const healthy = await startServer(t);
  const nonce = await withoutKeys.newNonce();

  await withoutKeys.signIn({ nonce });

  assert.equal((await healthy.signIn({ nonce })).status, 200);
});
