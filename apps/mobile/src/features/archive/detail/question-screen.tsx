import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useToday } from '@/application/calendar/today';
import { useDatabaseQuery } from '@/application/queries/use-database-query';
import { questionListSchema, quizHref } from '@/application/questions/links';
import { Button } from '@/shared/components/controls/button';
import { SubjectDot } from '@/shared/components/display/subject-dot';
import { Note } from '@/shared/components/display/text';
import { Column, Screen } from '@/shared/components/layout/screen';
import { TopBar } from '@/shared/components/navigation/top-bar';
import { EmptyMessage } from '@/shared/components/status/empty-message';
import { Loaded } from '@/shared/components/status/loaded';
import { parseId, parseJsonParam } from '@/shared/core/route-params';
import { modeOn } from '@/shared/core/schedule';
import { useTranslation } from '@/shared/i18n/use-translation';
import { ListArrows } from './list-arrows';
import { QuestionBody } from './question-body';
import { readQuestionDetail } from './question-detail';

const countsAs = {
  review: 'archive.countsAsReview',
  check: 'archive.countsAsCheck',
  free: 'archive.countsAsFree',
} as const;

export function QuestionScreen(): ReactNode {
  const { t, language } = useTranslation();
  const today = useToday();
  const params = useLocalSearchParams();
  const id = parseId(params.id);
  const list = parseJsonParam(params.list, questionListSchema);
  const query = useDatabaseQuery('question detail', readQuestionDetail, [id, language], {
    keepsPreviousData: true,
  });
  const question = query.data?.question;

  const solveNow = question && (
    <Button
      icon="pen"
      label={t('archive.solveNow')}
      onPress={() => router.navigate(quizHref([question.id], 'set'))}
    />
  );

  return (
    <Screen
      topBar={
        <TopBar
          title={query.data?.subject ?? ''}
          marker={question && <SubjectDot subjectId={question.subjectId} />}
          action={
            question && (
              <Button
                kind="plain"
                label={t('common.edit')}
                onPress={() =>
                  router.navigate({ pathname: '/draft', params: { question: question.id } })
                }
              />
            )
          }
        />
      }
      actions={
        question && (
          <>
            <Note isCentered>{t(countsAs[modeOn(question, today)])}</Note>
            {list ? (
              <ListArrows id={question.id} list={list}>
                {solveNow}
              </ListArrows>
            ) : (
              solveNow
            )}
          </>
        )
      }
    >
      {/* The key hides the answer again, and scrolls to the top, for the next question. */}
      <Column key={question?.id} hasPanes>
        <Loaded query={query} skeleton={[240, 132, 112]}>
          {(detail) =>
            detail ? (
              <QuestionBody detail={detail} today={today} />
            ) : (
              <EmptyMessage
                icon="archive"
                title={t('archive.goneTitle')}
                message={t('failure.questionGone')}
              />
            )
          }
        </Loaded>
      </Column>
    </Screen>
  );
}
