import { useToday } from '@/application/calendar/today';
import { useProfile } from '@/application/profile/profile';
import { useDatabaseQuery } from '@/application/queries/use-database-query';
import { readFreeWorksheetsLeft } from '@/application/worksheets/worksheets';
import { firstOfNextMonth, type Day } from '@/shared/core/days';
import { useTranslation } from '@/shared/i18n/use-translation';

export interface Quota {
  /** What is left, in words. */
  summary: string;
  isPro: boolean;
  isUsedUp: boolean;
  renewsOn: Day;
}

export function useQuota(): Quota {
  const { t } = useTranslation();
  const { isPro } = useProfile();
  const today = useToday();
  const { data: left } = useDatabaseQuery('quota', readFreeWorksheetsLeft, [today]);
  const freeSummary = left === undefined ? ' ' : t('worksheets.quota', { count: left });

  return {
    summary: isPro ? t('worksheets.unlimited') : freeSummary,
    isPro,
    isUsedUp: !isPro && left === 0,
    renewsOn: firstOfNextMonth(today),
  };
}
