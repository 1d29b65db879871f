import { sizes, space, textScaleLimits } from '@ramak/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/shared/components/controls/button';
import { DoubleTapGuard } from '@/shared/components/controls/double-tap-guard';
import { TextScaleLimit } from '@/shared/components/display/text';
import { letterOf, resultOfChoice } from '@/shared/core/answers';
import type { Letter, Question, Result } from '@/shared/core/question';
import { useTranslation } from '@/shared/i18n/use-translation';
import type { Quiz } from '../quiz/quiz-store';
import { MarkButtons } from './mark-buttons';
import { OptionBubbles } from './option-bubbles';

interface AnswerBarProps {
  quiz: Quiz;
  /** Missing while it is read, or if it is gone. */
  question: Question | undefined;
  onMark: (result: Result) => void;
  /** Messages, shown above the controls. */
  children: ReactNode;
}

/** What the thumb reaches: the options, Show answer and the two marks. */
export function AnswerBar({ quiz, question, onMark, children }: AnswerBarProps): ReactNode {
  const { reveal } = quiz;
  const answer = question?.correctAnswer ?? null;
  const mainResult = reveal && (resultOfChoice(reveal.letter, answer) ?? 'solved');

  return (
    <TextScaleLimit value={textScaleLimits.bar}>
      <DoubleTapGuard step={quiz.position} style={styles.bar}>
        {children}
        <View style={styles.answerRow}>
          {question && <AnswerRow quiz={quiz} correct={letterOf(answer)} />}
        </View>
        <MarkButtons mainResult={mainResult} onMark={onMark} />
      </DoubleTapGuard>
    </TextScaleLimit>
  );
}

function AnswerRow({ quiz, correct }: { quiz: Quiz; correct: Letter | null }): ReactNode {
  const { t } = useTranslation();
  const { reveal, showsAnswer, showAnswer, hideAnswer } = quiz;

  return (
    <DoubleTapGuard step={Number(showsAnswer)} style={styles.row}>
      {correct && (
        <OptionBubbles
          chosen={reveal?.letter ?? null}
          correct={showsAnswer ? correct : null}
          isLocked={reveal !== null}
          onChoose={showAnswer}
        />
      )}
      <Button
        kind={correct ? 'plain' : 'soft'}
        label={t(showsAnswer ? 'common.hideAnswer' : 'common.showAnswer')}
        onPress={showsAnswer ? hideAnswer : () => showAnswer(null)}
        style={styles.toggle}
      />
    </DoubleTapGuard>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.column,
    gap: space.s8,
    paddingHorizontal: space.s12,
    paddingTop: space.s4,
    paddingBottom: space.s8,
  },
  // The row keeps its height while the next question is read, so the canvas is measured only once.
  answerRow: { minHeight: sizes.target },
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  toggle: {
    flexGrow: 1,
    flexBasis: 112,
    minHeight: sizes.target,
    paddingHorizontal: 0,
    paddingVertical: 0,
  },
});
