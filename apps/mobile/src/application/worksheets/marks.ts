/** Results of work on paper. A mark counts as a review if its question is due, else as free study. */
import {
  listWorksheetEntries,
  updateMark,
} from '@/infrastructure/database/tables/worksheet-entries';
import type { Connection } from '@/infrastructure/ports/connection';
import { dayOf } from '@/shared/core/days';
import type { Question, Result } from '@/shared/core/question';
import { modeOn } from '@/shared/core/schedule';
import { isUnmarked, type WorksheetEntry } from '@/shared/core/worksheet';
import type { App } from '../app';
import { Failure } from '../errors/failure';
import { applyResult, revertResult } from '../results/record-result';

/** Gives, changes or, with `null`, takes back the mark of one entry. */
export function markEntry(
  app: App,
  worksheetId: number,
  number: number,
  result: Result | null,
): Promise<void> {
  return setMarks(app, worksheetId, (entry) => entry.number === number, result);
}

export function markRestSolved(app: App, worksheetId: number): Promise<void> {
  return setMarks(app, worksheetId, isUnmarked, 'solved');
}

/** Final marks stay. */
export function takeBackMarks(app: App, worksheetId: number): Promise<void> {
  return setMarks(app, worksheetId, ({ undo }) => undo !== null, null);
}

function setMarks(
  app: App,
  worksheetId: number,
  isChosen: (entry: WorksheetEntry) => boolean,
  result: Result | null,
): Promise<void> {
  return app.database.write(async (sql) => {
    const entries = await listWorksheetEntries(sql, worksheetId);
    for (const entry of entries.filter(isChosen)) {
      if (entry.mark !== result) await setMark(sql, worksheetId, entry, result, app.clock.now());
    }
  });
}

async function setMark(
  sql: Connection,
  worksheetId: number,
  entry: WorksheetEntry,
  result: Result | null,
  now: Date,
): Promise<void> {
  const question = await revertMark(sql, entry);
  const mode = modeOn(question, dayOf(now));
  const recorded = result && (await applyResult(sql, { question, mode, result }, now));
  await updateMark(sql, worksheetId, entry.number, {
    mark: result,
    attemptId: recorded && recorded.attempt.id,
    scheduleBefore: recorded && recorded.before,
  });
}

/** Undoes the result of the entry's mark, if it has one, and gives the question as it then is. */
async function revertMark(
  sql: Connection,
  { question, mark, undo }: WorksheetEntry,
): Promise<Question> {
  if (!question) throw new Failure('failure.questionGone');
  if (!mark) return question;
  if (!undo) throw new Failure('worksheets.finalMark');

  const before = { ...question, ...undo.scheduleBefore };
  await revertResult(sql, undo.attemptId, before);
  return before;
}
