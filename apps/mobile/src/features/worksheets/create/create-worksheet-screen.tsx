import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useToday } from '@/application/calendar/today';
import { useDatabaseQuery } from '@/application/queries/use-database-query';
import { useSelection } from '@/application/questions/selection';
import { findQuestions } from '@/infrastructure/database/questions';
import { listSubjects } from '@/infrastructure/database/subjects';
import type { SqlReader } from '@/infrastructure/ports/connection';
import { Column, Screen } from '@/shared/components/layout/screen';
import { TopBar } from '@/shared/components/navigation/top-bar';
import { EmptyMessage } from '@/shared/components/status/empty-message';
import { LoadingScreen } from '@/shared/components/status/loading-screen';
import type { Question } from '@/shared/core/question';
import { parseIds } from '@/shared/core/route-params';
import { MAX_WORKSHEET_QUESTIONS } from '@/shared/core/worksheet';
import { formatDay } from '@/shared/i18n/dates';
import { useTranslation } from '@/shared/i18n/use-translation';
import { WorksheetForm } from './worksheet-form';

interface Chosen {
  questions: Question[];
  /** Set if all of the questions have the same subject. */
  subject: string | undefined;
}

async function readChosen(sql: SqlReader, ids: number[]): Promise<Chosen> {
  const questions = ids.length > MAX_WORKSHEET_QUESTIONS ? [] : await findQuestions(sql, ids);
  const subjects = await listSubjects(sql);
  const shared = subjects.find(({ id }) => questions.every(({ subjectId }) => subjectId === id));
  return { questions, subject: shared?.name };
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
  const { t, language } = useTranslation();
  const today = useToday();
  const query = useDatabaseQuery('chosen questions', readChosen, [ids]);
  if (!query.data) return <LoadingScreen query={query} />;

  const { questions, subject = t('worksheets.mixedTitle') } = query.data;
  if (questions.length > 0) {
    return (
      <WorksheetForm
        questions={questions}
        onCreated={onCreated}
        suggestedTitle={`${subject} · ${formatDay(today, 'short', language)}`}
      />
    );
  }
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
