import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useToday } from '@/application/calendar/today';
import { useDatabaseQuery } from '@/application/queries/use-database-query';
import { Chip, ChipWrap } from '@/shared/components/controls/chip';
import { Column, Screen } from '@/shared/components/layout/screen';
import { TopBar } from '@/shared/components/navigation/top-bar';
import { EmptyMessage } from '@/shared/components/status/empty-message';
import { Loaded } from '@/shared/components/status/loaded';
import { useTranslation } from '@/shared/i18n/use-translation';
import {
  RANGES,
  readProgressOverview,
  type ProgressOverview,
  type Range,
} from './progress-overview';
import { SubjectList } from './subject-list';
import { WeekChart } from './week-chart';

export function ProgressScreen(): ReactNode {
  const { t, language } = useTranslation();
  const today = useToday();
  const [range, setRange] = useState<Range>('recent');
  const query = useDatabaseQuery('progress', readProgressOverview, [range, today, language], {
    keepsPreviousData: true,
  });

  return (
    <Screen topBar={<TopBar title={t('progress.title')} />}>
      <Column>
        <Loaded query={query} skeleton={[44, 236, 200]}>
          {(overview) => <Content overview={overview} range={range} onChooseRange={setRange} />}
        </Loaded>
      </Column>
    </Screen>
  );
}

interface ContentProps {
  overview: ProgressOverview;
  range: Range;
  onChooseRange: (range: Range) => void;
}

function Content({ overview, range, onChooseRange }: ContentProps): ReactNode {
  const { t } = useTranslation();
  const { weeks, subjects, isArchiveEmpty } = overview;

  if (isArchiveEmpty) {
    return (
      <EmptyMessage
        icon="trend"
        title={t('progress.emptyTitle')}
        message={t('progress.empty')}
        action={{ label: t('common.addQuestion'), onPress: () => router.navigate('/draft') }}
      />
    );
  }
  return (
    <>
      <ChipWrap>
        {RANGES.map((choice) => (
          <Chip
            key={choice}
            label={t(`progress.${choice}`)}
            isOn={choice === range}
            onPress={() => onChooseRange(choice)}
          />
        ))}
      </ChipWrap>
      {subjects.length === 0 ? (
        <EmptyMessage
          icon="trend"
          title={t('progress.recent')}
          message={t('progress.quiet')}
          action={{ label: t('progress.showAllTime'), onPress: () => onChooseRange('allTime') }}
        />
      ) : (
        <>
          <WeekChart weeks={weeks} />
          <SubjectList subjects={subjects} range={range} />
        </>
      )}
    </>
  );
}
