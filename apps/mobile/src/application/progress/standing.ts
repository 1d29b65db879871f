import type { TopicGroup } from '@/infrastructure/database/queries/progress';
import type { ReasonLabel } from '@/shared/core/labels';
import { sumOf } from '@/shared/core/lists';
import type { Language } from '@/shared/core/profile';
import { progressOf, STAGES, type StageCounts } from '@/shared/core/question';
import { translators } from '@/shared/i18n/translate';

/** Where the questions of a subject or a topic stand. */
export interface Standing {
  stages: StageCounts;
  /** How many are Wrong or Revisited. */
  open: number;
  total: number;
  commonestReason: ReasonLabel | null;
}

/** One question is no pattern. */
const MIN_QUESTIONS_WITH_REASON = 2;

export function standingOf(groups: TopicGroup[], reasons: ReasonLabel[]): Standing {
  const stages = { wrong: 0, revisited: 0, closed: 0, check: 0 };
  for (const stage of STAGES) stages[stage] = sumOf(groups.map((group) => group.stages[stage]));
  const { completed, total } = progressOf(stages);
  const reasonIds = groups.flatMap((group) => group.reasonIds);

  return {
    stages,
    open: total - completed,
    total,
    commonestReason: commonestOf(reasons, reasonIds),
  };
}

/** `null` if two reasons share the lead. */
function commonestOf(reasons: ReasonLabel[], reasonIds: (number | null)[]): ReasonLabel | null {
  const [first, second] = reasons
    .map((reason) => ({ reason, count: reasonIds.filter((id) => id === reason.id).length }))
    .filter(({ count }) => count >= MIN_QUESTIONS_WITH_REASON)
    .sort((one, other) => other.count - one.count);
  return first && first.count !== second?.count ? first.reason : null;
}

/** Such as "4 of 6 open · mostly careless". */
export function describeStanding(
  { open, total, commonestReason }: Standing,
  language: Language,
): string {
  const t = translators[language];
  const counts =
    open === 0 ? t('progress.allClosed', { count: total }) : t('progress.open', { open, total });
  if (!commonestReason) return counts;

  const { name, isBuiltIn } = commonestReason;
  const reason = isBuiltIn ? name.toLocaleLowerCase(language) : name;
  return `${counts} · ${t('progress.mostly', { reason })}`;
}
