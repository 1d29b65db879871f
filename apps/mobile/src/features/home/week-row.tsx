import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { WeekFigures } from '@/infrastructure/database/queries/weekly-report';
import { LinkRow } from '@/shared/components/controls/list-row';
import type { Translate } from '@/shared/i18n/translate';
import { useTranslation } from '@/shared/i18n/use-translation';

const FIGURES = ['added', 'reviews', 'closed'] as const;

export function WeekRow({ week }: { week: WeekFigures }): ReactNode {
  const { t } = useTranslation();
  return (
    <LinkRow
      icon="chart"
      label={t('home.weeklyReport')}
      detail={describeFigures(week, t)}
      onPress={() => router.navigate('/report')}
    />
  );
}

/** Leaves out what is still zero. */
function describeFigures(week: WeekFigures, t: Translate): string {
  const parts = FIGURES.filter((figure) => week[figure] > 0).map((figure) =>
    t(`home.${figure}`, { count: week[figure] }),
  );
  if (parts.length > 0) return parts.join(' · ');
  return week.freeAttempts > 0
    ? t('home.freeAttempts', { count: week.freeAttempts })
    : t('home.quietWeek');
}
