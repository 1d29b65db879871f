import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useDatabaseQuery } from '@/application/queries/use-database-query';
import { useSelection } from '@/application/questions/selection';
import { findQuestions } from '@/infrastructure/database/tables/questions';
import { listSubjects } from '@/infrastructure/database/tables/subjects';
import type { SqlReader } from '@/infrastructure/ports/connection';
import { Column, Screen } from '@/shared/components/layout/screen';
import { TopBar } from '@/shared/components/navigation/top-bar';
import { EmptyMessage } from '@/shared/components/status/empty-message';
import { LoadingScreen } from '@/shared/components/status/loading-screen';
import type { Subject } from '@/shared/core/labels';
import type { Question } from '@/shared/core/question';
import { parseIds } from '@/shared/core/route-params';
import { MAX_WORKSHEET_QUESTIONS } from '@/shared/core/worksheet';
import { useTranslation } from '@/shared/i18n/use-translation';
import { WorksheetForm } from './worksheet-form';

interface Chosen {
  questions: Question[];
  subjects: Subject[];
}

async function readChosen(sql: SqlReader, ids: number[]): Promise<Chosen> {
  const questions = ids.length > MAX_WORKSHEET_QUESTIONS ? [] : await findQuestions(sql, ids);
  return { questions, subjects: await listSubjects(sql) };
}

/** Prints the questions that the route names, or else the archive's selection. */
export function CreateWorksheetScreen(): ReactNode {
  const { questions } = useLocalSearchParams<{ questions?: string }>();
  return questions === undefined ? <FromSelection /> : <FromIds ids={parseIds(questions)} />;
}

function FromSelection(): ReactNode {
  const { picked, stop } = useSelection((selection) => selection);
  // A copy, because the selection ends while the form is still closing.
  const [ids] = useState(() => [...picked.keys()].slice(0, MAX_WORKSHEET_QUESTIONS));
  return <FromIds ids={ids} onCreated={stop} />;
}

function FromIds({ ids, onCreated }: { ids: number[]; onCreated?: () => void }): ReactNode {
  const { t } = useTranslation();
  const query = useDatabaseQuery('chosen questions', readChosen, [ids]);
  if (!query.data) return <LoadingScreen query={query} />;

  const { questions, subjects } = query.data;
  if (questions.length > 0)
    return <WorksheetForm chosen={questions} subjects={subjects} onCreated={onCreated} />;
  return (
    <Screen topBar={<TopBar exit="close" title={t('worksheets.create')} />}>
      <Column>
        <EmptyMessage
          icon="document"
          title={t('worksheets.nothingSelectedTitle')}
          message={t('worksheets.nothingSelected', { limit: MAX_WORKSHEET_QUESTIONS })}
        />
      </Column>
    </Screen>
  );
}
