import assert from 'node:assert/strict';
import { test } from 'node:test';
import { playKeys } from './support/environment';
import { aGoogleProof } from './support/play-store';
import { database, playApi, readPlayRefunds, REFUNDED, startServer } from './support/test-server';

const HOUR_MS = 60 * 60 * 1000;

/** An account with Pro, on a server that has finished its first reading of the list. */
async function aProAccount(t) {
  await (await startServer(t)).fastify.close();
  playApi.reset();
  const server = await startServer(t);
  const token = await server.newSession();
  const link = (purchaseToken) => server.post('/purchases', aGoogleProof({ purchaseToken }), token);
  await link('hers');
  return { server, link, isPro: async () => (await server.get('/me', token)).body.isPro };
}

test('the list is read at start-up', async (t) => {
  playApi.refund('never-linked');

  await (await startServer(t)).fastify.close();

  assert.deepEqual(await database.query('SELECT purchase_id, revoked_at FROM refunds'), [
    { purchase_id: 'never-linked', revoked_at: new Date('2024-07-01') },
  ]);
});

test('a running server reads the list again after an hour', async (t) => {
  t.mock.timers.enable({ apis: ['setInterval'] });
  const { server } = await aProAccount(t);
  playApi.refund('hers');
  await database.query("UPDATE jobs SET due_at = due_at - interval '1 hour'");

  t.mock.timers.tick(HOUR_MS);
  await server.fastify.close();

  assert.equal(await database.count('refunds'), 1);
});

test('a restart within the hour does not read the list again', async (t) => {
  await aProAccount(t);

  await (await startServer(t)).fastify.close();

  assert.equal(playApi.listRequests(), 0);
});

test('only one of two copies reads the list', async (t) => {
  await aProAccount(t);

  await readPlayRefunds(t, { copies: 2 });

  assert.equal(playApi.listRequests(), 1);
});

test('an empty reply is no failure', async (t) => {
  await aProAccount(t);

  assert.doesNotMatch(await readPlayRefunds(t), /failed/);
});

test("other students' refunds leave Pro alone", async (t) => {
  const { isPro } = await aProAccount(t);
  playApi.refundOthers(3);

  await readPlayRefunds(t);

  assert.equal(await isPro(), true);
});

test('a refunded proof is refused after Play has stopped listing it', async (t) => {
  const { link } = await aProAccount(t);
  playApi.refund('hers');
  await readPlayRefunds(t);

  playApi.reset();
  await readPlayRefunds(t);

  assert.deepEqual(await link('hers'), REFUNDED);
});

test('a new purchase after a refund gives Pro', async (t) => {
  const { link, isPro } = await aProAccount(t);
  playApi.refund('hers');
  await readPlayRefunds(t);

  await link('her-second');

  assert.equal(await isPro(), true);
});

test('the pages before an outage count', async (t) => {
  const { isPro } = await aProAccount(t);
  playApi.refund('hers');
  playApi.refundOthers(1000);
  playApi.failAfterPages(1);

  await readPlayRefunds(t);

  assert.equal(await isPro(), false);
});

test('an outage is logged without the access token', async (t) => {
  await aProAccount(t);
  playApi.failAfterPages(0);

  const log = await readPlayRefunds(t);

  assert.match(log, /Reading Play's refunds failed: Unavailable/);
  assert.doesNotMatch(log, /play-access-token/);
});

test('a service account key that Google refuses is logged', async (t) => {
  const PLAY_SERVICE_ACCOUNT_KEY = playKeys.privateKey.export({ type: 'pkcs8', format: 'pem' });
  const server = await startServer(t, { environment: { PLAY_SERVICE_ACCOUNT_KEY } });

  await server.fastify.close();

  assert.match(server.log.join(), /Reading Play's refunds failed: invalid_grant/);
});
