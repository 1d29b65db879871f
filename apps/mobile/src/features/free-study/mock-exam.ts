import type { CountedLabel } from '@/application/labels/read-labels';
import { listExamQuestions } from '@/infrastructure/database/queries/study-order';
import { countQuestions } from '@/infrastructure/database/tables/questions';
import { listSubjects } from '@/infrastructure/database/tables/subjects';
import type { SqlReader } from '@/infrastructure/ports/connection';
import type { Day } from '@/shared/core/days';
import { sortedByName } from '@/shared/core/labels';
import type { Language } from '@/shared/core/profile';

export interface MockExam {
  /** In the order in which they are asked. */
  questionIds: number[];
  /** The subjects that the exam has, each with its number of questions. */
  shares: CountedLabel[];
  archiveSize: number;
}

export async function readMockExam(
  sql: SqlReader,
  size: number,
  today: Day,
  language: Language,
): Promise<MockExam> {
  const subjects = sortedByName(await listSubjects(sql), language);
  const questions = await listExamQuestions(sql, size, today);
  const shares = subjects.map(({ id, name }) => ({
    id,
    name,
    count: questions.filter(({ subjectId }) => subjectId === id).length,
  }));

  return {
    questionIds: questions.map(({ id }) => id),
    shares: shares.filter(({ count }) => count > 0),
    archiveSize: await countQuestions(sql),
  };
}
