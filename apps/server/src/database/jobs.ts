import type { Database } from './database';

/** True for only one of the copies that find the job due, which is then due again after `interval`. */
export async function claimJob(
  database: Database,
  name: string,
  interval: string,
): Promise<boolean> {
  const claimed = await database.query(
    `INSERT INTO jobs (name, due_at) VALUES ($1, now() + $2)
     ON CONFLICT (name) DO UPDATE SET due_at = excluded.due_at WHERE jobs.due_at <= now()
     RETURNING name`,
    [name, interval],
  );
  return claimed.length > 0;
}
