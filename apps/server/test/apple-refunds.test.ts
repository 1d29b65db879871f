import assert from 'node:assert/strict';
import { test } from 'node:test';
import { aCertificate, anAppleNotification, anAppleProof } from './support/app-store';
import { startDatabaseProxy } from './support/loopback';
import { database, failure, ok, REFUNDED, startServer } from './support/test-server';

const ROUTE = '/notifications/apple';

const foreignRoot = await aCertificate({ name: 'CN=Root' });
const proof = await anAppleProof();
const newProof = await anAppleProof({ transaction: { purchaseDate: Date.parse('2024-08-01') } });
const refund = await anAppleNotification('REFUND', { signedOn: '2024-07-01' });

const STEPS = {
  purchase: ['/purchases', proof],
  refund: [ROUTE, refund],
  revocation: [ROUTE, await anAppleNotification('REVOKE')],
  reversal: [ROUTE, await anAppleNotification('REFUND_REVERSED', { signedOn: '2024-07-02' })],
  'second refund': [ROUTE, await anAppleNotification('REFUND', { signedOn: '2024-07-03' })],
  'new purchase': ['/purchases', newProof],
};

async function signedIn(t, options) {
  const server = await startServer(t, options);
  const token = await server.newSession();
  return { server, token, isPro: async () => (await server.get('/me', token)).body.isPro };
}

function everyOrderOf(items) {
  if (items.length === 0) return [[]];
  return items.flatMap((first, index) =>
    everyOrderOf(items.toSpliced(index, 1)).map((rest) => [first, ...rest]),
  );
}

for (const [steps, expected] of [
  [['purchase', 'refund', 'refund'], false],
  [['purchase', 'revocation'], false],
  [['purchase', 'refund', 'reversal'], true],
  [['refund', 'refund', 'reversal'], true],
  [['refund', 'reversal', 'second refund'], false],
  [['purchase', 'refund', 'new purchase'], true],
]) {
  test(`${steps.join(', ')} in any order leaves isPro ${expected}`, async (t) => {
    const { server, token, isPro } = await signedIn(t);

    for (const order of everyOrderOf(steps)) {
      await database.query('DELETE FROM purchases; DELETE FROM refunds');
      // A phone that holds the proof sends it again at each refresh.
      for (const step of [...order, 'purchase']) await server.post(...STEPS[step], token);

      assert.equal(await isPro(), expected, order.join(', '));
    }
  });
}

test('notifications that reach two copies at once end in the latest one', async (t) => {
  const { server, token, isPro } = await signedIn(t);
  const copies = [server, await startServer(t)];
  await server.post('/purchases', proof, token);

  await Promise.all(
    ['second refund', 'reversal', 'refund'].flatMap((step) =>
      copies.map((copy) => copy.post(...STEPS[step])),
    ),
  );

  assert.equal(await isPro(), false);
});

test('a refunded proof is refused after its account was deleted', async (t) => {
  const { server, token } = await signedIn(t);
  await server.post('/purchases', proof, token);
  await server.post(ROUTE, refund);
  await server.post('/me/delete', {}, token);

  const answer = await server.post('/purchases', proof, await server.newSession());

  assert.deepEqual(answer, REFUNDED);
});

test('a new purchase under a refunded id can go to another account', async (t) => {
  const { server, token } = await signedIn(t);
  await server.post('/purchases', proof, token);
  await server.post(ROUTE, refund);

  const answer = await server.post(
    '/purchases',
    newProof,
    await server.newSession({ sub: 'mert' }),
  );

  assert.deepEqual(answer, ok({ isPro: true }));
});

for (const [what, changes] of [
  ['a foreign signature', { root: foreignRoot }],
  ['a foreign signature on its transaction', { transactionRoot: foreignRoot }],
  ['another bundle', { data: { bundleId: 'test.other.app' } }],
  ["another bundle's transaction", { transaction: { bundleId: 'test.other.app' } }],
  ['the Sandbox environment', { data: { environment: 'Sandbox' } }],
]) {
  test(`a refund with ${what} is refused`, async (t) => {
    const server = await startServer(t);

    const answer = await server.post(ROUTE, await anAppleNotification('REFUND', changes));

    assert.deepEqual(answer, failure(400, 'invalid_request'));
    assert.equal(await database.count('refunds'), 0);
  });
}

for (const [what, type, changes] of [
  ['a refund of another product', 'REFUND', { transaction: { productId: 'stickers' } }],
  ['a declined refund', 'REFUND_DECLINED', {}],
  ['a notification without a transaction', 'TEST', { data: { signedTransactionInfo: undefined } }],
  ['a notification without data', 'RENEWAL_EXTENSION', { notification: { data: undefined } }],
]) {
  test(`${what} is only acknowledged`, async (t) => {
    const server = await startServer(t);

    assert.deepEqual(await server.post(ROUTE, await anAppleNotification(type, changes)), ok({}));
    assert.equal(await database.count('refunds'), 0);
  });
}

test("a refund that meets an outage is taken at Apple's retry", async (t) => {
  const postgres = await startDatabaseProxy(t, database.url);
  const { server, token, isPro } = await signedIn(t, {
    environment: { DATABASE_URL: postgres.url },
  });
  await server.post('/purchases', proof, token);
  postgres.stop();
  assert.deepEqual(await server.post(ROUTE, refund), failure(503, 'database_unavailable'));

  await postgres.start();
  await server.post(ROUTE, refund);

  assert.equal(await isPro(), false);
});
