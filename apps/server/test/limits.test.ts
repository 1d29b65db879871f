import assert from 'node:assert/strict';
import { test } from 'node:test';
import { answerOf, failure, startServer } from './support/test-server';

const requestFrom = (server, address) =>
  server.fastify.inject({ url: '/health', headers: { 'x-forwarded-for': address } });

function useUpLimit(server, address) {
  return Promise.all(Array.from({ length: 120 }, () => requestFrom(server, address)));
}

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

test('120 requests in a minute are served', async (t) => {
  const server = await startServer(t);

  const responses = await useUpLimit(server, '192.0.2.1');

  assert.equal(responses.filter(({ statusCode }) => statusCode === 200).length, 120);
});

test('request 121 is refused, on any route', async (t) => {
  const server = await startServer(t);
  await useUpLimit(server, '192.0.2.1');

  assert.deepEqual(await server.post('/auth/nonce'), failure(429, 'rate_limited'));
});

test('a refused request is told when to try again', async (t) => {
  const server = await startServer(t);
  await useUpLimit(server, '192.0.2.1');

  const { headers } = await requestFrom(server, '192.0.2.1');

  assert.match(headers['retry-after'], /^\d+$/);
});

test('without a proxy, a forwarded address does not lift the limit', async (t) => {
  const server = await startServer(t, { environment: { TRUSTED_PROXY_HOPS: '0' } });
  await useUpLimit(server, '192.0.2.1');

  assert.equal((await requestFrom(server, '192.0.2.2')).statusCode, 429);
});

test('behind a proxy, each student has a limit of their own', async (t) => {
  const server = await startServer(t, { environment: { TRUSTED_PROXY_HOPS: '1' } });
  await useUpLimit(server, '192.0.2.1');

  assert.equal((await requestFrom(server, '192.0.2.2')).statusCode, 200);
});

test('behind a proxy, only the address that the proxy added counts', async (t) => {
  const server = await startServer(t, { environment: { TRUSTED_PROXY_HOPS: '1' } });
  await useUpLimit(server, '192.0.2.1');

  assert.equal((await requestFrom(server, '192.0.2.2, 192.0.2.1')).statusCode, 429);
});
