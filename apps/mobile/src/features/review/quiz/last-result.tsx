import { sizes, space, textScaleLimits } from '@ramak/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToday } from '@/application/calendar/today';
import { Button } from '@/shared/components/controls/button';
import { DoubleTapGuard } from '@/shared/components/controls/double-tap-guard';
import { Text, TextScaleLimit } from '@/shared/components/display/text';
import { useAnnouncement } from '@/shared/components/status/use-announcement';
import { describeDay } from '@/shared/i18n/dates';
import { describeTime } from '@/shared/i18n/durations';
import { useTranslation } from '@/shared/i18n/use-translation';
import { AskOffer } from './ask-offer';
import { needsAsking, numberIn } from './quiz-results';
import type { Quiz, QuizResult } from './quiz-store';

interface LastResultProps {
  quiz: Quiz;
  last: QuizResult;
  onUndo: () => void;
}

/** The result of the previous question, with an Undo button. */
export function LastResult({ quiz, last, onUndo }: LastResultProps): ReactNode {
  const { t, language } = useTranslation();
  const today = useToday();
  const { attempt, after, earlierAttempts, wasInkLost } = last;
  const number = numberIn(quiz, attempt.questionId);
  useAnnouncement(describe());

  function describe(): string {
    if (wasInkLost) return t('review.inkNotSaved');
    const result = `${number}. ${t(`common.${attempt.result}`)}`;
    if (attempt.mode === 'free' || after.dueDate === null) return result;
    const day = describeDay(after.dueDate, today, language);
    return t(after.stage === 'closed' ? 'review.checkOn' : 'review.backOn', { result, day });
  }

  return (
    <TextScaleLimit value={textScaleLimits.figure}>
      <DoubleTapGuard step={quiz.position} style={styles.strip}>
        <View style={styles.row}>
          <View accessible style={styles.text}>
            <Text kind="small" color={wasInkLost ? 'error' : 'textMuted'}>
              {describe()}
            </Text>
            {attempt.seconds !== null && (
              <Text kind="tag" color="textHint" style={styles.time}>
                {describeTime(attempt.seconds, earlierAttempts, t)}
              </Text>
            )}
          </View>
          <Button
            kind="plain"
            label={t('review.undoShort')}
            spokenLabel={t('review.undoResult')}
            onPress={onUndo}
            style={styles.undo}
          />
        </View>
        {needsAsking(last) && (
          <AskOffer quiz={quiz} ids={[attempt.questionId]} style={styles.offer} />
        )}
      </DoubleTapGuard>
    </TextScaleLimit>
  );
}

const styles = StyleSheet.create({
  strip: { paddingLeft: space.s16, paddingRight: space.s8 },
  row: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1 },
  time: { fontWeight: '400' },
  undo: { minHeight: sizes.target, paddingHorizontal: space.s8 },
  offer: { paddingRight: space.s8, paddingBottom: space.s4 },
});
