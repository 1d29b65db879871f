import assert from 'node:assert/strict';
import { generateKeyPairSync } from 'node:crypto';
import { test } from 'node:test';
import { aGoogleProof } from './support/play-store';
import { failure, ok, startServer } from './support/test-server';

const strangersKey = generateKeyPairSync('rsa', { modulusLength: 2048 }).privateKey;
const genuine = aGoogleProof();

test('a purchase that Play signed makes the account Pro', async (t) => {
  const server = await startServer(t);

  const answer = await server.post('/purchases', genuine, await server.newSession());

  assert.deepEqual(answer, ok({ isPro: true }));
});

for (const [what, proof] of [
  ['that is pending', aGoogleProof({ purchaseState: 4 })],
  ['that was cancelled', aGoogleProof({ purchaseState: 1 })],
  ['with one space added', { ...genuine, json: `${genuine.json} ` }],
  ["signed with a stranger's key", aGoogleProof({}, strangersKey)],
  ['with a signature that is not base64', { ...genuine, signature: '?' }],
  ['in another app', aGoogleProof({ packageName: 'test.other.app' })],
  ['of another product', aGoogleProof({ productId: 'stickers' })],
]) {
  test(`a purchase ${what} is refused`, async (t) => {
    const server = await startServer(t);

    const answer = await server.post('/purchases', proof, await server.newSession());

    assert.deepEqual(answer, failure(422, 'invalid_proof'));
  });
}
