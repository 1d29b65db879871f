import type { Transaction } from '../database';
import { migrateToVersion2 } from './schema-v2';

/** SQL, or a function if rows must also pass through the app's own rules. */
export type Migration = string | Transaction<void>;

/**
 * Each migration takes the database one `user_version` further. A released one never changes: add
 * the next to the end of the list.
 *
 * Days are local `YYYY-MM-DD`, instants are ISO 8601 in UTC, and paths are relative to the app's
 * folder. Ids are never reused.
 */
export const MIGRATIONS: Migration[] = [
  `
  CREATE TABLE subjects (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 40),
    name_key TEXT NOT NULL UNIQUE,
    created_at TEXT NOT NULL
  ) STRICT;

  CREATE TABLE error_reasons (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    label_tr TEXT NOT NULL CHECK (length(label_tr) BETWEEN 1 AND 40),
    label_en TEXT NOT NULL CHECK (length(label_en) BETWEEN 1 AND 40),
    is_built_in INTEGER NOT NULL
  ) STRICT;

  INSERT INTO error_reasons (id, label_tr, label_en, is_built_in) VALUES
    (1, 'Dikkatsizlik', 'Careless', 1),
    (2, 'Konu eksiği', 'Didn’t know the topic', 1),
    (3, 'Yanlış okudum', 'Misread', 1),
    (4, 'Süre yetmedi', 'Time ran out', 1),
    (5, 'Boş bıraktım', 'Left blank', 1);

  CREATE TABLE questions (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    subject_id INTEGER NOT NULL REFERENCES subjects,
    error_reason_id INTEGER REFERENCES error_reasons ON DELETE SET NULL,
    search_key TEXT NOT NULL,
    topic_key TEXT,
    stage TEXT NOT NULL CHECK (stage IN ('wrong', 'revisited', 'closed', 'check')),
    interval_step INTEGER NOT NULL CHECK (interval_step BETWEEN 0 AND 3),
    due_date TEXT,
    topic TEXT CHECK (length(topic) BETWEEN 1 AND 60),
    correct_answer TEXT CHECK (length(correct_answer) BETWEEN 1 AND 200),
    photo_path TEXT NOT NULL,
    photo_width INTEGER NOT NULL,
    photo_height INTEGER NOT NULL,
    covers TEXT NOT NULL,
    solution_photo_path TEXT,
    closed_at TEXT,
    checked_at TEXT,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL
  ) STRICT;

  CREATE INDEX questions_due ON questions (due_date, subject_id, error_reason_id)
    WHERE stage <> 'check';
  CREATE INDEX questions_by_stage ON questions (stage);
  CREATE INDEX questions_by_subject ON questions (subject_id);
  CREATE INDEX questions_by_creation ON questions (created_at, subject_id);

  CREATE TABLE attempts (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    question_id INTEGER NOT NULL REFERENCES questions ON DELETE CASCADE,
    at TEXT NOT NULL,
    result TEXT NOT NULL CHECK (result IN ('solved', 'unsolved')),
    mode TEXT NOT NULL CHECK (mode IN ('review', 'free', 'check')),
    ink_path TEXT,
    ink_page TEXT,
    CHECK ((ink_path IS NULL) = (ink_page IS NULL))
  ) STRICT;

  CREATE INDEX attempts_by_time ON attempts (at, question_id, mode, result);
  CREATE INDEX misses_by_time ON attempts (at, question_id) WHERE result = 'unsolved';
  CREATE INDEX attempts_by_question ON attempts (question_id, result);

  CREATE TABLE worksheets (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    title TEXT NOT NULL CHECK (length(title) BETWEEN 1 AND 80),
    file_path TEXT NOT NULL,
    created_at TEXT NOT NULL
  ) STRICT;

  -- A deleted question leaves its number behind, as on the printed page.
  CREATE TABLE worksheet_entries (
    worksheet_id INTEGER NOT NULL REFERENCES worksheets ON DELETE CASCADE,
    number INTEGER NOT NULL CHECK (number BETWEEN 1 AND 60),
    question_id INTEGER REFERENCES questions ON DELETE SET NULL,
    mark TEXT CHECK (mark IN ('solved', 'unsolved')),
    PRIMARY KEY (worksheet_id, number)
  ) STRICT;

  CREATE INDEX worksheet_entries_by_question ON worksheet_entries (question_id);

  CREATE TABLE profile (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    avatar_type TEXT NOT NULL DEFAULT 'emoji' CHECK (avatar_type IN ('emoji', 'photo')),
    avatar_value TEXT NOT NULL DEFAULT '🦉',
    display_name TEXT CHECK (length(display_name) BETWEEN 1 AND 80),
    language TEXT NOT NULL CHECK (language IN ('tr', 'en')),
    reminder_on INTEGER NOT NULL DEFAULT 0,
    reminder_time TEXT NOT NULL DEFAULT '19:00',
    weekly_reminder_on INTEGER NOT NULL DEFAULT 0,
    onboarding_seen INTEGER NOT NULL DEFAULT 0,
    auth_uid TEXT,
    auth_provider TEXT CHECK (auth_provider IN ('google', 'apple'))
  ) STRICT;

  CREATE TABLE entitlement (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    store_state TEXT NOT NULL CHECK (store_state IN ('none', 'owned', 'lost')),
    purchase_id TEXT,
    account_pro INTEGER NOT NULL
  ) STRICT;

  INSERT INTO entitlement (id, store_state, account_pro) VALUES (1, 'none', 0);

  CREATE TABLE pdf_quota (
    month_key TEXT PRIMARY KEY,
    count INTEGER NOT NULL
  ) STRICT;
  `,
  migrateToVersion2,
];
