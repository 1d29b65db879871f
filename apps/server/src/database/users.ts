import type { Provider } from '../accounts/identity';
import type { Database } from './database';

export interface User {
  uid: string;
  provider: Provider;
  /** The provider's id for the student. */
  subject: string;
  displayName: string | null;
  isPro: boolean;
}

export const USER_COLUMNS = `
  users.id AS uid, provider, subject, display_name AS "displayName",
  EXISTS (SELECT FROM purchases WHERE purchases.user_id = users.id) AS "isPro"`;

/** Creates the user at the first sign-in. At later ones, a missing name keeps the stored one. */
export async function saveUser(
  database: Database,
  { provider, subject, displayName }: Omit<User, 'uid' | 'isPro'>,
): Promise<User> {
  const [user] = await database.query<User>(
    `INSERT INTO users (provider, subject, display_name) VALUES ($1, $2, $3)
     ON CONFLICT (provider, subject)
       DO UPDATE SET display_name = coalesce(excluded.display_name, users.display_name)
     RETURNING ${USER_COLUMNS}`,
    [provider, subject, displayName],
  );
  if (!user) throw new Error('Saving a user returned no row');
  return user;
}

/** The user's sessions and purchase links go too. */
export async function deleteUser(database: Database, uid: string): Promise<void> {
  await database.query('DELETE FROM users WHERE id = $1', [uid]);
}
