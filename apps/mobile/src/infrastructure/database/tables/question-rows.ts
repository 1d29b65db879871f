import type { SqlReader, SqlValue } from '@/infrastructure/ports/connection';
import { rectListSchema } from '@/shared/core/canvas/geometry-schemas';
import type {
  Look,
  Question,
  QuestionContent,
  QuestionPhoto,
  Schedule,
} from '@/shared/core/question';
import { nameKey, searchKey } from '@/shared/core/text';

interface QuestionRow
  extends Omit<Question, 'photo' | 'solutionPhoto' | 'isToAsk'>, Omit<QuestionPhoto, 'covers'> {
  covers: string;
  solutionPath: string | null;
  solutionLook: Look;
  solutionOriginalPath: string | null;
  isToAsk: number;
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
       photo_look AS look, photo_original_path AS originalPath, text_height AS textHeight,
       solution_photo_path AS solutionPath, solution_look AS solutionLook,
       solution_original_path AS solutionOriginalPath,
       correct_answer AS correctAnswer, source, note, is_to_ask AS isToAsk,
       stage, interval_step AS intervalStep, due_date AS dueDate, closed_at AS closedAt,
       checked_at AS checkedAt, created_at AS createdAt, updated_at AS updatedAt
     FROM questions ${clauses}`,
    values,
  );
  return rows.map(questionOf);
}

function questionOf({
  path,
  width,
  height,
  covers,
  look,
  originalPath,
  textHeight,
  solutionPath,
  solutionLook,
  solutionOriginalPath,
  isToAsk,
  ...fields
}: QuestionRow): Question {
  return {
    ...fields,
    isToAsk: isToAsk === 1,
    photo: {
      path,
      width,
      height,
      covers: rectListSchema.parse(JSON.parse(covers)),
      look,
      originalPath,
      textHeight,
    },
    solutionPhoto:
      solutionPath === null
        ? null
        : { path: solutionPath, look: solutionLook, originalPath: solutionOriginalPath },
  };
}

export type SearchedText = Pick<QuestionContent, 'topic' | 'source' | 'note'>;

export function searchKeyOf({ topic, source, note }: SearchedText): string {
  return searchKey([topic, source, note].join(' '));
}

export const CONTENT_COLUMNS = `subject_id, error_reason_id, topic, topic_key, source, source_key,
  note, search_key, correct_answer, answer_search_key,
  photo_path, photo_width, photo_height, covers, photo_look, photo_original_path, text_height,
  solution_photo_path, solution_look, solution_original_path`;

export function contentValues(content: QuestionContent): SqlValue[] {
  const { topic, source, correctAnswer, photo, solutionPhoto } = content;
  return [
    content.subjectId,
    content.errorReasonId,
    topic,
    topic && nameKey(topic),
    source,
    source && nameKey(source),
    content.note,
    searchKeyOf(content),
    correctAnswer,
    searchKey(correctAnswer ?? ''),
    photo.path,
    photo.width,
    photo.height,
    JSON.stringify(photo.covers),
    photo.look,
    photo.originalPath,
    photo.textHeight,
    solutionPhoto?.path ?? null,
    solutionPhoto?.look ?? 'original',
    solutionPhoto?.originalPath ?? null,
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

export const QUESTION_COLUMNS = `${CONTENT_COLUMNS}, ${SCHEDULE_COLUMNS},
  is_to_ask, created_at, updated_at`;

export function questionValues(question: Omit<Question, 'id'>): SqlValue[] {
  return [
    ...contentValues(question),
    ...scheduleValues(question),
    Number(question.isToAsk),
    question.createdAt,
    question.updatedAt,
  ];
}

export function placeholdersFor(values: SqlValue[]): string {
  return values.map(() => '?').join(', ');
}
