import assert from 'node:assert/strict';
import { test } from 'node:test';
import { aGoogleProof } from './support/play-store';
import { failure, ok, startServer } from './support/test-server';

const proof = aGoogleProof({ purchaseToken: 'first' });
const purchase = { store: 'google', purchaseId: 'first' };

async function withLinkedPurchase(t) {
  const server = await startServer(t);
  const owner = await server.newSession({ sub: 'ayse' });
  const other = await server.newSession({ sub: 'mert' });
  await server.post('/purchases', proof, owner);
  return { server, owner, other };
}

test('Pro follows the account to a new phone', async (t) => {
  const { server } = await withLinkedPurchase(t);

  assert.equal((await server.signIn({ sub: 'ayse' })).body.isPro, true);
});

test('a purchase makes no other account Pro', async (t) => {
  const { server, other } = await withLinkedPurchase(t);

  assert.equal((await server.get('/me', other)).body.isPro, false);
});

test('the owner may send the same proof again', async (t) => {
  const { server, owner } = await withLinkedPurchase(t);

  assert.deepEqual(await server.post('/purchases', proof, owner), ok({ isPro: true }));
});

test('a purchase stays with the first account that linked it', async (t) => {
  const { server, other } = await withLinkedPurchase(t);

  assert.deepEqual(await server.post('/purchases', proof, other), failure(409, 'linked_elsewhere'));
});

test('one proof from two accounts at once is linked to one', async (t) => {
  const server = await startServer(t);
  const tokens = [
    await server.newSession({ sub: 'ayse' }),
    await server.newSession({ sub: 'mert' }),
  ];

  const answers = await Promise.all(tokens.map((token) => server.post('/purchases', proof, token)));

  assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 409]);
});

test("the owner's release ends Pro", async (t) => {
  const { server, owner } = await withLinkedPurchase(t);

  assert.deepEqual(await server.post('/purchases/release', purchase, owner), ok({ isPro: false }));
});

test("another account's release changes nothing", async (t) => {
  const { server, owner, other } = await withLinkedPurchase(t);

  await server.post('/purchases/release', purchase, other);

  assert.equal((await server.get('/me', owner)).body.isPro, true);
});

test('an account with a second purchase stays Pro after a release', async (t) => {
  const { server, owner } = await withLinkedPurchase(t);
  await server.post('/purchases', aGoogleProof({ purchaseToken: 'second' }), owner);

  assert.deepEqual(await server.post('/purchases/release', purchase, owner), ok({ isPro: true }));
});

test('a purchase id that PostgreSQL cannot hold is a bad request', async (t) => {
  const { server, owner } = await withLinkedPurchase(t);

  const answer = await server.post('/purchases/release', { ...purchase, purchaseId: '\0' }, owner);

  assert.deepEqual(answer, failure(400, 'invalid_request'));
});
