import { router } from 'expo-router';
import { useNavigationState, useRoute } from 'expo-router/react-navigation';
import type { ReactNode } from 'react';
import { useToday } from '@/application/calendar/today';
import { useDatabaseQuery } from '@/application/queries/use-database-query';
import {
  countDue,
  EVERYTHING_DUE,
  listDueIds,
  type DueFilter,
} from '@/infrastructure/database/queries/due-questions';
import type { SqlReader } from '@/infrastructure/ports/connection';
import { LinkRow, RowGroup } from '@/shared/components/controls/list-row';
import { MODAL_ROUTES } from '@/shared/components/navigation/modal-routes';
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
  const { key } = useRoute();
  // This quiz may lie over another's summary, where iOS would open the review as a page sheet.
  const isOverModal = useNavigationState(
    ({ routes }) => routes.find(({ name }) => MODAL_ROUTES.includes(name))?.key !== key,
  );
  if (!next || next.dueCount === 0 || isOverModal) return null;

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
