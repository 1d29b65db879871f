import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createDevServer } from '../dev/dev-server';
import { database } from './support/test-server';

const PREVIEW = 'http://localhost:8081';

async function startDevServer(t) {
  const server = await createDevServer({ DATABASE_URL: database.url }, [PREVIEW]);
  t.after(() => server.close());
  return server;
}

async function post(server, url, payload, headers) {
  return (await server.inject({ method: 'POST', url, payload, headers })).json();
}

async function signIn(server, provider) {
  const { nonce } = await post(server, '/auth/nonce');
  const { idToken } = await post(server, '/dev/id-token', { provider, nonce });
  return post(server, `/auth/${provider}`, { idToken });
}

async function originAllowedFor(server, origin) {
  const { headers } = await server.inject({ url: '/me', headers: { origin } });
  return headers['access-control-allow-origin'];
}

for (const provider of ['google', 'apple']) {
  test(`the test student signs in with ${provider}`, async (t) => {
    const { uid } = await signIn(await startDevServer(t), provider);

    assert.deepEqual(await database.query('SELECT id, provider FROM users'), [
      { id: uid, provider },
    ]);
  });
}

test("the fake store's purchase is linked under its id", async (t) => {
  const server = await startDevServer(t);
  const { token } = await signIn(server, 'google');
  const proof = { store: 'apple', jws: 'purchase-1' };

  await post(server, '/purchases', proof, { authorization: `Bearer ${token}` });

  assert.deepEqual(await database.query('SELECT purchase_id FROM purchases'), [
    { purchase_id: 'purchase-1' },
  ]);
});

test("the fake store's refund ends the account's Pro", async (t) => {
  const server = await startDevServer(t);
  const headers = { authorization: `Bearer ${(await signIn(server, 'google')).token}` };
  await post(server, '/purchases', { store: 'apple', jws: 'purchase-1' }, headers);

  await post(server, '/notifications/apple', { signedPayload: 'purchase-1' });

  assert.equal((await signIn(server, 'google')).isPro, false);
});

test('the preview may read replies', async (t) => {
  assert.equal(await originAllowedFor(await startDevServer(t), PREVIEW), PREVIEW);
});

test('no other page may read replies', async (t) => {
  assert.equal(await originAllowedFor(await startDevServer(t), 'https://other.test'), undefined);
});
