import { sizes, space, textScaleLimits } from '@ramak/tokens';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useToday } from '@/application/calendar/today';
import { Button } from '@/shared/components/controls/button';
import { DoubleTapGuard } from '@/shared/components/controls/double-tap-guard';
import { Text, TextScaleLimit } from '@/shared/components/display/text';
import { useAnnouncement } from '@/shared/components/status/use-announcement';
import { describeDay } from '@/shared/i18n/dates';
import { useTranslation } from '@/shared/i18n/use-translation';
import type { Quiz, QuizResult } from './quiz-store';

/** The result of the previous question, with an Undo button. */
export function LastResult({ quiz, onUndo }: { quiz: Quiz; onUndo: () => void }): ReactNode {
  const { t, language } = useTranslation();
  const today = useToday();
  const last = quiz.results.at(-1);
  useAnnouncement(last && describe(last));
  if (!last) return null;

  function describe({ attempt, after, wasInkLost }: QuizResult): string {
    if (wasInkLost) return t('review.inkNotSaved');
    const result = `${quiz.questionIds.indexOf(attempt.questionId) + 1}. ${t(`common.${attempt.result}`)}`;
    if (attempt.mode === 'free' || after.dueDate === null) return result;
    const day = describeDay(after.dueDate, today, language);
    return t(after.stage === 'closed' ? 'review.checkOn' : 'review.backOn', { result, day });
  }

  return (
    <TextScaleLimit value={textScaleLimits.figure}>
      <DoubleTapGuard step={quiz.position} style={styles.row}>
        <Text kind="small" color={last.wasInkLost ? 'error' : 'textMuted'} style={styles.text}>
          {describe(last)}
        </Text>
        <Button
          kind="plain"
          label={t('review.undoShort')}
          spokenLabel={t('review.undoResult')}
          onPress={onUndo}
          style={styles.undo}
        />
      </DoubleTapGuard>
    </TextScaleLimit>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.s20,
    paddingRight: space.s8,
  },
  text: { flex: 1 },
  undo: { minHeight: sizes.target },
});
