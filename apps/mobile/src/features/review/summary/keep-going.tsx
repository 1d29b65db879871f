import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useToday } from '@/application/calendar/today';
import { useDatabaseQuery } from '@/application/queries/use-database-query';
import {
  countDue,
  EVERYTHING_DUE,
  listDueIds,
  type DueFilter,
} from '@/infrastructure/database/due-questions';
import type { SqlReader } from '@/infrastructure/ports/connection';
import { LinkRow, RowGroup } from '@/shared/components/controls/list-row';
import type { Day } from '@/shared/core/days';
import { useTranslation } from '@/shared/i18n/use-translation';
import { reviewSetupHref } from '../quiz/quiz-plan';

interface NextReview {
  dueCount: number;
  filter: DueFilter;
}

/** The portion always carries over. The subjects and reasons do so while any of their questions is due. */
async function readNextReview(sql: SqlReader, today: Day, filter: DueFilter): Promise<NextReview> {
  const matching = await listDueIds(sql, today, { ...filter, limit: 1 });
  return {
    dueCount: await countDue(sql, today),
    filter: matching.length > 0 ? filter : { ...EVERYTHING_DUE, limit: filter.limit },
  };
}

/** Leads on to what is still due. */
export function KeepGoing({ filter }: { filter: DueFilter }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { data: next } = useDatabaseQuery('next review', readNextReview, [today, filter]);
  if (!next || next.dueCount === 0) return null;

  return (
    <RowGroup>
      <LinkRow
        icon="clock"
        label={t('review.keepGoing')}
        detail={t('review.stillDue', { count: next.dueCount })}
        onPress={() => router.replace(reviewSetupHref(next.filter))}
      />
    </RowGroup>
  );
}
