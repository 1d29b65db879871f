import assert from 'node:assert/strict';
import { test } from 'node:test';
import { answerOf, failure, startServer } from './support/test-server';

const LIMIT = 5;
const rateLimits = { perAddress: LIMIT, perSession: LIMIT };

const startBehind = (t, hops) =>
  startServer(t, { rateLimits, environment: { TRUSTED_PROXY_HOPS: String(hops) } });

const requestFrom = (server, address) =>
  server.fastify.inject({ url: '/health', headers: { 'x-forwarded-for': address } });

const requestWith = (server, token) =>
  server.fastify.inject({ url: '/me', headers: { authorization: `Bearer ${token}` } });

const repeat = (count, send) =>
  Promise.all(Array.from({ length: count }, (_, number) => send(number)));
const countServed = (responses) => responses.filter(({ statusCode }) => statusCode === 200).length;

test('an address is served 1,200 times a minute', async (t) => {
  const { fastify } = await startServer(t);

  assert.equal(countServed(await repeat(1201, () => fastify.inject('/assets/icon.svg'))), 1200);
});

test('a session is served 60 times a minute', async (t) => {
  const server = await startServer(t);
  const token = await server.newSession();

  assert.equal(countServed(await repeat(61, () => requestWith(server, token))), 60);
});

for (const path of ['/auth/nonce', '/nowhere']) {
  test(`an address over its limit is refused at ${path} too`, async (t) => {
    const server = await startBehind(t, 0);
    await repeat(LIMIT, () => server.get('/health'));

    assert.deepEqual(await server.post(path), failure(429, 'rate_limited'));
  });
}

for (const [who, send] of [
  ['address', requestFrom],
  ['session', requestWith],
]) {
  test(`a refused ${who} is told when to try again`, async (t) => {
    const server = await startBehind(t, 0);
    const token = await server.newSession();
    await repeat(LIMIT, () => send(server, token));

    assert.match((await send(server, token)).headers['retry-after'], /^\d+$/);
  });
}

test("one session's limit leaves a classmate's alone", async (t) => {
  const server = await startBehind(t, 0);
  const busy = await server.newSession({ sub: 'ayse' });
  await repeat(LIMIT + 1, () => requestWith(server, busy));

  const response = await requestWith(server, await server.newSession({ sub: 'mert' }));

  assert.equal(response.statusCode, 200);
});

test("an address's limit leaves its sessions alone", async (t) => {
  const server = await startBehind(t, 0);
  const token = await server.newSession();
  await repeat(LIMIT, () => server.get('/health'));

  assert.equal((await requestWith(server, token)).statusCode, 200);
});

test('made-up tokens share the limit of their address', async (t) => {
  const server = await startBehind(t, 0);
  await repeat(LIMIT, (number) => requestWith(server, `made-up-${number}`));

  assert.deepEqual(answerOf(await requestWith(server, 'one-more')), failure(429, 'rate_limited'));
});

for (const [rule, hops, address, status] of [
  ['without a proxy, a forwarded address does not lift the limit', 0, '192.0.2.2', 429],
  ['behind a proxy, each address has a limit of its own', 1, '192.0.2.2', 200],
  ['behind a proxy, only the address that the proxy added counts', 1, '192.0.2.2, 192.0.2.1', 429],
]) {
  test(rule, async (t) => {
    const server = await startBehind(t, hops);
    await repeat(LIMIT, () => requestFrom(server, '192.0.2.1'));

    assert.equal((await requestFrom(server, address)).statusCode, status);
  });
}
