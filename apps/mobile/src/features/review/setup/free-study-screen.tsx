import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useApp } from '@/application/app';
import { useAction } from '@/application/hooks/use-action';
import { readCountedSubjects } from '@/application/labels/read-labels';
import { useDatabaseQuery } from '@/application/queries/use-database-query';
import { quizHref } from '@/application/questions/links';
import { searchQuestionIds } from '@/infrastructure/database/question-search';
import { Button } from '@/shared/components/controls/button';
import { ChoiceRow, RowGroup } from '@/shared/components/controls/list-row';
import { Text } from '@/shared/components/display/text';
import { Column, Screen } from '@/shared/components/layout/screen';
import { TopBar } from '@/shared/components/navigation/top-bar';
import { Banner } from '@/shared/components/status/banner';
import { EmptyMessage } from '@/shared/components/status/empty-message';
import { Loaded } from '@/shared/components/status/loaded';
import { EVERY_QUESTION } from '@/shared/core/question-filter';
import { useTranslation } from '@/shared/i18n/use-translation';

export function FreeStudyScreen(): ReactNode {
  const { database } = useApp();
  const { t, language } = useTranslation();
  const query = useDatabaseQuery('subjects', readCountedSubjects, [language]);
  const [pickedId, setPickedId] = useState<number>();
  const chosenId = pickedId ?? query.data?.find(({ count }) => count > 0)?.id;

  const start = useAction(
    'start free study',
    async (subjectId: number) => {
      const ids = await searchQuestionIds(database, { ...EVERY_QUESTION, subjectId });
      router.replace(quizHref(ids, 'free'));
    },
    'failure.notLoaded',
  );

  return (
    <Screen
      topBar={<TopBar title={t('common.freeStudy')} />}
      actions={
        chosenId !== undefined && (
          <Button label={t('common.start')} onPress={() => start.run(chosenId)} />
        )
      }
    >
      <Column>
        <Banner message={start.message} />
        <Loaded query={query} skeleton={[24, 168]}>
          {(subjects) =>
            chosenId === undefined ? (
              <EmptyMessage
                icon="pen"
                title={t('review.noQuestions')}
                message={t('review.addToStudy')}
                action={{
                  label: t('common.addQuestion'),
                  onPress: () => router.navigate('/draft'),
                }}
              />
            ) : (
              <>
                <Text color="textMuted">{t('review.datesStay')}</Text>
                <RowGroup>
                  {subjects.map(({ id, name, count }) => (
                    <ChoiceRow
                      key={id}
                      label={name}
                      value={t('common.questions', { count })}
                      isChosen={id === chosenId}
                      disabled={count === 0}
                      onPress={() => setPickedId(id)}
                    />
                  ))}
                </RowGroup>
              </>
            )
          }
        </Loaded>
      </Column>
    </Screen>
  );
}
