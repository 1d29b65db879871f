import type { Href } from 'expo-router';
import { listDueIds, type DueFilter } from '@/infrastructure/database/due-questions';
import { EVERY_QUESTION, searchQuestionIds } from '@/infrastructure/database/question-search';
import type { SqlReader } from '@/infrastructure/ports/connection';
import type { Day } from '@/shared/core/days';
import { parseId, parseIds } from '@/shared/core/route-params';

/** Which questions a quiz goes through. */
export type QuizPlan =
  | { kind: 'due'; filter: DueFilter }
  | { kind: 'subject'; subjectId: number }
  | { kind: 'question'; questionId: number };

const NO_REASON = 'none';

export function dueQuizHref({ subjectId, reasonIds, limit }: DueFilter): Href {
  const reasons = reasonIds.map((id) => id ?? NO_REASON).join(',');
  return {
    pathname: '/review/quiz',
    params: { subject: subjectId ?? '', reasons, limit: limit ?? '' },
  };
}

export function freeQuizHref(subjectId: number): Href {
  return { pathname: '/review/quiz', params: { study: subjectId } };
}

export function parsePlan(params: Record<string, unknown>): QuizPlan {
  const questionId = parseId(params.question);
  if (questionId !== null) return { kind: 'question', questionId };

  const subjectId = parseId(params.study);
  if (subjectId !== null) return { kind: 'subject', subjectId };

  const filter = {
    subjectId: parseId(params.subject),
    reasonIds: parseReasonIds(params.reasons),
    limit: parseId(params.limit),
  };
  return { kind: 'due', filter };
}

function parseReasonIds(param: unknown): DueFilter['reasonIds'] {
  const hasNoReason = typeof param === 'string' && param.split(',').includes(NO_REASON);
  return hasNoReason ? [...parseIds(param), null] : parseIds(param);
}

export async function listPlannedIds(
  sql: SqlReader,
  plan: QuizPlan,
  today: Day,
): Promise<number[]> {
  if (plan.kind === 'question') return [plan.questionId];
  if (plan.kind === 'due') return listDueIds(sql, today, plan.filter);
  return searchQuestionIds(sql, { ...EVERY_QUESTION, subjectId: plan.subjectId });
}
