import { hash as digest, randomBytes } from 'node:crypto';
import type { Database } from './database';
import { USER_COLUMNS, type User } from './users';

const TOKEN_BYTES = 32;
const LIFETIME = '180 days';
/** A session is renewed at most once a day, so that nearly every request only reads. */
const RENEW_BELOW = '179 days';

// Named, because every signed-in request runs it.
const FIND_SESSION = {
  name: 'find-session',
  text: `SELECT ${USER_COLUMNS}, expires_at < now() + interval '${RENEW_BELOW}' AS "needsRenewal"
     FROM sessions JOIN users ON users.id = sessions.user_id
     WHERE token_hash = $1 AND expires_at > now()`,
};

/** Returns the session token. Only its hash is stored. */
export async function startSession(database: Database, uid: string): Promise<string> {
  const token = randomBytes(TOKEN_BYTES).toString('base64url');
  await database.query(
    'INSERT INTO sessions (token_hash, user_id, expires_at) VALUES ($1, $2, now() + $3)',
    [hashOf(token), uid, LIFETIME],
  );
  return token;
}

/** Finds the user of an unexpired session, and extends the session. */
export async function resumeSession(database: Database, token: string): Promise<User | null> {
  const hash = hashOf(token);
  const [user] = await database.query<User & { needsRenewal: boolean }>(FIND_SESSION, [hash]);
  if (!user) return null;

  if (user.needsRenewal) {
    await database.query('UPDATE sessions SET expires_at = now() + $2 WHERE token_hash = $1', [
      hash,
      LIFETIME,
    ]);
  }
  return user;
}

export async function endSession(database: Database, token: string): Promise<void> {
  await database.query('DELETE FROM sessions WHERE token_hash = $1', [hashOf(token)]);
}

/** Whether the session ended because its account was deleted. */
export async function hasDeletionReceipt(database: Database, token: string): Promise<boolean> {
  const receipts = await database.query('SELECT FROM deletion_receipts WHERE token_hash = $1', [
    hashOf(token),
  ]);
  return receipts.length > 0;
}

function hashOf(token: string): Buffer {
  return digest('sha256', token, 'buffer');
}
