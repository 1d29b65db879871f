import assert from 'node:assert/strict';
import { test } from 'node:test';
import { aGoogleProof } from './support/play-store';
import { database, failure, ok, startServer } from './support/test-server';

const proof = aGoogleProof();

const advanceTime = (time) =>
  database.query('UPDATE purchases SET moved_at = moved_at - $1::interval', [time]);

async function linkedToAyse(t) {
  const server = await startServer(t);
  await server.post('/purchases', proof, await server.newSession({ sub: 'ayse' }));
  return async (sub, body = proof) =>
    server.post('/purchases/move', body, await server.newSession({ sub }));
}

for (const [time, expected] of [
  ['29 days 23 hours', failure(409, 'moved_recently')],
  ['30 days', ok({ isPro: true })],
]) {
  test(`a second move after ${time} is answered with ${expected.status}`, async (t) => {
    const moveTo = await linkedToAyse(t);
    await moveTo('mert');

    await advanceTime(time);

    assert.deepEqual(await moveTo('ayse'), expected);
  });
}

test('a move may be sent again', async (t) => {
  const moveTo = await linkedToAyse(t);
  await moveTo('mert');

  assert.deepEqual(await moveTo('mert'), ok({ isPro: true }));
});

test("the owner's own request uses up no move", async (t) => {
  const moveTo = await linkedToAyse(t);
  await moveTo('ayse');

  assert.deepEqual(await moveTo('mert'), ok({ isPro: true }));
});

test('of two moves at once, one succeeds', async (t) => {
  const moveTo = await linkedToAyse(t);

  const answers = await Promise.all([moveTo('mert'), moveTo('ece')]);

  assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 409]);
});

test('a move needs a proof that the store signed', async (t) => {
  const moveTo = await linkedToAyse(t);

  assert.deepEqual(
    await moveTo('mert', { ...proof, signature: '?' }),
    failure(422, 'invalid_proof'),
  );
});
