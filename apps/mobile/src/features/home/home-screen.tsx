import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useComingExamDate } from '@/application/calendar/exam-date';
import { useToday } from '@/application/calendar/today';
import { WeekAhead } from '@/application/calendar/week-ahead';
import { useDatabaseQuery } from '@/application/queries/use-database-query';
import { Button } from '@/shared/components/controls/button';
import { LinkRow, RowGroup } from '@/shared/components/controls/list-row';
import { Column, Screen } from '@/shared/components/layout/screen';
import { ScreenTitle } from '@/shared/components/layout/screen-title';
import { Panes } from '@/shared/components/layout/side-by-side';
import { Loaded } from '@/shared/components/status/loaded';
import type { Day } from '@/shared/core/days';
import { formatDay } from '@/shared/i18n/dates';
import { useTranslation } from '@/shared/i18n/use-translation';
import { ExamCountdown } from './exam-countdown';
import { FirstSteps } from './first-steps';
import { readHomeSummary, type HomeSummary } from './home-summary';
import { HomeNotice } from './notices/home-notice';
import { ReviewCard } from './review-card';
import { WeakTopicsCard } from './weak-topics-card';
import { WeekRow } from './week-row';

export function HomeScreen(): ReactNode {
  const { t, language } = useTranslation();
  const today = useToday();
  const examDate = useComingExamDate();
  const query = useDatabaseQuery('home summary', readHomeSummary, [today, language]);
  const isEmpty = query.data?.progress.total === 0;

  return (
    <Screen
      actions={
        <Button
          kind={query.data?.dueCount ? 'soft' : 'solid'}
          icon="add"
          label={t('common.addQuestion')}
          onPress={() => router.navigate('/draft')}
        />
      }
    >
      <Column hasPanes={!isEmpty}>
        <ScreenTitle
          overline={formatDay(today, 'withWeekday', language)}
          title={t('common.today')}
          action={examDate && <ExamCountdown today={today} examDate={examDate} />}
        />
        <Loaded query={query} skeleton={[190, 131]}>
          {(summary) =>
            isEmpty ? (
              <EmptyHome summary={summary} today={today} />
            ) : (
              <StudyHome summary={summary} today={today} />
            )
          }
        </Loaded>
      </Column>
    </Screen>
  );
}

interface ContentProps {
  summary: HomeSummary;
  today: Day;
}

function EmptyHome({ summary, today }: ContentProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <ReviewCard summary={summary} today={today} />
      <HomeNotice summary={summary} today={today} />
      <Button
        kind="plain"
        icon="download"
        label={t('common.haveBackup')}
        onPress={() => router.navigate('/backup/import')}
      />
      <FirstSteps />
    </>
  );
}

function StudyHome({ summary, today }: ContentProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Panes left={<ReviewCard summary={summary} today={today} />}>
        <RowGroup>
          <LinkRow
            icon="pen"
            label={t('common.freeStudy')}
            onPress={() => router.navigate('/free-study')}
          />
          <WeekRow week={summary.week} />
        </RowGroup>
        <HomeNotice summary={summary} today={today} />
      </Panes>
      <WeakTopicsCard topics={summary.weakTopics} />
      <RowGroup>
        <LinkRow
          icon="trend"
          label={t('progress.link')}
          onPress={() => router.navigate('/progress')}
        />
      </RowGroup>
      <WeekAhead days={summary.weekAhead} />
    </>
  );
}
