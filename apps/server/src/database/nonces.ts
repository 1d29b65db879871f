import { randomBytes } from 'node:crypto';
import type { Database } from './database';

const NONCE_BYTES = 32;
const LIFETIME = '10 minutes';

export async function issueNonce(database: Database): Promise<string> {
  const nonce = randomBytes(NONCE_BYTES).toString('hex');
  await database.query('INSERT INTO nonces (nonce, expires_at) VALUES ($1, now() + $2)', [
    nonce,
    LIFETIME,
  ]);
  return nonce;
}

/** Returns true only once for an unexpired nonce, however many requests race for it. */
export async function spendNonce(database: Database, nonce: string): Promise<boolean> {
  const spent = await database.query(
    'DELETE FROM nonces WHERE nonce = $1 AND expires_at > now() RETURNING nonce',
    [nonce],
  );
  return spent.length > 0;
}
