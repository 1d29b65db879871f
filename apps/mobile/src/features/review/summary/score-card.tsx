import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useDatabaseQuery } from '@/application/queries/use-database-query';
import { countByStage } from '@/infrastructure/database/tables/questions';
import { LeadCard } from '@/shared/components/display/card';
import { Figures } from '@/shared/components/display/figures';
import { Ring } from '@/shared/components/display/ring';
import { Note, Text } from '@/shared/components/display/text';
import { SideBySide } from '@/shared/components/layout/side-by-side';
import { sumOf } from '@/shared/core/lists';
import { isCompleted, progressOf } from '@/shared/core/question';
import { formatDuration } from '@/shared/i18n/durations';
import type { StringKey } from '@/shared/i18n/translate';
import { useTranslation } from '@/shared/i18n/use-translation';
import { hadReviews, withResult } from '../quiz/quiz-results';
import type { Quiz, QuizResult } from '../quiz/quiz-store';

function titleOf({ kind, results }: Quiz): StringKey {
  if (results.length === 0) return 'review.allSkipped';
  if (kind === 'exam') return 'review.examFinished';
  const hadFreeStudy = results.some(({ attempt }) => attempt.mode === 'free');
  return hadFreeStudy ? 'review.studyFinished' : 'review.finished';
}

export function ScoreCard({ quiz }: { quiz: Quiz }): ReactNode {
  const { t } = useTranslation();
  const { results } = quiz;
  const skippedCount = quiz.questionIds.length - results.length;
  const figures = [
    { label: t('common.solved'), value: withResult(results, 'solved').length },
    { label: t('common.unsolved'), value: withResult(results, 'unsolved').length },
  ];
  if (skippedCount > 0) figures.push({ label: t('review.skipped'), value: skippedCount });

  return (
    <LeadCard>
      <SideBySide aside={hadReviews(results) && <MovingRing results={results} />}>
        <Text kind="headline" role="heading">
          {t(titleOf(quiz))}
        </Text>
      </SideBySide>
      {results.length === 0 && <Note>{t('review.datesStay')}</Note>}
      {results.length > 0 && quiz.kind === 'exam' && <ExamScore quiz={quiz} />}
      <Figures figures={figures} />
    </LeadCard>
  );
}

/** A skipped question counts in the total and in the time, as a blank does in an exam. */
function ExamScore({
  quiz: { questionIds, results, secondsOnSkipped },
}: {
  quiz: Quiz;
}): ReactNode {
  const { t } = useTranslation();
  const seconds = secondsOnSkipped + sumOf(results.map(({ attempt }) => attempt.seconds ?? 0));

  return (
    <View accessible>
      <Text kind="figure">{`${withResult(results, 'solved').length} / ${questionIds.length}`}</Text>
      <Note>
        {t('review.examTime', {
          time: formatDuration(seconds),
          each: formatDuration(Math.round(seconds / questionIds.length)),
        })}
      </Note>
    </View>
  );
}

function MovingRing({ results }: { results: QuizResult[] }): ReactNode {
  const { data: counts } = useDatabaseQuery('stage counts', countByStage, []);
  if (!counts) return null;

  const progress = progressOf(counts);
  const completedAfter = results.filter(({ after }) => isCompleted(after.stage)).length;
  const completedBefore = results.filter(({ before }) => isCompleted(before.stage)).length;
  return (
    <Ring {...progress} completedBefore={progress.completed - completedAfter + completedBefore} />
  );
}
