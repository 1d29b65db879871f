import assert from 'node:assert/strict';
import { test } from 'node:test';
import { database, startServer } from './support/test-server';

const HOUR_MS = 60 * 60 * 1000;

for (const [table, addRow] of [
  ['nonces', (server) => server.newNonce()],
  ['sessions', (server) => server.newSession()],
  ['deletion_receipts', async (server) => server.post('/me/delete', {}, await server.newSession())],
]) {
  test(`the hourly sweep leaves only live ${table}`, async (t) => {
    t.mock.timers.enable({ apis: ['setInterval'] });
    const server = await startServer(t);
    await addRow(server);
    await database.query(`UPDATE ${table} SET expires_at = now()`);
    await addRow(server);

    t.mock.timers.tick(HOUR_MS);
    await server.fastify.close();

    const rows = await database.query(`SELECT expires_at > now() AS "isLive" FROM ${table}`);
    assert.deepEqual(rows, [{ isLive: true }]);
  });
}
