import assert from 'node:assert/strict';
import { text } from 'node:stream/consumers';
import { test } from 'node:test';
import { jwtVerify } from 'jose';
import { appleDeveloperKeys } from './support/environment';
import { startWebsite } from './support/loopback';
import { aGoogleProof } from './support/play-store';
import { database, failure, ok, providers, startServer } from './support/test-server';

/** Makes the fake Apple accept any code for `subject`. Returns the forms that it receives. */
function appleKnowsCodeOf(t, subject) {
  const forms = {};
  const { events } = providers.apple;
  events.on('beforeTokenSigning', ({ payload }) => Object.assign(payload, { sub: subject }));
  events.on('beforeResponse', ({ body }, request) => {
    body.refresh_token = 'refresh-token';
    forms.exchange = request.body;
  });
  events.on('beforeRevoke', (_, request) => {
    forms.revocation = text(request).then((body) => new URLSearchParams(body));
  });
  t.after(() => events.removeAllListeners());
  return forms;
}

async function deleteAppleAccount(server, body = { appleCode: 'fresh-code' }) {
  return server.post(
    '/me/delete',
    body,
    await server.newSession({ provider: 'apple', sub: 'ayse' }),
  );
}

async function assertDeletedUnrevoked(answer) {
  assert.deepEqual(answer, ok({ appleRevoked: false }));
  assert.equal(await database.count('users'), 0);
}

test('deleting an account leaves no row about the student', async (t) => {
  const server = await startServer(t);
  const token = await server.newSession();
  await server.post('/purchases', aGoogleProof(), token);

  await server.post('/me/delete', {}, token);

  for (const table of ['users', 'sessions', 'purchases', 'nonces']) {
    assert.equal(await database.count(table), 0, table);
  }
});

test('deleting an account spares the others', async (t) => {
  const server = await startServer(t);
  await server.signIn({ sub: 'mert' });

  await server.post('/me/delete', undefined, await server.newSession({ sub: 'ayse' }));

  assert.deepEqual(await database.query('SELECT subject FROM users'), [{ subject: 'mert' }]);
});

test('deleting an account signs its other devices out', async (t) => {
  const server = await startServer(t);
  const tablet = await server.newSession();

  await server.post('/me/delete', {}, await server.newSession());

  assert.deepEqual(await server.get('/me', tablet), failure(401, 'invalid_session'));
});

test("a deleted account's purchase can be linked to a new one", async (t) => {
  const server = await startServer(t);
  const before = await server.newSession({ sub: 'ayse' });
  const after = await server.newSession({ sub: 'ayse-again' });
  await server.post('/purchases', aGoogleProof(), before);

  await server.post('/me/delete', {}, before);

  assert.deepEqual(await server.post('/purchases', aGoogleProof(), after), ok({ isPro: true }));
});

test("the student's own code revokes the Apple sign-in", async (t) => {
  appleKnowsCodeOf(t, 'ayse');

  assert.deepEqual(await deleteAppleAccount(await startServer(t)), ok({ appleRevoked: true }));
});

test('what is revoked is the refresh token that the code was exchanged for', async (t) => {
  const forms = appleKnowsCodeOf(t, 'ayse');

  await deleteAppleAccount(await startServer(t), { appleCode: 'fresh-code' });

  assert.equal(forms.exchange.code, 'fresh-code');
  assert.equal((await forms.revocation).get('token'), 'refresh-token');
});

test("Apple is given a client secret signed with the developer's key", async (t) => {
  const forms = appleKnowsCodeOf(t, 'ayse');

  await deleteAppleAccount(await startServer(t));

  const secret = await jwtVerify(forms.exchange.client_secret, appleDeveloperKeys.publicKey, {
    issuer: 'TEAM123456',
    subject: 'test.ramak.ios',
    audience: 'https://appleid.apple.com',
    requiredClaims: ['iat', 'exp'],
  });
  assert.deepEqual(secret.protectedHeader, { alg: 'ES256', kid: 'KEY1234567' });
});

test('an Apple account is deleted without a code', async (t) => {
  appleKnowsCodeOf(t, 'ayse');

  await assertDeletedUnrevoked(await deleteAppleAccount(await startServer(t), {}));
});

test("another user's code revokes nothing", async (t) => {
  const forms = appleKnowsCodeOf(t, 'mert');

  await assertDeletedUnrevoked(await deleteAppleAccount(await startServer(t)));
  assert.equal(forms.revocation, undefined);
});

for (const [what, handler] of [
  ['is down', (_, response) => response.writeHead(503).end()],
  ['stays silent', (request) => request.resume()],
]) {
  test(`an Apple account is deleted while Apple ${what}`, async (t) => {
    const apple = await startWebsite(t, handler);
    const server = await startServer(t, { trust: { appleAuthUrl: apple.url } });

    await assertDeletedUnrevoked(await deleteAppleAccount(server));
  });
}
