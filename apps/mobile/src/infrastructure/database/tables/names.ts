/**
 * The profile shows the account's name while the student is signed in, and the phone's own name
 * otherwise. A typed name goes to one account at most.
 */
import type { AccountReply } from '@ramak/contract';
import type { Connection, SqlReader } from '@/infrastructure/ports/connection';
import { getRow } from '../database';
import { readProfile, writeProfile } from './profile';

interface UnsentName {
  name: string | null;
  uid: string | null;
}

export async function findUnsentName(sql: SqlReader): Promise<UnsentName | null> {
  const [unsent] = await sql.getAllAsync<UnsentName>('SELECT name, uid FROM unsent_name', []);
  return unsent ?? null;
}

/** A newer name, typed while this one was on its way, stays unsent. */
export async function markNameSent(sql: Connection, { name }: UnsentName): Promise<void> {
  await sql.runAsync('DELETE FROM unsent_name WHERE name IS ?', [name]);
}

export async function writeTypedName(sql: Connection, name: string | null): Promise<void> {
  const { displayName, authUid } = await readProfile(sql);
  // The form also saves a name that was left alone. Sending it could undo another phone's change.
  const isFromAccount = authUid !== null && (name === null || name !== (await readPhoneName(sql)));
  if (name === displayName && isFromAccount) return;

  await writeProfile(sql, { displayName: name });
  await sql.runAsync('REPLACE INTO unsent_name (id, name, uid) VALUES (1, ?, ?)', [name, authUid]);
}

/** At sign-in. A name typed while signed out goes to this account, unless it has a typed one. */
export async function switchToAccountName(sql: Connection, account: AccountReply): Promise<void> {
  const { displayName } = await readProfile(sql);
  await writePhoneName(sql, displayName);

  const unsent = await findUnsentName(sql);
  const isNewOnPhone = unsent?.uid === null && displayName !== null && unsent.name === displayName;
  if (unsent?.uid === account.uid || (isNewOnPhone && !account.isNameTyped)) {
    await sql.runAsync('UPDATE unsent_name SET uid = ?', [account.uid]);
    await writeProfile(sql, { displayName: unsent.name });
  } else {
    await sql.runAsync('DELETE FROM unsent_name', []);
    await writeProfile(sql, { displayName: account.displayName });
  }
}

/** At a refresh. Takes a name that was typed on another phone. */
export async function followAccountName(sql: Connection, account: AccountReply): Promise<void> {
  if (await findUnsentName(sql)) return;
  if (account.isNameTyped) {
    await writeProfile(sql, { displayName: account.displayName });
  } else if (account.displayName === (await readPhoneName(sql))) {
    // The phone's name is the provider's, so it came from this account and has to leave with it.
    await writePhoneName(sql, null);
  }
}

/** At sign-out. */
export async function switchToPhoneName(sql: Connection): Promise<void> {
  await writeProfile(sql, { displayName: await readPhoneName(sql) });
  await writePhoneName(sql, null);
}

async function readPhoneName(sql: SqlReader): Promise<string | null> {
  const { name } = await getRow<{ name: string | null }>(
    sql,
    'SELECT phone_name AS name FROM account_status',
  );
  return name;
}

async function writePhoneName(sql: Connection, name: string | null): Promise<void> {
  await sql.runAsync('UPDATE account_status SET phone_name = ?', [name]);
}
