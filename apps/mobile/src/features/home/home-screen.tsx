import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useToday } from '@/application/calendar/today';
import { WeekAhead } from '@/application/calendar/week-ahead';
import { useDatabaseQuery } from '@/application/queries/use-database-query';
import { Button } from '@/shared/components/controls/button';
import { LinkRow, RowGroup } from '@/shared/components/controls/list-row';
import { Column, Screen } from '@/shared/components/layout/screen';
import { ScreenTitle } from '@/shared/components/layout/screen-title';
import { Panes } from '@/shared/components/layout/side-by-side';
import { Loaded } from '@/shared/components/status/loaded';
import { formatDay } from '@/shared/i18n/dates';
import { useTranslation } from '@/shared/i18n/use-translation';
import { FirstSteps } from './first-steps';
import { HomeNotice } from './home-notice';
import { readHomeSummary } from './home-summary';
import { ReviewCard } from './review-card';
import { WeekCard } from './week-card';

const ROOM_FOR_WEEK_AHEAD = 800;

export function HomeScreen(): ReactNode {
  const { t, language } = useTranslation();
  const { height } = useWindowDimensions();
  const today = useToday();
  const query = useDatabaseQuery('home summary', readHomeSummary, [today]);
  const isEmpty = query.data?.progress.total === 0;

  return (
    <Screen
      actions={
        <Button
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
        />
        <Loaded query={query} skeleton={[196, 56, 108]}>
          {(summary) =>
            isEmpty ? (
              <>
                <ReviewCard summary={summary} today={today} />
                <Button
                  kind="plain"
                  icon="download"
                  label={t('common.haveBackup')}
                  onPress={() => router.navigate('/backup/import')}
                />
                <HomeNotice summary={summary} today={today} />
                <FirstSteps />
              </>
            ) : (
              <Panes left={<ReviewCard summary={summary} today={today} />}>
                <RowGroup>
                  <LinkRow
                    icon="pen"
                    label={t('common.freeStudy')}
                    onPress={() => router.navigate('/free-study')}
                  />
                </RowGroup>
                <WeekCard week={summary.week} />
                <HomeNotice summary={summary} today={today} />
              </Panes>
            )
          }
        </Loaded>
        {query.data && !isEmpty && height >= ROOM_FOR_WEEK_AHEAD && (
          <WeekAhead days={query.data.weekAhead} />
        )}
      </Column>
    </Screen>
  );
}
