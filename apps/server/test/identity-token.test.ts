import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { test } from 'node:test';
import { decodeJwt, decodeProtectedHeader, generateKeyPair, SignJWT, UnsecuredJWT } from 'jose';
import { startWebsite } from './support/loopback';
import { database, failure, providers, startServer } from './support/test-server';

const strangersKey = (await generateKeyPair('RS256')).privateKey;

const secondsAgo = (seconds) => Math.floor(Date.now() / 1000) - seconds;

function signedAgain(token, key, header = {}) {
  return new SignJWT(decodeJwt(token))
    .setProtectedHeader({ ...decodeProtectedHeader(token), ...header })
    .sign(key);
}

async function assertRefused(answer) {
  assert.deepEqual(answer, failure(401, 'invalid_token'));
  assert.equal(await database.count('users'), 0);
}

for (const [what, claims] of [
  ["Google's issuer without a scheme", { iss: 'accounts.google.com' }],
  ['the iOS client as its audience', { aud: 'ios-client' }],
]) {
  test(`a token with ${what} is accepted`, async (t) => {
    const server = await startServer(t);

    assert.equal((await server.signIn(claims)).status, 200);
  });
}

test('a token that expired 30 seconds ago is accepted, since clocks differ', async (t) => {
  const server = await startServer(t);

  assert.equal((await server.signIn({ exp: secondsAgo(30) })).status, 200);
});

for (const [what, claims] of [
  ['another issuer', { iss: 'https://issuer.test' }],
  ['another audience', { aud: 'another-app' }],
  ['an expiry two minutes ago', { exp: secondsAgo(120) }],
  ['no expiry', { exp: undefined }],
  ['no subject', { sub: undefined }],
  ['no nonce', { nonce: undefined }],
  ['a nonce that was never issued', { nonce: 'ab'.repeat(32) }],
  ['a nonce that PostgreSQL cannot hold', { nonce: '\0' }],
]) {
  for (const provider of ['google', 'apple']) {
    test(`a token from ${provider} with ${what} is refused`, async (t) => {
      const server = await startServer(t);

      await assertRefused(await server.signIn({ provider, ...claims }));
    });
  }
}

for (const [what, alter] of [
  ["signed with a stranger's key", (token) => signedAgain(token, strangersKey)],
  ['naming an unknown key', (token) => signedAgain(token, strangersKey, { kid: 'unknown' })],
  ['signed with HS256', (token) => signedAgain(token, randomBytes(32), { alg: 'HS256' })],
  ['without a signature', (token) => new UnsecuredJWT(decodeJwt(token)).encode()],
  ['that is no JWT', () => 'hello'],
]) {
  test(`a token ${what} is refused`, async (t) => {
    const server = await startServer(t);
    const genuine = await providers.google.idToken({ nonce: await server.newNonce() });

    await assertRefused(await server.post('/auth/google', { idToken: await alter(genuine) }));
  });
}

test("a Google token is refused at Apple's route", async (t) => {
  const server = await startServer(t);
  const idToken = await providers.google.idToken({ nonce: await server.newNonce() });

  await assertRefused(await server.post('/auth/apple', { idToken }));
});

for (const [what, handler] of [
  ['stays silent', (request) => request.resume()],
  ['answers 500', (_, response) => response.writeHead(500).end()],
  ['answers HTML', (_, response) => response.end('<h1>Hello</h1>')],
  ['answers {}', (_, response) => response.end('{}')],
]) {
  test(`a key server that ${what} is an outage`, async (t) => {
    const keyServer = await startWebsite(t, handler);
    const server = await startServer(t, { trust: { googleKeysUrl: keyServer.url } });

    assert.deepEqual(await server.signIn(), failure(503, 'provider_unavailable'));
  });
}

test('a key server that has stopped is an outage', async (t) => {
  const keyServer = await startWebsite(t);
  const server = await startServer(t, { trust: { googleKeysUrl: keyServer.url } });
  keyServer.stop();

  assert.deepEqual(await server.signIn(), failure(503, 'provider_unavailable'));
});
