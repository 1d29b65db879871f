import type { WeekFigures } from '@/infrastructure/database/queries/weekly-report';
import type { Figure } from '@/shared/components/display/figures';
import type { Translate } from '@/shared/i18n/translate';

/** The three headline figures of a week, labelled alike in the report and in its exports. */
export function headlineFigures(week: WeekFigures, t: Translate): Figure[] {
  return [
    { label: t('common.addedFigure'), value: week.added },
    { label: t('common.reviewsFigure'), value: week.reviews },
    { label: t('common.closedFigure'), value: week.closed },
  ];
}

export function figuresWithFreeStudy(week: WeekFigures, t: Translate): Figure[] {
  return [...headlineFigures(week, t), { label: t('common.freeStudy'), value: week.freeAttempts }];
}
