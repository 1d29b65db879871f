import assert from 'node:assert/strict';
import { test } from 'node:test';
import { answerOf, failure, startServer } from './support/test-server';

for (const [what, payload, type] of [
  ['broken JSON', '{"idToken":', 'application/json'],
  ['an empty body', '', 'application/json'],
  ['a field of the wrong type', '{"idToken":7}', 'application/json'],
  ['a form', 'idToken=abc', 'application/x-www-form-urlencoded'],
]) {
  test(`${what} is a bad request`, async (t) => {
    const { fastify } = await startServer(t);

    const response = await fastify.inject({
      method: 'POST',
      url: '/auth/google',
      headers: { 'content-type': type },
      payload,
    });

    assert.deepEqual(answerOf(response), failure(400, 'invalid_request'));
  });
}

test('a broken path is a bad request', async (t) => {
  const server = await startServer(t);

  assert.deepEqual(await server.get('/%zz'), failure(400, 'invalid_request'));
});

test('a body of 33 KiB is too large', async (t) => {
  const server = await startServer(t);

  const answer = await server.post('/auth/google', { idToken: 'a'.repeat(33 * 1024) });

  assert.deepEqual(answer, failure(413, 'too_large'));
});
