import assert from 'node:assert/strict';
import { join } from 'node:path';
import { test } from 'node:test';
import { runner } from 'node-pg-migrate';
import { anAppleNotification } from './support/app-store';
import { database, ok, startServer } from './support/test-server';

const UID = '7d9f3a52-1c44-4e0b-9a6d-2f8b5c1e0a77';
const TABLES = ['users', 'sessions', 'nonces', 'purchases'];

/** The database of release 1: a Pro account, with a session whose token is "token". */
async function createSchema1() {
  await runner({
    databaseUrl: database.url,
    dir: join(import.meta.dirname, '../migrations'),
    direction: 'up',
    count: 1,
    migrationsTable: 'migrations',
    log: () => undefined,
  });
  await database.query(`
    INSERT INTO users (id, provider, subject, display_name) VALUES ('${UID}', 'apple', 'ayse', 'Ayşe');
    INSERT INTO sessions VALUES (sha256('token'), '${UID}', now() + '90 days');
    INSERT INTO nonces VALUES ('abc123', now() + '5 minutes');
    INSERT INTO purchases VALUES ('apple', '2000000123', '${UID}')`);
}

for (const table of TABLES) {
  test(`every value in ${table} is kept`, async (t) => {
    await createSchema1();
    const before = await database.query(`SELECT * FROM ${table}`);

    await startServer(t);

    const columns = Object.keys(before[0]).join(', ');
    assert.deepEqual(await database.query(`SELECT ${columns} FROM ${table}`), before);
  });
}

test('a session from release 1 still opens its Pro account', async (t) => {
  await createSchema1();

  const server = await startServer(t);

  assert.deepEqual(
    await server.get('/me', 'token'),
    ok({ uid: UID, displayName: 'Ayşe', isPro: true }),
  );
});

test('a refund ends a purchase that release 1 linked', async (t) => {
  await createSchema1();
  const server = await startServer(t);

  await server.post('/notifications/apple', await anAppleNotification('REFUND'));

  assert.equal((await server.get('/me', 'token')).body.isPro, false);
});
