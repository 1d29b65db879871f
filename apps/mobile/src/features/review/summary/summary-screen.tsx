import type { ReactNode } from 'react';
import { useAction } from '@/application/hooks/use-action';
import { EVERYTHING_DUE } from '@/infrastructure/database/queries/due-questions';
import { Button } from '@/shared/components/controls/button';
import { Column, Screen } from '@/shared/components/layout/screen';
import { TopBar } from '@/shared/components/navigation/top-bar';
import { useLeave } from '@/shared/components/navigation/use-leave';
import { Banner } from '@/shared/components/status/banner';
import { useTranslation } from '@/shared/i18n/use-translation';
import { hadReviews } from '../quiz/quiz-results';
import type { Quiz } from '../quiz/quiz-store';
import { KeepGoing } from './keep-going';
import { MissedQuestions } from './missed-questions';
import { ReturnDates } from './return-dates';
import { ScoreCard } from './score-card';
import { SubjectScores } from './subject-scores';

export function SummaryScreen({ quiz }: { quiz: Quiz }): ReactNode {
  const { t } = useTranslation();
  const leave = useLeave();
  const undo = useAction('undo result', quiz.undo);
  const { results, dueFilter } = quiz;
  const lostInkCount = results.filter(({ wasInkLost }) => wasInkLost).length;

  return (
    <Screen
      topBar={<TopBar title="" exit="close" />}
      actions={<Button label={t('common.done')} onPress={leave} />}
    >
      <Column>
        <ScoreCard quiz={quiz} />
        {lostInkCount > 0 && <Banner message={t('review.inkLost', { count: lostInkCount })} />}
        {(dueFilter !== null || hadReviews(results)) && (
          <KeepGoing filter={dueFilter ?? EVERYTHING_DUE} />
        )}
        {results.length > 0 && (
          <>
            <MissedQuestions quiz={quiz} />
            <SubjectScores results={results} />
            <ReturnDates results={results} />
            <Button kind="plain" icon="undo" label={t('review.undoResult')} onPress={undo.run} />
          </>
        )}
        <Banner message={undo.message} />
      </Column>
    </Screen>
  );
}
