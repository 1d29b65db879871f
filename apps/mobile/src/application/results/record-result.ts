import { deleteAttempt, insertAttempt } from '@/infrastructure/database/tables/attempts';
import { findQuestion, updateSchedule } from '@/infrastructure/database/tables/questions';
import type { Connection, SqlReader } from '@/infrastructure/ports/connection';
import type { Rect } from '@/shared/core/canvas/geometry';
import type {
  Attempt,
  Letter,
  Mode,
  Question,
  Result,
  SavedInk,
  Schedule,
} from '@/shared/core/question';
import { afterAttempt, isSameSchedule } from '@/shared/core/schedule';
import type { App } from '../app';
import { Failure } from '../errors/failure';
import { removeFiles, withNewFiles } from '../files/stored-files';

export interface GivenResult {
  /** The question as the student saw it. */
  question: Question;
  mode: Mode;
  result: Result;
  letter?: Letter | null;
  seconds?: number;
}

export interface InkPicture {
  pngBase64: string;
  page: Rect;
}

export interface RecordedResult {
  attempt: Attempt;
  before: Question;
  after: Schedule;
}

/** If the ink cannot be stored, the result is still recorded and the returned attempt has no ink. */
export function recordResult(
  app: App,
  given: GivenResult,
  picture: InkPicture | null = null,
): Promise<RecordedResult> {
  return withNewFiles(app, async (newPath) => {
    const ink = picture && (await storeInk(app, newPath('ink'), picture));
    return app.database.write((sql) => applyResult(sql, given, app.clock.now(), ink));
  });
}

export async function writeInk(
  app: App,
  path: string,
  { pngBase64, page }: InkPicture,
): Promise<SavedInk> {
  const png = Uint8Array.from(atob(pngBase64), (byte) => byte.charCodeAt(0));
  await app.files.write(path, png);
  return { path, page, photo: null };
}

async function storeInk(app: App, path: string, picture: InkPicture): Promise<SavedInk | null> {
  try {
    return await writeInk(app, path, picture);
  } catch (error) {
    app.errorLog.record('save ink', error);
    await removeFiles(app, [path]);
    return null;
  }
}

/** Inserts the attempt and updates the schedule, inside the caller's transaction. */
export async function applyResult(
  sql: Connection,
  { question, mode, result, letter, seconds }: GivenResult,
  now: Date,
  ink: SavedInk | null = null,
): Promise<RecordedResult> {
  const before = await findUnchanged(sql, question.id, question);
  const after = afterAttempt(before, mode, result, now);
  const attempt = {
    questionId: question.id,
    at: now.toISOString(),
    result,
    mode,
    letter: letter ?? null,
    seconds: seconds ?? null,
    ink,
  };

  const id = await insertAttempt(sql, attempt);
  if (mode !== 'free') await updateSchedule(sql, question.id, after, attempt.at);
  return { attempt: { id, ...attempt }, before, after };
}

export async function undoResult(
  app: App,
  { attempt, before, after }: RecordedResult,
): Promise<void> {
  await app.database.write(async (sql) => {
    await findUnchanged(sql, before.id, after);
    await revertResult(sql, attempt.id, before);
  });
  if (attempt.ink) await removeFiles(app, [attempt.ink.path]);
}

/** Removes the attempt and puts the schedule back, inside the caller's transaction. */
export async function revertResult(
  sql: Connection,
  attemptId: number,
  before: Question,
): Promise<void> {
  await updateSchedule(sql, before.id, before, before.updatedAt);
  await deleteAttempt(sql, attemptId);
}

async function findUnchanged(sql: SqlReader, id: number, expected: Schedule): Promise<Question> {
  const question = await findQuestion(sql, id);
  if (!question) throw new Failure('failure.questionGone');
  if (!isSameSchedule(question, expected)) throw new Failure('failure.questionChanged');
  return question;
}
