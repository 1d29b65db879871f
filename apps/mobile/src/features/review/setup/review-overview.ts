import { readLabels, type Labels } from '@/application/labels/read-labels';
import {
  countDueByGroup,
  countDueChecks,
  countWeekAhead,
  findNextDueDay,
  listDueIds,
  type DayCount,
  type DueFilter,
} from '@/infrastructure/database/queries/due-questions';
import { findQuestions } from '@/infrastructure/database/tables/questions';
import type { SqlReader } from '@/infrastructure/ports/connection';
import type { Day } from '@/shared/core/days';
import { countIn, type LabelGroup } from '@/shared/core/labels';
import type { Language } from '@/shared/core/profile';
import type { Question } from '@/shared/core/question';
import { MAX_WORKSHEET_QUESTIONS } from '@/shared/core/worksheet';

const THUMBNAILS = 8;

export interface ReviewOverview extends Labels {
  /** Everything that is due, whatever the filter. */
  dueGroups: LabelGroup[];
  /** How many of the chosen questions are checks. */
  checkCount: number;
  /** The first questions that match the filter, up to a worksheet's limit. */
  printableIds: number[];
  firstQuestions: Question[];
  weekAhead: DayCount[];
  nextDueDay: Day | null;
}

export async function readReviewOverview(
  sql: SqlReader,
  today: Day,
  filter: DueFilter,
  language: Language,
): Promise<ReviewOverview> {
  const printableIds = await listDueIds(sql, today, {
    ...filter,
    limit: filter.limit ?? MAX_WORKSHEET_QUESTIONS,
  });
  return {
    ...(await readLabels(sql, language)),
    dueGroups: await countDueByGroup(sql, today),
    checkCount: await countDueChecks(sql, today, filter),
    printableIds,
    firstQuestions: await findQuestions(sql, printableIds.slice(0, THUMBNAILS)),
    weekAhead: await countWeekAhead(sql, today),
    nextDueDay: await findNextDueDay(sql, today),
  };
}

/** How many due questions have one of these subjects and one of these reasons. */
export function countDueIn(
  groups: LabelGroup[],
  { subjectIds, reasonIds }: Omit<DueFilter, 'limit'>,
): number {
  const inSubjects = groups.filter(
    ({ subjectId }) => subjectIds.length === 0 || subjectIds.includes(subjectId),
  );
  return countIn(inSubjects, { subjectId: null, reasonIds });
}
