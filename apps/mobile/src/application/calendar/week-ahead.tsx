import type { ReactNode } from 'react';
import type { DayCount } from '@/infrastructure/database/queries/due-questions';
import { Card } from '@/shared/components/display/card';
import { Section } from '@/shared/components/layout/section';
import { useTranslation } from '@/shared/i18n/use-translation';
import { DayBars } from './day-bars';

/** Draws nothing while no question comes due in the week. */
export function WeekAhead({ days }: { days: DayCount[] }): ReactNode {
  const { t } = useTranslation();
  if (days.every(({ count }) => count === 0)) return null;

  return (
    <Section title={t('review.weekAhead')}>
      <Card>
        <DayBars days={days} />
      </Card>
    </Section>
  );
}
