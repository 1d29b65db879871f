import type { Href } from 'expo-router';
import { QUIZ_KINDS, type QuizKind } from '@/application/questions/links';
import { listDueIds, type DueFilter } from '@/infrastructure/database/queries/due-questions';
import type { SqlReader } from '@/infrastructure/ports/connection';
import type { Day } from '@/shared/core/days';
import { parseId, parseIds } from '@/shared/core/route-params';

/** Which questions a quiz goes through. */
export type QuizPlan = { kind: 'due'; filter: DueFilter } | { kind: QuizKind; ids: number[] };

const NO_REASON = 'none';

function paramsOf({ subjectIds, reasonIds, limit }: DueFilter): Record<string, string | number> {
  const reasons = reasonIds.map((id) => id ?? NO_REASON).join(',');
  return { subject: subjectIds.join(','), reasons, limit: limit ?? '' };
}

export function dueQuizHref(filter: DueFilter): Href {
  return { pathname: '/review/quiz', params: paramsOf(filter) };
}

export function reviewSetupHref(filter: DueFilter): Href {
  return { pathname: '/review', params: paramsOf(filter) };
}

export function parseDueFilter(params: Record<string, unknown>): DueFilter {
  return {
    subjectIds: parseIds(params.subject),
    reasonIds: parseReasonIds(params.reasons),
    limit: parseId(params.limit),
  };
}

export function parsePlan(params: Record<string, unknown>): QuizPlan {
  const kind = QUIZ_KINDS.find((known) => known === params.kind);
  return kind
    ? { kind, ids: parseIds(params.questions) }
    : { kind: 'due', filter: parseDueFilter(params) };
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
  return plan.kind === 'due' ? listDueIds(sql, today, plan.filter) : plan.ids;
}
