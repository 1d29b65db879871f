import type { WeekFigures } from '@/infrastructure/database/queries/weekly-report';
import type { Translate } from '@/shared/i18n/translate';

/** The sentence is about the first of these that the week has. */
const FIGURES = ['closed', 'reviews', 'added', 'freeAttempts'] as const;

interface Comparison {
  week: WeekFigures;
  /** For a week that is still running, the same weekdays of the week before. */
  before: WeekFigures;
  isRunning: boolean;
}

/** One sentence on what changed since the week before, or `null` for a week without work. */
export function describeChange(
  { week, before, isRunning }: Comparison,
  t: Translate,
): string | null {
  const figure = FIGURES.find((name) => week[name] > 0);
  if (!figure) return null;

  const difference = week[figure] - before[figure];
  const values = {
    work: t(`report.${figure}Work`, { count: week[figure] }),
    before: t(isRunning ? 'report.sameDaysBefore' : 'report.weekBefore'),
    difference: Math.abs(difference),
  };
  if (difference === 0) return t('report.same', values);
  return t(difference > 0 ? 'report.more' : 'report.fewer', values);
}
