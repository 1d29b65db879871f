import { rectListSchema } from '@/shared/core/canvas/geometry-schemas';
import type { Question, QuestionContent, Schedule } from '@/shared/core/question';
import { nameKey, searchKey } from '@/shared/core/text';
import type { SqlReader, SqlValue } from '../ports/connection';

interface QuestionRow extends Omit<Question, 'photo'> {
  path: string;
  width: number;
  height: number;
  covers: string;
}

/** Reads whole questions. `clauses` is what follows `FROM questions`. */
export async function selectQuestions(
  sql: SqlReader,
  clauses: string,
  values: SqlValue[] = [],
): Promise<Question[]> {
  const rows = await sql.getAllAsync<QuestionRow>(
    `SELECT id, subject_id AS subjectId, topic, error_reason_id AS errorReasonId,
       photo_path AS path, photo_width AS width, photo_height AS height, covers,
       correct_answer AS correctAnswer, solution_photo_path AS solutionPhotoPath,
       stage, interval_step AS intervalStep, due_date AS dueDate, closed_at AS closedAt,
       checked_at AS checkedAt, created_at AS createdAt, updated_at AS updatedAt
     FROM questions ${clauses}`,
    values,
  );
  return rows.map(({ path, width, height, covers, ...fields }) => ({
    ...fields,
    photo: { path, width, height, covers: rectListSchema.parse(JSON.parse(covers)) },
  }));
}

export const CONTENT_COLUMNS = `subject_id, topic, topic_key, error_reason_id, correct_answer,
  search_key, answer_search_key, photo_path, photo_width, photo_height, covers,
  solution_photo_path`;

export function contentValues(content: QuestionContent): SqlValue[] {
  const { topic, correctAnswer, photo } = content;
  return [
    content.subjectId,
    topic,
    topic && nameKey(topic),
    content.errorReasonId,
    correctAnswer,
    searchKey(topic ?? ''),
    searchKey(correctAnswer ?? ''),
    photo.path,
    photo.width,
    photo.height,
    JSON.stringify(photo.covers),
    content.solutionPhotoPath,
  ];
}

export const SCHEDULE_COLUMNS = 'stage, interval_step, due_date, closed_at, checked_at';

export function scheduleValues({
  stage,
  intervalStep,
  dueDate,
  closedAt,
  checkedAt,
}: Schedule): SqlValue[] {
  return [stage, intervalStep, dueDate, closedAt, checkedAt];
}

export const QUESTION_COLUMNS = `${CONTENT_COLUMNS}, ${SCHEDULE_COLUMNS}, created_at, updated_at`;

export function questionValues(question: Omit<Question, 'id'>): SqlValue[] {
  return [
    ...contentValues(question),
    ...scheduleValues(question),
    question.createdAt,
    question.updatedAt,
  ];
}

export function placeholdersFor(values: SqlValue[]): string {
  return values.map(() => '?').join(', ');
}
