import type { Connection } from '@/infrastructure/ports/connection';
import { searchKey } from '@/shared/core/text';

const STATEMENTS = `
  -- An answer is searched apart from the other words.
  ALTER TABLE questions ADD COLUMN answer_search_key TEXT NOT NULL DEFAULT '';

  ALTER TABLE questions ADD COLUMN source TEXT CHECK (length(source) BETWEEN 1 AND 60);
  ALTER TABLE questions ADD COLUMN source_key TEXT;
  ALTER TABLE questions ADD COLUMN note TEXT CHECK (length(note) BETWEEN 1 AND 500);
  ALTER TABLE questions ADD COLUMN is_to_ask INTEGER NOT NULL DEFAULT 0;

  -- A cleaned photo keeps the uncleaned picture beside it.
  ALTER TABLE questions ADD COLUMN photo_look TEXT NOT NULL DEFAULT 'original'
    CHECK (photo_look IN ('original', 'clean', 'noMarks'));
  ALTER TABLE questions ADD COLUMN photo_original_path TEXT;
  ALTER TABLE questions ADD COLUMN text_height REAL;
  ALTER TABLE questions ADD COLUMN solution_look TEXT NOT NULL DEFAULT 'original'
    CHECK (solution_look IN ('original', 'clean', 'noMarks'));
  ALTER TABLE questions ADD COLUMN solution_original_path TEXT;

  ALTER TABLE attempts ADD COLUMN letter TEXT CHECK (letter IN ('A', 'B', 'C', 'D', 'E'));
  ALTER TABLE attempts ADD COLUMN seconds INTEGER CHECK (seconds >= 0);

  -- The photo under saved ink, once its question has another: its file, then its size and covers.
  ALTER TABLE attempts ADD COLUMN ink_photo_path TEXT;
  ALTER TABLE attempts ADD COLUMN ink_photo TEXT
    CHECK ((ink_photo IS NULL) = (ink_photo_path IS NULL));

  ALTER TABLE profile ADD COLUMN saves_ink INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE profile ADD COLUMN exam_date TEXT;

  -- What Home's notices remember. It is not part of a backup.
  CREATE TABLE notices (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    has_chosen_reminders INTEGER NOT NULL DEFAULT 0,
    backup_put_off_on TEXT,
    has_deleted_backup INTEGER NOT NULL DEFAULT 0,
    last_imported_id INTEGER NOT NULL DEFAULT 0
  ) STRICT;

  INSERT INTO notices (id) VALUES (1);
  ALTER TABLE profile ADD COLUMN worksheet_layout TEXT NOT NULL DEFAULT 'twoPerPage'
    CHECK (worksheet_layout IN ('twoPerPage', 'booklet'));

  -- What it takes to undo a mark: its attempt, and the question's schedule before it as JSON.
  ALTER TABLE worksheet_entries ADD COLUMN attempt_id INTEGER
    REFERENCES attempts ON DELETE SET NULL;
  ALTER TABLE worksheet_entries ADD COLUMN schedule_before TEXT;
  CREATE INDEX worksheet_entries_by_attempt ON worksheet_entries (attempt_id);

  -- Questions being entered, and one being edited. A draft follows a renamed subject and a deleted
  -- reason through its references. It is not part of a backup.
  CREATE TABLE drafts (
    kind TEXT PRIMARY KEY CHECK (kind IN ('new', 'edit')),
    edited_id INTEGER REFERENCES questions ON DELETE CASCADE,
    subject TEXT NOT NULL,
    subject_id INTEGER REFERENCES subjects ON DELETE SET NULL,
    topic TEXT NOT NULL,
    error_reason_id INTEGER REFERENCES error_reasons ON DELETE SET NULL,
    settings TEXT NOT NULL,
    question_ids TEXT NOT NULL DEFAULT '[]'
  ) STRICT;

  -- A draft's pages, photos and questions, each as JSON.
  CREATE TABLE draft_records (
    draft_kind TEXT NOT NULL REFERENCES drafts ON DELETE CASCADE,
    id INTEGER NOT NULL,
    subject_id INTEGER REFERENCES subjects ON DELETE SET NULL,
    error_reason_id INTEGER REFERENCES error_reasons ON DELETE SET NULL,
    content TEXT NOT NULL,
    PRIMARY KEY (draft_kind, id)
  ) STRICT;

  -- The question whose solution photo is being picked in a quiz. It is not part of a backup.
  CREATE TABLE solution_pick (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    question_id INTEGER NOT NULL REFERENCES questions ON DELETE CASCADE
  ) STRICT;

  -- What Create PDF measured in photos that have no text height. A row holds only while its photo
  -- is still the question's. It is not part of a backup.
  CREATE TABLE measured_photos (
    question_id INTEGER PRIMARY KEY REFERENCES questions ON DELETE CASCADE,
    photo TEXT NOT NULL,
    text_height REAL
  ) STRICT;

  -- Holds all that Progress and Home count by topic.
  CREATE INDEX questions_by_topic
    ON questions (topic_key, subject_id, stage, error_reason_id, topic);

  CREATE INDEX questions_by_source ON questions (source_key);
  CREATE INDEX questions_by_reason ON questions (error_reason_id);

  -- Finds a question's last try, for free study and the mock exam.
  CREATE INDEX attempts_by_question_and_time ON attempts (question_id, at);

  ALTER TABLE entitlement ADD COLUMN pending_at INTEGER;
  ALTER TABLE entitlement ADD COLUMN is_pending_listed INTEGER NOT NULL DEFAULT 0;
  -- The server knows of a refund, though the store's cache still lists the purchase.
  ALTER TABLE entitlement ADD COLUMN is_refunded INTEGER NOT NULL DEFAULT 0;

  CREATE TABLE account_status (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    -- The name from before the sign-in, which the profile gets back at sign-out.
    phone_name TEXT,
    apple_user TEXT,
    is_linked_elsewhere INTEGER NOT NULL DEFAULT 0,
    news TEXT
  ) STRICT;

  -- Version 1 did not record where a name came from. So it stays with the phone, and is not sent.
  INSERT INTO account_status (id, phone_name)
    VALUES (1, (SELECT display_name FROM profile WHERE auth_uid IS NOT NULL));

  -- A typed name that no account has yet. It has no uid if it was typed while signed out.
  CREATE TABLE unsent_name (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    name TEXT,
    uid TEXT
  ) STRICT;

  -- attempts_by_time serves the same queries.
  DROP INDEX misses_by_time;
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
