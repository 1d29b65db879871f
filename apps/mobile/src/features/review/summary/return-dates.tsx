import type { ReactNode } from 'react';
import { useToday } from '@/application/calendar/today';
import { ListRow, RowGroup } from '@/shared/components/controls/list-row';
import { Note } from '@/shared/components/display/text';
import { Section } from '@/shared/components/layout/section';
import { describeDay } from '@/shared/i18n/dates';
import { useTranslation } from '@/shared/i18n/use-translation';
import { returnDays, withResult } from '../quiz/quiz-results';
import type { QuizResult } from '../quiz/quiz-store';

/** What became of every question that got a result. */
export function ReturnDates({ results }: { results: QuizResult[] }): ReactNode {
  const { t, language } = useTranslation();
  const today = useToday();
  const freeCount = results.filter(({ attempt }) => attempt.mode === 'free').length;
  const passedCount = withResult(results, 'solved').filter(
    ({ attempt }) => attempt.mode === 'check',
  ).length;
  if (freeCount === results.length) return <Note>{t('review.datesStay')}</Note>;

  return (
    <Section title={t('review.whatNext')}>
      <RowGroup>
        {returnDays(results).map(({ day, mode, count }) => (
          <ListRow
            key={`${day} ${mode}`}
            icon={mode === 'check' ? 'tick' : 'repeat'}
            label={t(`review.${mode}Count`, { count })}
            value={describeDay(day, today, language)}
          />
        ))}
        {passedCount > 0 && (
          <ListRow icon="seal" label={t('review.passedCheck', { count: passedCount })} />
        )}
      </RowGroup>
      {freeCount > 0 && <Note>{t('review.wereFreeStudy', { count: freeCount })}</Note>}
    </Section>
  );
}
