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

test('the preview may read replies', async (t) => {
  assert.equal(await originAllowedFor(await startDevServer(t), PREVIEW), PREVIEW);
});

test('no other page may read replies', async (t) => {
  assert.equal(await originAllowedFor(await startDevServer(t), 'https://other.test'), undefined);
});
