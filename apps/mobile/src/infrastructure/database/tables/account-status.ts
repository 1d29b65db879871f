import type { Connection, SqlReader } from '@/infrastructure/ports/connection';
import { getRow } from '../database';

/** What happened to the account, kept until the student dismisses it or signs in again. */
export type AccountNews =
  | 'sessionEnded'
  | 'deleted'
  /** Deleted, but Apple may still list Ramak. */
  | 'removeAtApple'
  | 'notDeleted'
  /** A deletion got no reply. The next refresh finds out. */
  | 'deletionUnknown'
  /** The session ended without word of the deletion, so no refresh can find out. */
  | 'deletionUnconfirmed';

export interface AccountStatus {
  /** Apple's id for the student, while signed in with Apple. */
  appleUser: string | null;
  /** This phone's purchase belongs to another account. */
  isLinkedElsewhere: boolean;
  news: AccountNews | null;
}

type StatusRow = Omit<AccountStatus, 'isLinkedElsewhere'> & { isLinkedElsewhere: number };

export async function readAccountStatus(sql: SqlReader): Promise<AccountStatus> {
  const row = await getRow<StatusRow>(
    sql,
    `SELECT apple_user AS appleUser, news,
       is_linked_elsewhere AND store_state = 'owned' AS isLinkedElsewhere
     FROM account_status, entitlement`,
  );
  return { ...row, isLinkedElsewhere: row.isLinkedElsewhere === 1 };
}

export async function writeAccountStatus(
  sql: Connection,
  changes: Partial<AccountStatus>,
): Promise<void> {
  const { appleUser, isLinkedElsewhere, news } = { ...(await readAccountStatus(sql)), ...changes };
  await sql.runAsync(
    'UPDATE account_status SET apple_user = ?, is_linked_elsewhere = ?, news = ?',
    [appleUser, Number(isLinkedElsewhere), news],
  );
}
