import { useLocalSearchParams } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { readLabels } from '@/application/labels/read-labels';
import { useDatabaseQuery } from '@/application/queries/use-database-query';
import { QuestionGrid } from '@/application/questions/question-grid';
import { QuestionTile } from '@/application/questions/question-tile';
import { useMatchCount } from '@/application/questions/use-questions-around';
import { useSolveFilter } from '@/application/questions/use-solve-set';
import { Button } from '@/shared/components/controls/button';
import { Screen } from '@/shared/components/layout/screen';
import { TopBar } from '@/shared/components/navigation/top-bar';
import { Banner } from '@/shared/components/status/banner';
import { EmptyMessage } from '@/shared/components/status/empty-message';
import { nameOf } from '@/shared/core/labels';
import { EVERY_QUESTION, questionFilterSchema } from '@/shared/core/question-filter';
import { parseJsonParam } from '@/shared/core/route-params';
import { useTranslation } from '@/shared/i18n/use-translation';

/** The questions behind one row of Progress or of the weekly report. */
export function QuestionListScreen(): ReactNode {
  const { t, language } = useTranslation();
  const params = useLocalSearchParams<{ title?: string; filter?: string }>();
  const filter = useMemo(
    () => parseJsonParam(params.filter, questionFilterSchema) ?? EVERY_QUESTION,
    [params.filter],
  );
  const subjects = useDatabaseQuery('labels', readLabels, [language]).data?.subjects ?? [];
  const { data: count = 0 } = useMatchCount(filter);
  const solve = useSolveFilter();

  return (
    <Screen
      topBar={<TopBar title={params.title ?? t('common.archive')} />}
      actions={
        count > 0 && (
          <Button
            icon="pen"
            label={t('common.solveCount', { count })}
            onPress={() => solve.run(filter)}
          />
        )
      }
    >
      <QuestionGrid
        filter={filter}
        header={<Banner message={solve.message} />}
        renderTile={(question) => (
          <QuestionTile question={question} subject={nameOf(subjects, question.subjectId)} />
        )}
        whenEmpty={
          <EmptyMessage
            icon="archive"
            title={t('archive.emptyListTitle')}
            message={t('archive.emptyList')}
          />
        }
      />
    </Screen>
  );
}
