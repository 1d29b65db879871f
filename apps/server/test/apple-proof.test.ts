import assert from 'node:assert/strict';
import { createHash, KeyObject, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { appStoreKeyOf } from '../src/purchases/apple-chain';
import { VENDOR_TRUST } from '../src/vendors';
import { aCertificate, anAppleProof, trustedRoot } from './support/app-store';
import { database, failure, ok, startServer } from './support/test-server';

const foreignRoot = await aCertificate({ name: 'CN=Root' });
const foreignIntermediate = await aCertificate({ name: 'CN=Intermediate' });

async function link(t, proof, environment) {
  const server = await startServer(t, { environment });
  return server.post('/purchases', proof, await server.newSession());
}

test("a transaction that Apple's chain signed makes the account Pro", async (t) => {
  assert.deepEqual(await link(t, await anAppleProof()), ok({ isPro: true }));
});

test('a purchase is known by its original transaction id', async (t) => {
  const transaction = { originalTransactionId: '41', transactionId: '42' };

  await link(t, await anAppleProof({ transaction }));

  assert.deepEqual(await database.query('SELECT purchase_id FROM purchases'), [
    { purchase_id: '41' },
  ]);
});

test('a leaf that expired after it signed is accepted', async (t) => {
  const proof = await anAppleProof({
    transaction: { signedDate: Date.parse('2021-06-01') },
    leaf: { notAfter: new Date('2022-01-01') },
  });

  assert.deepEqual(await link(t, proof), ok({ isPro: true }));
});

test('a staging server accepts a Sandbox purchase', async (t) => {
  const proof = await anAppleProof({ transaction: { environment: 'Sandbox' } });

  assert.deepEqual(await link(t, proof, { APPLE_ENVIRONMENT: 'Sandbox' }), ok({ isPro: true }));
});

for (const [what, changes] of [
  ['a foreign root', { root: foreignRoot }],
  ['a leaf that the intermediate did not sign', { leaf: { issuer: foreignIntermediate } }],
  ['a wrong issuer name', { intermediate: { issuer: { ...trustedRoot, name: 'CN=Other' } } }],
  ['two certificates', { chainLength: 2 }],
  ['no marker on the leaf', { leaf: { marker: null } }],
  ['no marker on the intermediate', { intermediate: { marker: null } }],
  ['an intermediate that is no authority', { intermediate: { isAuthority: false } }],
  ['a leaf that had expired', { leaf: { notAfter: new Date('2022-01-01') } }],
  ['an intermediate that had expired', { intermediate: { notAfter: new Date('2022-01-01') } }],
  ['another bundle', { transaction: { bundleId: 'test.other.app' } }],
  ['another product', { transaction: { productId: 'stickers' } }],
  ['the Sandbox environment', { transaction: { environment: 'Sandbox' } }],
  ['a revocation date', { transaction: { revocationDate: Date.parse('2024-05-01') } }],
]) {
  test(`a transaction with ${what} is refused`, async (t) => {
    assert.deepEqual(await link(t, await anAppleProof(changes)), failure(422, 'invalid_proof'));
  });
}

test('a transaction that was changed after signing is refused', async (t) => {
  const stickers = await anAppleProof({ transaction: { productId: 'stickers' } });
  const [header, , signature] = stickers.jws.split('.');
  const [, proPayload] = (await anAppleProof()).jws.split('.');

  const answer = await link(t, { store: 'apple', jws: `${header}.${proPayload}.${signature}` });

  assert.deepEqual(answer, failure(422, 'invalid_proof'));
});

test('text that is no transaction is refused', async (t) => {
  assert.deepEqual(await link(t, { store: 'apple', jws: 'hello' }), failure(422, 'invalid_proof'));
});

test('the bundled root is Apple Root CA - G3', () => {
  const { raw } = new X509Certificate(VENDOR_TRUST.appleRootPem);

  assert.equal(
    createHash('sha256').update(raw).digest('hex'),
    '63343abfb89a6a03ebb57e9b3f5fa7be7c4f5c756f3017b3a8c488c3653e9179',
  );
});

// Public certificates, as Apple publishes them in apple/app-store-server-library-node.
test("the App Store's real certificates lead to the bundled root", async () => {
  const pem = readFileSync(new URL('support/app-store-chain.pem', import.meta.url), 'utf8');
  const [leaf, intermediate] = pem.split(/(?=-----BEGIN)/);
  const chain = { leaf, intermediate, root: VENDOR_TRUST.appleRootPem };

  const key = await appStoreKeyOf(chain, new Date('2026-01-01'));

  assert.ok(KeyObject.from(key).equals(new X509Certificate(leaf).publicKey));
});
