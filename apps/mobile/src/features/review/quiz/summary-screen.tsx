import { space } from '@ramak/tokens';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToday } from '@/application/calendar/today';
import { useAction } from '@/application/hooks/use-action';
import { useDatabaseQuery } from '@/application/queries/use-database-query';
import { countDue } from '@/infrastructure/database/due-questions';
import { countByStage } from '@/infrastructure/database/questions';
import { Button } from '@/shared/components/controls/button';
import { LinkRow, RowGroup } from '@/shared/components/controls/list-row';
import { LeadCard } from '@/shared/components/display/card';
import { Figures } from '@/shared/components/display/figures';
import { Ring } from '@/shared/components/display/ring';
import { Note, Text } from '@/shared/components/display/text';
import { Column, Screen } from '@/shared/components/layout/screen';
import { SideBySide } from '@/shared/components/layout/side-by-side';
import { TopBar } from '@/shared/components/navigation/top-bar';
import { useLeave } from '@/shared/components/navigation/use-leave';
import { Banner } from '@/shared/components/status/banner';
import { isCompleted, progressOf, type Result } from '@/shared/core/question';
import { describeDay } from '@/shared/i18n/dates';
import { useTranslation } from '@/shared/i18n/use-translation';
import type { Quiz, QuizResult } from './quiz-store';

function withResult(results: QuizResult[], result: Result): QuizResult[] {
  return results.filter(({ attempt }) => attempt.result === result);
}

export function SummaryScreen({ quiz }: { quiz: Quiz }): ReactNode {
  const { t } = useTranslation();
  const leave = useLeave();
  const undo = useAction('undo result', quiz.undo);
  const { results } = quiz;

  const missedCount = withResult(results, 'unsolved').length;
  const lostInkCount = results.filter(({ wasInkLost }) => wasInkLost).length;
  const skippedCount = quiz.questionIds.length - results.length;
  const wasReview = !quiz.isFreeStudy && results.every(({ attempt }) => attempt.mode !== 'free');
  const figures = [
    { label: t('common.solved'), value: withResult(results, 'solved').length },
    { label: t('common.unsolved'), value: missedCount },
  ];
  if (skippedCount > 0) figures.push({ label: t('review.skipped'), value: skippedCount });

  return (
    <Screen
      topBar={<TopBar title="" exit="close" />}
      actions={<Button label={t('common.done')} onPress={leave} />}
    >
      <Column>
        <LeadCard>
          <SideBySide aside={wasReview && <MovingRing results={results} />}>
            <Text kind="headline" role="heading">
              {t(wasReview ? 'review.finished' : 'review.studyFinished')}
            </Text>
          </SideBySide>
          <Figures figures={figures} />
        </LeadCard>
        {lostInkCount > 0 && <Banner message={t('review.inkLost', { count: lostInkCount })} />}
        <View style={styles.notes}>
          <ReturnDay results={withResult(results, 'unsolved')} messageKey="review.missedReturn" />
          <ReturnDay results={withResult(results, 'solved')} messageKey="review.solvedReturn" />
          {!wasReview && <Note>{t('review.datesStay')}</Note>}
        </View>
        {wasReview && <StillDue />}
        {missedCount > 0 && (
          <Button
            kind="soft"
            icon="repeat"
            label={t('review.retryMissed')}
            onPress={quiz.retryMissed}
          />
        )}
        {results.length > 0 && (
          <Button kind="plain" icon="undo" label={t('review.undoResult')} onPress={undo.run} />
        )}
        <Banner message={undo.message} />
      </Column>
    </Screen>
  );
}

function StillDue(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { data: count } = useDatabaseQuery('due count', countDue, [today]);
  if (!count) return null;

  return (
    <RowGroup>
      <LinkRow
        icon="clock"
        label={t('review.keepGoing')}
        detail={t('review.stillDue', { count })}
        onPress={() => router.replace('/review')}
      />
    </RowGroup>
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

interface ReturnDayProps {
  results: QuizResult[];
  messageKey: 'review.missedReturn' | 'review.solvedReturn';
}

function ReturnDay({ results, messageKey }: ReturnDayProps): ReactNode {
  const { t, language } = useTranslation();
  const today = useToday();
  const scheduled = results.filter(({ attempt }) => attempt.mode !== 'free');
  const [firstDay] = scheduled.flatMap(({ after }) => after.dueDate ?? []).sort();
  if (firstDay === undefined) return null;
  return <Note>{t(messageKey, { day: describeDay(firstDay, today, language) })}</Note>;
}

const styles = StyleSheet.create({
  notes: { gap: space.s4, marginBottom: space.s8 },
});
