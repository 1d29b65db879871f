import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { test } from 'node:test';
import { aGoogleProof } from './support/play-store';
import { database, failure, providers, startServer } from './support/test-server';

const EMAIL = 'ayse@school.test';

/** Signs in, is refused a second time, and links a purchase. Returns the secrets that were sent. */
async function visit(server) {
  const idToken = await providers.google.idToken({ nonce: await server.newNonce(), email: EMAIL });
  const { token } = (await server.post('/auth/google', { idToken })).body;
  await server.post('/auth/google', { idToken });
  const proof = aGoogleProof();
  await server.post('/purchases', proof, token);
  return [EMAIL, idToken, token, proof.signature];
}

const foundIn = (text, secrets) => secrets.filter((secret) => text.includes(secret));

test('a session token is stored as its SHA-256', async (t) => {
  const server = await startServer(t);

  const token = await server.newSession();

  assert.deepEqual(await database.query('SELECT token_hash FROM sessions'), [
    { token_hash: createHash('sha256').update(token).digest() },
  ]);
});

test('no table holds a token, a proof or the e-mail address', async (t) => {
  const secrets = await visit(await startServer(t));

  const [{ dump }] = await database.query(
    "SELECT schema_to_xml('public', true, false, '') AS dump",
  );

  assert.match(dump, /<purchase_id>play-token/);
  assert.deepEqual(foundIn(dump, secrets), []);
});

test("no log line holds a token, a proof or the student's addresses", async (t) => {
  const server = await startServer(t);

  const secrets = await visit(server);

  assert.deepEqual(foundIn(server.log.join(), [...secrets, '127.0.0.1']), []);
});

test('an unexpected error tells the caller nothing about itself', async (t) => {
  const server = await startServer(t);
  await database.query('DROP TABLE nonces');

  assert.deepEqual(await server.post('/auth/nonce'), failure(500, 'internal_error'));
});

test('an unexpected error is logged without the row that caused it', async (t) => {
  const server = await startServer(t);
  await database.query('ALTER TABLE users ADD CONSTRAINT nobody CHECK (false)');

  await server.signIn({ name: 'Zeynep' });

  assert.match(server.log.join(), /nobody/);
  assert.doesNotMatch(server.log.join(), /Zeynep/);
});
