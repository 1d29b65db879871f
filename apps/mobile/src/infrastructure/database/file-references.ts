import type { SqlReader } from '../ports/connection';

/** The path of every file that a row points to. */
export async function listReferencedPaths(sql: SqlReader): Promise<string[]> {
  const rows = await sql.getAllAsync<{ path: string }>(
    `SELECT photo_path AS path FROM questions
     UNION ALL SELECT solution_photo_path FROM questions WHERE solution_photo_path IS NOT NULL
     UNION ALL SELECT ink_path FROM attempts WHERE ink_path IS NOT NULL
     UNION ALL SELECT file_path FROM worksheets
     UNION ALL SELECT avatar_value FROM profile WHERE avatar_type = 'photo'`,
    [],
  );
  return rows.map(({ path }) => path);
}
