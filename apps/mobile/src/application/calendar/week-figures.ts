import type { WeekFigures } from '@/infrastructure/database/weekly-report';
import type { Figure } from '@/shared/components/display/figures';
import type { Translate } from '@/shared/i18n/translate';

/** The three headline figures of a week, as Home, the report and its shared copies name them. */
export function headlineFigures(week: WeekFigures, t: Translate): Figure[] {
  return [
    { label: t('common.addedFigure'), value: week.added },
    { label: t('common.reviewsFigure'), value: week.reviews },
    { label: t('common.closedFigure'), value: week.closed },
  ];
}
