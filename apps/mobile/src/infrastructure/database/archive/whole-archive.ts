import type { SqlReader } from '@/infrastructure/ports/connection';
import type { ErrorReason, Subject } from '@/shared/core/labels';
import type { Preferences } from '@/shared/core/profile';
import type { Attempt, Question } from '@/shared/core/question';
import type { Worksheet } from '@/shared/core/worksheet';
import { getRow } from '../database';
import { selectAttempts } from '../tables/attempts';
import { listReasons } from '../tables/error-reasons';
import { readProfile } from '../tables/profile';
import { selectQuestions } from '../tables/question-rows';
import { listSubjects } from '../tables/subjects';
import { selectEntryRows, type WorksheetEntryRow } from '../tables/worksheet-entries';

export type WorksheetRow = Pick<Worksheet, 'id' | 'title' | 'filePath' | 'createdAt'>;

/** Every row that a backup carries. Pro, sign-in, the quota and the guide belong to the phone. */
export interface WholeArchive {
  profile: Omit<Preferences, 'onboardingSeen'>;
  subjects: Subject[];
  reasons: ErrorReason[];
  questions: Question[];
  attempts: Attempt[];
  worksheets: WorksheetRow[];
  worksheetEntries: WorksheetEntryRow[];
}

export type ArchiveCounts = Record<'questions' | 'attempts' | 'worksheets', number>;

export async function readWholeArchive(sql: SqlReader): Promise<WholeArchive> {
  const profile = await readProfile(sql);
  return {
    profile: {
      avatarType: profile.avatarType,
      avatarValue: profile.avatarValue,
      displayName: profile.displayName,
      language: profile.language,
      reminderOn: profile.reminderOn,
      reminderTime: profile.reminderTime,
      weeklyReminderOn: profile.weeklyReminderOn,
      savesInk: profile.savesInk,
      examDate: profile.examDate,
      worksheetLayout: profile.worksheetLayout,
    },
    subjects: await listSubjects(sql),
    reasons: await listReasons(sql),
    questions: await selectQuestions(sql, 'ORDER BY id'),
    attempts: await selectAttempts(sql, 'ORDER BY id'),
    worksheets: await listWorksheetRows(sql),
    worksheetEntries: await selectEntryRows(sql, 'ORDER BY worksheet_id, number'),
  };
}

export function listWorksheetRows(sql: SqlReader): Promise<WorksheetRow[]> {
  return sql.getAllAsync<WorksheetRow>(
    'SELECT id, title, file_path AS filePath, created_at AS createdAt FROM worksheets ORDER BY id',
    [],
  );
}

export function countWholeArchive(sql: SqlReader): Promise<ArchiveCounts> {
  return getRow<ArchiveCounts>(
    sql,
    `SELECT (SELECT COUNT(*) FROM questions) AS questions,
       (SELECT COUNT(*) FROM attempts) AS attempts,
       (SELECT COUNT(*) FROM worksheets) AS worksheets`,
  );
}

/** Whether the student has entered nothing yet. A question always has a subject. */
export async function isArchiveBlank(sql: SqlReader): Promise<boolean> {
  const rows = await sql.getAllAsync(
    `SELECT 1 FROM subjects
     UNION ALL SELECT 1 FROM worksheets
     UNION ALL SELECT 1 FROM error_reasons WHERE NOT is_built_in
     UNION ALL SELECT 1 FROM profile WHERE display_name IS NOT NULL OR avatar_type = 'photo'
     LIMIT 1`,
    [],
  );
  return rows.length === 0;
}
