import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createHttpAuthApi } from '../../mobile/src/infrastructure/device/account/http-auth-api';
import { aGoogleProof } from './support/play-store';
import { database, providers, startServer } from './support/test-server';

/** The app's own client, talking HTTP to the real server on real PostgreSQL. */
async function connectApp(t) {
  const server = await startServer(t);
  return createHttpAuthApi(await server.listen());
}

async function idTokenFor(api, provider, claims) {
  const { nonce } = (await api.requestNonce()).reply;
  return providers[provider].idToken({ nonce, ...claims });
}

async function signedInApp(t) {
  const api = await connectApp(t);
  const { reply } = await api.signInWithApple({ idToken: await idTokenFor(api, 'apple') });
  return { api, token: reply.token };
}

test('the app signs in to the account that PostgreSQL holds', async (t) => {
  const api = await connectApp(t);
  const idToken = await idTokenFor(api, 'google', { name: 'Ayşe Işık' });

  const { reply } = await api.signInWithGoogle({ idToken });

  const [{ id }] = await database.query('SELECT id FROM users');
  assert.deepEqual(await api.readAccount(reply.token), {
    outcome: 'ok',
    reply: { uid: id, displayName: 'Ayşe Işık', isPro: false },
  });
});

test('the app links a purchase', async (t) => {
  const { api, token } = await signedInApp(t);

  const result = await api.linkPurchase(token, aGoogleProof());

  assert.deepEqual(result, { outcome: 'ok', reply: { isPro: true } });
});

test('the app releases a purchase', async (t) => {
  const { api, token } = await signedInApp(t);
  await api.linkPurchase(token, aGoogleProof({ purchaseToken: 'refunded' }));

  const result = await api.releasePurchase(token, { store: 'google', purchaseId: 'refunded' });

  assert.deepEqual(result, { outcome: 'ok', reply: { isPro: false } });
});

test('the app is refused after it signs out', async (t) => {
  const { api, token } = await signedInApp(t);

  await api.signOut(token);

  assert.deepEqual(await api.readAccount(token), { outcome: 'refused', code: 'invalid_session' });
});

test('the app deletes its account', async (t) => {
  const { api, token } = await signedInApp(t);

  const result = await api.deleteAccount(token, {});

  assert.deepEqual(result, { outcome: 'ok', reply: { appleRevoked: false } });
});
