import type { Connection } from '@/infrastructure/ports/connection';
import { nameKey } from '@/shared/core/text';
import { insertRows } from '../insert-rows';
import { ATTEMPT_COLUMNS, attemptValues } from '../tables/attempts';
import { readProfile, writeProfile } from '../tables/profile';
import { QUESTION_COLUMNS, questionValues } from '../tables/question-rows';
import { MARK_COLUMNS, markValues } from '../tables/worksheet-entries';
import type { WholeArchive } from './whole-archive';

/** Puts these rows, under their own ids, in place of the present ones. The built-in reasons stay. */
export async function replaceArchive(sql: Connection, archive: WholeArchive): Promise<void> {
  // Entries go with their worksheets, and attempts with their questions.
  await sql.runAsync('DELETE FROM worksheets', []);
  await sql.runAsync('DELETE FROM questions', []);
  await sql.runAsync('DELETE FROM subjects', []);
  await sql.runAsync('DELETE FROM error_reasons WHERE NOT is_built_in', []);

  await insertLabels(sql, archive);
  await insertQuestions(sql, archive);
  await insertWorksheets(sql, archive);

  // While the student is signed in, the name is the account's and not the archive's.
  const { authUid, displayName: present } = await readProfile(sql);
  const displayName = authUid === null ? archive.profile.displayName : present;
  // Whoever has an archive needs neither the guide nor the recovery screen.
  await writeProfile(sql, { ...archive.profile, displayName, onboardingSeen: true });
}

async function insertLabels(sql: Connection, { subjects, reasons }: WholeArchive): Promise<void> {
  await insertRows(
    sql,
    'subjects (id, name, name_key, created_at)',
    subjects.map(({ id, name, createdAt }) => [id, name, nameKey(name), createdAt]),
  );
  await insertRows(
    sql,
    'error_reasons (id, label_tr, label_en, is_built_in)',
    reasons
      .filter(({ isBuiltIn }) => !isBuiltIn)
      .map(({ id, labelTr, labelEn }) => [id, labelTr, labelEn, 0]),
  );
}

async function insertQuestions(
  sql: Connection,
  { questions, attempts }: WholeArchive,
): Promise<void> {
  await insertRows(
    sql,
    `questions (id, ${QUESTION_COLUMNS})`,
    questions.map((question) => [question.id, ...questionValues(question)]),
  );
  await insertRows(
    sql,
    `attempts (id, ${ATTEMPT_COLUMNS})`,
    attempts.map((attempt) => [attempt.id, ...attemptValues(attempt)]),
  );
}

async function insertWorksheets(
  sql: Connection,
  { worksheets, worksheetEntries }: WholeArchive,
): Promise<void> {
  await insertRows(
    sql,
    'worksheets (id, title, file_path, created_at)',
    worksheets.map(({ id, title, filePath, createdAt }) => [id, title, filePath, createdAt]),
  );
  await insertRows(
    sql,
    `worksheet_entries (worksheet_id, number, question_id, ${MARK_COLUMNS})`,
    worksheetEntries.map((row) => [
      row.worksheetId,
      row.number,
      row.questionId,
      ...markValues(row),
    ]),
  );
}
