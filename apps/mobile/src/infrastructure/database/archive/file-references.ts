import type { SqlReader } from '@/infrastructure/ports/connection';
import type { Cleaning } from '@/shared/core/cleaned-files';
import type { Attempt, Question, ScannedFile } from '@/shared/core/question';
import { allOf, inList, type Condition } from '../conditions';
import { selectAttempts } from '../tables/attempts';
import { readProfile } from '../tables/profile';
import { selectQuestions } from '../tables/question-rows';
import { listWorksheetRows, type WholeArchive, type WorksheetRow } from './whole-archive';

/** The folders of the files that rows point to. */
export type ArchiveFolder = 'photos' | 'ink' | 'worksheets';

type RowsWithFiles = Pick<WholeArchive, 'profile' | 'questions' | 'attempts' | 'worksheets'>;
type ChangePath = (path: string, folder: ArchiveFolder, cleaning?: Cleaning) => string;

/**
 * The only list of the columns that hold files. Deleting, backing up and the search for stray files
 * all go through it, so a new column is added here and nowhere else.
 */
const withPaths = {
  question: (question: Question, change: ChangePath): Question => ({
    ...question,
    photo: withScannedPaths(question.photo, change),
    solutionPhoto: question.solutionPhoto && withScannedPaths(question.solutionPhoto, change),
  }),
  attempt: ({ ink, ...attempt }: Attempt, change: ChangePath): Attempt => ({
    ...attempt,
    ink: ink && {
      ...ink,
      path: change(ink.path, 'ink'),
      photo: ink.photo && { ...ink.photo, path: change(ink.photo.path, 'photos') },
    },
  }),
  worksheet: (worksheet: WorksheetRow, change: ChangePath): WorksheetRow => ({
    ...worksheet,
    filePath: change(worksheet.filePath, 'worksheets'),
  }),
  profile: (profile: WholeArchive['profile'], change: ChangePath): WholeArchive['profile'] =>
    profile.avatarType === 'photo'
      ? { ...profile, avatarValue: change(profile.avatarValue, 'photos') }
      : profile,
};

function withScannedPaths<Photo extends ScannedFile>(photo: Photo, change: ChangePath): Photo {
  const originalPath = photo.originalPath && change(photo.originalPath, 'photos');
  const path = change(photo.path, 'photos', { look: photo.look, originalPath });
  return { ...photo, path, originalPath };
}

/** The same rows, with the path of every file passed through `change`. */
export function mapFilePaths(rows: RowsWithFiles, change: ChangePath): RowsWithFiles {
  return {
    questions: rows.questions.map((row) => withPaths.question(row, change)),
    attempts: rows.attempts.map((row) => withPaths.attempt(row, change)),
    worksheets: rows.worksheets.map((row) => withPaths.worksheet(row, change)),
    profile: withPaths.profile(rows.profile, change),
  };
}

/** The path of every file that these rows point to, once for each time that they do. */
export function filePathsOf({
  questions = [],
  attempts = [],
  worksheets = [],
  profile,
}: Partial<RowsWithFiles>): string[] {
  const paths: string[] = [];

  function collect(path: string): string {
    paths.push(path);
    return path;
  }

  for (const row of questions) withPaths.question(row, collect);
  for (const row of attempts) withPaths.attempt(row, collect);
  for (const row of worksheets) withPaths.worksheet(row, collect);
  if (profile) withPaths.profile(profile, collect);
  return paths;
}

/** Most attempts have no ink, and so no file. */
const HAS_INK: Condition = { text: 'ink_page IS NOT NULL', values: [] };

/** A tap waits for at most this many rows while every question is being read. */
const QUESTIONS_PER_READ = 500;

/** Attempts are read after questions, because an edit can hand a question's photo to its ink. */
export async function listReferencedPaths(sql: SqlReader): Promise<string[]> {
  return filePathsOf({
    questions: await readQuestionsInPages(sql),
    attempts: await selectAttempts(sql, `WHERE ${HAS_INK.text}`),
    worksheets: await listWorksheetRows(sql),
    profile: await readProfile(sql),
  });
}

async function readQuestionsInPages(sql: SqlReader): Promise<Question[]> {
  const questions: Question[] = [];
  for (;;) {
    const lastId = questions.at(-1)?.id ?? 0;
    const page = await selectQuestions(sql, 'WHERE id > ? ORDER BY id LIMIT ?', [
      lastId,
      QUESTIONS_PER_READ,
    ]);
    questions.push(...page);
    if (page.length < QUESTIONS_PER_READ) return questions;
  }
}

/** The files of these questions and of their attempts. */
export async function listQuestionPaths(sql: SqlReader, ids: number[]): Promise<string[]> {
  const questions = inList('id', ids);
  const attempts = allOf(HAS_INK, inList('question_id', ids));
  return filePathsOf({
    questions: await selectQuestions(sql, `WHERE ${questions.text}`, questions.values),
    attempts: await selectAttempts(sql, `WHERE ${attempts.text}`, attempts.values),
  });
}
