import type { Href } from 'expo-router';
import { QUIZ_KINDS, type QuizKind } from '@/application/questions/links';
import { listDueIds, type DueFilter } from '@/infrastructure/database/due-questions';
import type { SqlReader } from '@/infrastructure/ports/connection';
import type { Day } from '@/shared/core/days';
import { parseId, parseIds } from '@/shared/core/route-params';

/** Which questions a quiz goes through. */
export type QuizPlan = { kind: 'due'; filter: DueFilter } | { kind: QuizKind; ids: number[] };

const NO_REASON = 'none';

export function dueQuizHref({ subjectId, reasonIds, limit }: DueFilter): Href {
  const reasons = reasonIds.map((id) => id ?? NO_REASON).join(',');
  return {
    pathname: '/review/quiz',
    params: { subject: subjectId ?? '', reasons, limit: limit ?? '' },
  };
}

export function parsePlan(params: Record<string, unknown>): QuizPlan {
  const kind = QUIZ_KINDS.find((known) => known === params.kind);
  if (kind) return { kind, ids: parseIds(params.questions) };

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
  return plan.kind === 'due' ? listDueIds(sql, today, plan.filter) : plan.ids;
}
