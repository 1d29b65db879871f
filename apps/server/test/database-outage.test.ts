import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startDatabaseProxy } from './support/loopback';
import { database, failure, ok, startServer } from './support/test-server';

/** The default size of pg's pool. */
const MAX_POOLED_CONNECTIONS = 10;

async function signedInThroughProxy(t) {
  const postgres = await startDatabaseProxy(t, database.url);
  const server = await startServer(t, { environment: { DATABASE_URL: postgres.url } });
  return { postgres, server, token: await server.newSession() };
}

test('the server is healthy while the database answers', async (t) => {
  const server = await startServer(t);

  assert.deepEqual(await server.get('/health'), ok({ status: 'ok' }));
});

for (const path of ['/health', '/me']) {
  test(`${path} answers 503 while the database is down`, async (t) => {
    const { postgres, server, token } = await signedInThroughProxy(t);

    postgres.stop();

    assert.deepEqual(await server.get(path, token), failure(503, 'database_unavailable'));
  });
}

test('a session works again once the database is back', async (t) => {
  const { postgres, server, token } = await signedInThroughProxy(t);
  postgres.stop();
  // A failed request drops its connection, so none that was cut is left in the pool.
  for (let count = 0; count < MAX_POOLED_CONNECTIONS; count += 1) await server.get('/me', token);

  await postgres.start();

  assert.equal((await server.get('/me', token)).status, 200);
});

test('a database that stops answering is an outage', async (t) => {
  const { postgres, server, token } = await signedInThroughProxy(t);

  postgres.goSilent();

  assert.deepEqual(await server.get('/me', token), failure(503, 'database_unavailable'));
});

test('a query that PostgreSQL cuts short by shutting down is an outage', async (t) => {
  const server = await startServer(t);
  await database.query('ALTER TABLE nonces ADD CHECK (pg_terminate_backend(pg_backend_pid()))');

  assert.deepEqual(await server.post('/auth/nonce'), failure(503, 'database_unavailable'));
});
