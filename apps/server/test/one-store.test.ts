import assert from 'node:assert/strict';
import { test } from 'node:test';
import { anAppleNotification, anAppleProof } from './support/app-store';
import { without } from './support/environment';
import { aGoogleProof } from './support/play-store';
import { failure, ok, playApi, startServer } from './support/test-server';

const startWithout = (t, group) => startServer(t, { environment: without(group) });

for (const [group, provider, proof] of [
  ['Apple', 'google', aGoogleProof()],
  ['Play', 'google', await anAppleProof()],
  ['Google', 'apple', aGoogleProof()],
]) {
  test(`without ${group}'s settings, the rest still gives Pro`, async (t) => {
    const server = await startWithout(t, group);

    const answer = await server.post('/purchases', proof, await server.newSession({ provider }));

    assert.deepEqual(answer, ok({ isPro: true }));
  });
}

for (const group of ['Apple', 'Google']) {
  for (const [what, claims] of [
    ['a genuine token', {}],
    ['a token without an audience', { aud: undefined }],
  ]) {
    test(`without ${group}'s settings, ${what} is refused`, async (t) => {
      const server = await startWithout(t, group);

      const answer = await server.signIn({ provider: group.toLowerCase(), ...claims });

      assert.deepEqual(answer, failure(401, 'invalid_token'));
    });
  }
}

for (const [group, proof] of [
  ['Apple', await anAppleProof()],
  ['Play', aGoogleProof()],
]) {
  for (const path of ['/purchases', '/purchases/move']) {
    test(`without ${group}'s settings, ${path} refuses its proof`, async (t) => {
      const server = await startWithout(t, group);

      const answer = await server.post(path, proof, await server.newSession());

      assert.deepEqual(answer, failure(422, 'invalid_proof'));
    });
  }
}

test("without Apple's settings, its notification is refused", async (t) => {
  const server = await startWithout(t, 'Apple');

  const answer = await server.post('/notifications/apple', await anAppleNotification('REFUND'));

  assert.deepEqual(answer, failure(400, 'invalid_request'));
});

test("without Play's settings, its refunds are not asked for", async (t) => {
  await (await startWithout(t, 'Play')).fastify.close();

  assert.equal(playApi.listRequests(), 0);
});

test("without Google's settings, the deletion page has no Google button", async (t) => {
  const { fastify } = await startWithout(t, 'Google');

  assert.doesNotMatch((await fastify.inject('/delete-account')).body, /google|<script/i);
});

for (const [aud, status] of [
  ['web-client', 200],
  ['ios-client', 401],
  [undefined, 401],
]) {
  test(`with only Google's web client, the audience ${aud} is answered with ${status}`, async (t) => {
    const server = await startServer(t, { environment: { GOOGLE_IOS_CLIENT_ID: undefined } });

    assert.equal((await server.signIn({ aud })).status, status);
  });
}
