import assert from 'node:assert/strict';
import { test } from 'node:test';
import { aGoogleProof } from './support/play-store';
import { database, failure, startServer } from './support/test-server';

const advanceTime = (time) =>
  database.query('UPDATE sessions SET expires_at = expires_at - $1::interval', [time]);

test('a session ends after 180 days without use', async (t) => {
  const server = await startServer(t);
  const token = await server.newSession();

  await advanceTime('180 days');

  assert.deepEqual(await server.get('/me', token), failure(401, 'invalid_session'));
});

test('using a session starts its 180 days again', async (t) => {
  const server = await startServer(t);
  const token = await server.newSession();
  await advanceTime('179 days');

  await server.get('/me', token);
  await advanceTime('179 days');

  assert.equal((await server.get('/me', token)).status, 200);
});

test('signing out ends the session', async (t) => {
  const server = await startServer(t);
  const token = await server.newSession();

  await server.post('/auth/signout', undefined, token);

  assert.deepEqual(await server.get('/me', token), failure(401, 'invalid_session'));
});

test("signing out leaves the student's other device signed in", async (t) => {
  const server = await startServer(t);
  const phone = await server.newSession();
  const tablet = await server.newSession();

  await server.post('/auth/signout', undefined, phone);

  assert.equal((await server.get('/me', tablet)).status, 200);
});

test('signing out succeeds for an unknown token', async (t) => {
  const server = await startServer(t);

  assert.equal((await server.post('/auth/signout', undefined, 'unknown')).status, 204);
});

test('/me needs a session', async (t) => {
  const server = await startServer(t);

  assert.deepEqual(await server.get('/me'), failure(401, 'invalid_session'));
});

for (const [path, body] of [
  ['/purchases', aGoogleProof()],
  ['/purchases/release', { store: 'google', purchaseId: 'play-token' }],
  ['/purchases/move', aGoogleProof()],
  ['/me/name', { displayName: 'Ayşe' }],
  ['/me/delete', {}],
]) {
  test(`${path} needs a session`, async (t) => {
    const server = await startServer(t);

    assert.deepEqual(await server.post(path, body, 'unknown'), failure(401, 'invalid_session'));
  });
}
