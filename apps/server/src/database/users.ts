import type { Provider } from '../accounts/identity';
import type { Database } from './database';

const RECEIPT_LIFETIME = '30 days';

export interface User {
  uid: string;
  provider: Provider;
  /** The provider's id for the student. */
  subject: string;
  displayName: string | null;
  isNameTyped: boolean;
  isPro: boolean;
}

export const USER_COLUMNS = `
  users.id AS uid, provider, subject, display_name AS "displayName", is_name_typed AS "isNameTyped",
  EXISTS (SELECT FROM paid_purchases WHERE paid_purchases.user_id = users.id) AS "isPro"`;

/** Creates the user at the first sign-in. A later one updates the name, unless the student typed it. */
export async function saveUser(
  database: Database,
  { provider, subject, displayName }: Pick<User, 'provider' | 'subject' | 'displayName'>,
): Promise<User> {
  const [user] = await database.query<User>(
    `INSERT INTO users (provider, subject, display_name) VALUES ($1, $2, $3)
     ON CONFLICT (provider, subject) DO UPDATE SET display_name = CASE
       WHEN users.is_name_typed THEN users.display_name
       ELSE coalesce(excluded.display_name, users.display_name)
     END
     RETURNING ${USER_COLUMNS}`,
    [provider, subject, displayName],
  );
  if (!user) throw new Error('Saving a user returned no row');
  return user;
}

export async function findUid(
  database: Database,
  provider: Provider,
  subject: string,
): Promise<string | null> {
  const [user] = await database.query<{ id: string }>(
    'SELECT id FROM users WHERE provider = $1 AND subject = $2',
    [provider, subject],
  );
  return user?.id ?? null;
}

export async function saveTypedName(
  database: Database,
  uid: string,
  displayName: string | null,
): Promise<void> {
  await database.query('UPDATE users SET display_name = $2, is_name_typed = true WHERE id = $1', [
    uid,
    displayName,
  ]);
}

/** The user's sessions and purchase links go too. Each session leaves a receipt, which names nobody. */
export async function deleteUser(database: Database, uid: string): Promise<void> {
  await database.query(
    `WITH receipts AS (
       INSERT INTO deletion_receipts (token_hash, expires_at)
       SELECT token_hash, now() + $2 FROM sessions WHERE user_id = $1
       ON CONFLICT DO NOTHING
     )
     DELETE FROM users WHERE id = $1`,
    [uid, RECEIPT_LIFETIME],
  );
}
