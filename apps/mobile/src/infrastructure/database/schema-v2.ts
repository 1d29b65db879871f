import { searchKey } from '@/shared/core/text';
import type { Connection } from '../ports/connection';

const STATEMENTS = `
  -- An answer is searched apart from the other words.
  ALTER TABLE questions ADD COLUMN answer_search_key TEXT NOT NULL DEFAULT '';

  -- The photo under saved ink, once its question has another: its file, then its size and covers.
  ALTER TABLE attempts ADD COLUMN ink_photo_path TEXT;
  ALTER TABLE attempts ADD COLUMN ink_photo TEXT
    CHECK ((ink_photo IS NULL) = (ink_photo_path IS NULL));

  ALTER TABLE profile ADD COLUMN saves_ink INTEGER NOT NULL DEFAULT 0;
`;

export async function migrateToVersion2(sql: Connection): Promise<void> {
  await sql.execAsync(STATEMENTS);
  await rebuildSearchKeys(sql);
}

/** One statement for all rows, since each statement is a round trip to native code. */
async function rebuildSearchKeys(sql: Connection): Promise<void> {
  const rows = await sql.getAllAsync<{ id: number; topic: string | null; answer: string | null }>(
    'SELECT id, topic, correct_answer AS answer FROM questions',
    [],
  );
  const keys = rows.map(({ id, topic, answer }) => ({
    id,
    topic: searchKey(topic ?? ''),
    answer: searchKey(answer ?? ''),
  }));
  await sql.runAsync(
    `UPDATE questions SET search_key = value ->> 'topic', answer_search_key = value ->> 'answer'
     FROM json_each(?) WHERE questions.id = value ->> 'id'`,
    [JSON.stringify(keys)],
  );
}
