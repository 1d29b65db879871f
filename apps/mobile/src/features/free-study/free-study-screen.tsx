import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useApp } from '@/application/app';
import { useAction } from '@/application/hooks/use-action';
import { useDatabaseQuery } from '@/application/queries/use-database-query';
import { quizHref } from '@/application/questions/links';
import { useMatchCount } from '@/application/questions/use-questions-around';
import { Button } from '@/shared/components/controls/button';
import { LinkRow, RowGroup } from '@/shared/components/controls/list-row';
import { Note } from '@/shared/components/display/text';
import { Column, Screen } from '@/shared/components/layout/screen';
import { TopBar } from '@/shared/components/navigation/top-bar';
import { Banner } from '@/shared/components/status/banner';
import { EmptyMessage } from '@/shared/components/status/empty-message';
import { Loaded } from '@/shared/components/status/loaded';
import { EVERY_QUESTION } from '@/shared/core/question-filter';
import { useTranslation } from '@/shared/i18n/use-translation';
import { StudyChoices } from './study-choices';
import { readStudyOverview, type StudyOverview } from './study-overview';
import { listStudyIds, type StudyPlan } from './study-plan';

export function FreeStudyScreen(): ReactNode {
  const { t, language } = useTranslation();
  const query = useDatabaseQuery('study overview', readStudyOverview, [language]);
  const firstSubject = query.data?.subjects[0];
  if (query.data && firstSubject)
    return <StudySetup overview={query.data} firstSubjectId={firstSubject.id} />;

  return (
    <Screen topBar={<TopBar title={t('common.freeStudy')} />}>
      <Column>
        <Loaded query={query} skeleton={[72, 148, 96]}>
          {() => (
            <EmptyMessage
              icon="pen"
              title={t('freeStudy.emptyTitle')}
              message={t('freeStudy.empty')}
              action={{ label: t('common.addQuestion'), onPress: () => router.navigate('/draft') }}
            />
          )}
        </Loaded>
      </Column>
    </Screen>
  );
}

interface StudySetupProps {
  overview: StudyOverview;
  firstSubjectId: number;
}

function StudySetup({ overview, firstSubjectId }: StudySetupProps): ReactNode {
  const { database } = useApp();
  const { t } = useTranslation();

  const [plan, setPlan] = useState<StudyPlan>({
    filter: { ...EVERY_QUESTION, subjectId: firstSubjectId },
    portion: null,
    isShuffled: false,
  });
  const { data: matchCount } = useMatchCount(plan.filter);

  const start = useAction(
    'start free study',
    async () => router.replace(quizHref(await listStudyIds(database, plan), 'free')),
    'failure.notLoaded',
  );

  return (
    <Screen
      topBar={<TopBar title={t('common.freeStudy')} />}
      actions={
        <>
          <Banner message={start.message} />
          {matchCount !== undefined && (
            <Note isCentered aria-live="polite">
              {t('freeStudy.summary', { count: Math.min(matchCount, plan.portion ?? matchCount) })}
            </Note>
          )}
          <Button label={t('common.start')} onPress={start.run} />
        </>
      }
    >
      <Column>
        <RowGroup>
          <LinkRow
            icon="marks"
            label={t('freeStudy.exam')}
            onPress={() => router.navigate('/mock-exam')}
          />
        </RowGroup>
        <StudyChoices
          overview={overview}
          plan={plan}
          matchCount={matchCount ?? 0}
          onChange={setPlan}
        />
      </Column>
    </Screen>
  );
}
