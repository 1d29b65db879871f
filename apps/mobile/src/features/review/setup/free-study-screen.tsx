import { router } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';
import { readCountedSubjects } from '@/application/labels';
import { useQuery } from '@/application/use-query';
import { BlankSlate } from '@/shared/components/blank-slate';
import { Button } from '@/shared/components/button';
import { ChoiceRow, RowGroup } from '@/shared/components/list-row';
import { Loaded } from '@/shared/components/loaded';
import { Column, Screen } from '@/shared/components/screen';
import { Text } from '@/shared/components/text';
import { TopBar } from '@/shared/components/top-bar';
import { useTranslation } from '@/shared/i18n/use-translation';
import { freeSessionHref } from '../session/session-plan';

export function FreeStudyScreen(): ReactNode {
  const { t, language } = useTranslation();
  const query = useQuery(useCallback((sql) => readCountedSubjects(sql, language), [language]));
  const [pickedId, setPickedId] = useState<number>();
  const chosenId = pickedId ?? query.data?.find(({ count }) => count > 0)?.id;

  return (
    <Screen
      topBar={<TopBar title={t('common.freeStudy')} />}
      actions={
        chosenId !== undefined && (
          <Button
            label={t('common.start')}
            onPress={() => router.replace(freeSessionHref(chosenId))}
          />
        )
      }
    >
      <Column>
        <Loaded query={query} skeleton={[24, 168]}>
          {(subjects) =>
            chosenId === undefined ? (
              <BlankSlate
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
