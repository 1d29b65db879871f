import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useApp } from '@/application/app';
import { useToday } from '@/application/calendar/today';
import { WeekAhead } from '@/application/calendar/week-ahead';
import { useDatabaseQuery } from '@/application/queries/use-database-query';
import { shownPhoto } from '@/application/questions/shown-photo';
import { EVERYTHING_DUE } from '@/infrastructure/database/queries/due-questions';
import { Button } from '@/shared/components/controls/button';
import { LeadCard } from '@/shared/components/display/card';
import { Note, Text } from '@/shared/components/display/text';
import { Column, Screen } from '@/shared/components/layout/screen';
import { Section } from '@/shared/components/layout/section';
import { TopBar } from '@/shared/components/navigation/top-bar';
import { ThumbnailStrip } from '@/shared/components/photos/thumbnail-strip';
import { EmptyMessage } from '@/shared/components/status/empty-message';
import { Loaded } from '@/shared/components/status/loaded';
import type { Day } from '@/shared/core/days';
import { MAX_WORKSHEET_QUESTIONS } from '@/shared/core/worksheet';
import { describeDay } from '@/shared/i18n/dates';
import { useTranslation } from '@/shared/i18n/use-translation';
import { dueQuizHref, parseDueFilter } from '../quiz/quiz-plan';
import { DueFilters } from './due-filters';
import { countDueIn, readReviewOverview, type ReviewOverview } from './review-overview';

export function ReviewSetupScreen(): ReactNode {
  const { t, language } = useTranslation();
  const today = useToday();
  const [filter, setFilter] = useState(parseDueFilter(useLocalSearchParams()));
  const query = useDatabaseQuery('review overview', readReviewOverview, [today, filter, language], {
    keepsPreviousData: true,
  });

  const groups = query.data?.dueGroups ?? [];
  const dueCount = countDueIn(groups, EVERYTHING_DUE);
  const chosenCount = Math.min(countDueIn(groups, filter), filter.limit ?? Infinity);
  const start = (): void => router.replace(dueQuizHref(filter));

  return (
    <Screen
      topBar={<TopBar title={t('home.todaysReview')} />}
      actions={
        dueCount > 0 && (
          <Button label={t('common.start')} disabled={chosenCount === 0} onPress={start} />
        )
      }
    >
      <Column>
        <Loaded query={query} skeleton={[120, 96, 72]}>
          {(overview) => (
            <>
              {dueCount === 0 && <NothingDue nextDueDay={overview.nextDueDay} today={today} />}
              {dueCount > 0 && (
                <CountCard
                  chosenCount={chosenCount}
                  checkCount={Math.min(overview.checkCount, chosenCount)}
                  dueCount={dueCount}
                />
              )}
              {dueCount > 0 && (
                <DueFilters overview={overview} filter={filter} onChange={setFilter} />
              )}
              {chosenCount > 0 && (
                <UpNext
                  overview={overview}
                  chosenCount={chosenCount}
                  isStale={query.isPlaceholderData}
                />
              )}
              <WeekAhead days={overview.weekAhead} />
            </>
          )}
        </Loaded>
      </Column>
    </Screen>
  );
}

interface CountCardProps {
  chosenCount: number;
  checkCount: number;
  dueCount: number;
}

function CountCard({ chosenCount, checkCount, dueCount }: CountCardProps): ReactNode {
  const { t } = useTranslation();
  const caption = t('review.inThisReview', { count: chosenCount });
  const reviewCount = chosenCount - checkCount;
  const checks = t('review.checkCount', { count: checkCount });
  return (
    <LeadCard hasWorkWaiting>
      <View accessible aria-label={`${chosenCount} ${caption}`} aria-live="polite">
        <Text kind="figure">{chosenCount}</Text>
        <Note>
          {chosenCount < dueCount
            ? `${caption} · ${t('review.dueInAll', { count: dueCount })}`
            : caption}
        </Note>
      </View>
      {checkCount > 0 && (
        <View accessible>
          <Text kind="strong">
            {reviewCount > 0
              ? `${t('review.reviewCount', { count: reviewCount })} · ${checks}`
              : checks}
          </Text>
          <Note>{t('review.whatIsCheck')}</Note>
        </View>
      )}
    </LeadCard>
  );
}

interface UpNextProps {
  overview: ReviewOverview;
  chosenCount: number;
  /** The overview is still that of the previous filter. */
  isStale: boolean;
}

function UpNext({ overview, chosenCount, isStale }: UpNextProps): ReactNode {
  const { files } = useApp();
  const { t } = useTranslation();
  const { printableIds, firstQuestions } = overview;

  return (
    <Section title={t('review.upNext')}>
      <ThumbnailStrip
        photos={firstQuestions.map((question) => shownPhoto(files, question))}
        total={chosenCount}
      />
      <Button
        kind="outline"
        icon="print"
        isBusy={isStale}
        label={
          chosenCount > MAX_WORKSHEET_QUESTIONS
            ? t('review.printFirst', { count: MAX_WORKSHEET_QUESTIONS })
            : t('review.printThese')
        }
        onPress={() =>
          router.navigate({
            pathname: '/worksheet/new',
            params: { questions: printableIds.join(',') },
          })
        }
      />
    </Section>
  );
}

function NothingDue({ nextDueDay, today }: { nextDueDay: Day | null; today: Day }): ReactNode {
  const { t, language } = useTranslation();
  return (
    <EmptyMessage
      icon="tick"
      title={t('review.nothingDue')}
      message={
        nextDueDay
          ? t('home.nextDue', { day: describeDay(nextDueDay, today, language) })
          : t('review.nothingScheduled')
      }
      action={{ label: t('common.freeStudy'), onPress: () => router.replace('/free-study') }}
    />
  );
}
