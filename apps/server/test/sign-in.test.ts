import assert from 'node:assert/strict';
import { test } from 'node:test';
import { database, ok, startServer } from './support/test-server';

test('signing in opens a session for the new account', async (t) => {
  const server = await startServer(t);

  const { token, uid } = (await server.signIn({ name: 'Ayşe Işık' })).body;

  assert.deepEqual(
    await server.get('/me', token),
    ok({ uid, displayName: 'Ayşe Işık', isPro: false }),
  );
});

test('a second sign-in finds the same account', async (t) => {
  const server = await startServer(t);
  await server.signIn({ sub: 'ayse' });

  const { uid } = (await server.signIn({ sub: 'ayse' })).body;

  assert.deepEqual(await database.query('SELECT id FROM users'), [{ id: uid }]);
});

test('first sign-ins that race on two copies of the server make one account', async (t) => {
  const copies = await Promise.all([startServer(t), startServer(t)]);

  const answers = await Promise.all(copies.map((copy) => copy.signIn({ sub: 'ayse' })));

  const [{ id }] = await database.query('SELECT id FROM users');
  assert.deepEqual(
    answers.map(({ body }) => body.uid),
    [id, id],
  );
});

test('the same subject at the other provider is another account', async (t) => {
  const server = await startServer(t);

  await server.signIn({ provider: 'google', sub: 'ayse' });
  await server.signIn({ provider: 'apple', sub: 'ayse' });

  assert.equal(await database.count('users'), 2);
});

test('a new name replaces the stored one', async (t) => {
  const server = await startServer(t);
  await server.signIn({ name: 'Ayşe' });

  const { body } = await server.signIn({ name: 'Ayşe Nur' });

  assert.equal(body.displayName, 'Ayşe Nur');
});

for (const [what, displayName] of [
  ['no name', undefined],
  ['a blank name', ' \n'],
]) {
  test(`a later Apple sign-in with ${what} keeps the first name given`, async (t) => {
    const server = await startServer(t);
    await server.signIn({ provider: 'apple', displayName: 'Ayşe' });

    const { body } = await server.signIn({ provider: 'apple', displayName });

    assert.equal(body.displayName, 'Ayşe');
  });
}

for (const [rule, displayName, stored] of [
  ['a name loses its control characters', '\0Ayşe\r\nIşık\u001B', 'Ayşe Işık'],
  ['a long name is cut to 80 whole characters', '🦉'.repeat(81), '🦉'.repeat(80)],
  ['a name that looks like SQL stays text', "'); DROP TABLE users; --", "'); DROP TABLE users; --"],
]) {
  test(rule, async (t) => {
    const server = await startServer(t);

    const { body } = await server.signIn({ provider: 'apple', displayName });

    assert.equal(body.displayName, stored);
  });
}

test('a typed name is cleaned like any other', async (t) => {
  const server = await startServer(t);

  const { body } = await server.post(
    '/me/name',
    { displayName: '\0Ayşe\nNur ' },
    await server.newSession(),
  );

  assert.equal(body.displayName, 'Ayşe Nur');
});
