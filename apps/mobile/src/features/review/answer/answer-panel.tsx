import { sizes, space, textScaleLimits } from '@ramak/tokens';
import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { PermissionBanner } from '@/application/errors/permission-banner';
import { QuestionAnswer } from '@/application/questions/question-answer';
import { Note, Text, TextScaleLimit } from '@/shared/components/display/text';
import { Banner } from '@/shared/components/status/banner';
import { useAnnouncement } from '@/shared/components/status/use-announcement';
import { resultOfChoice } from '@/shared/core/answers';
import { describeTime } from '@/shared/i18n/durations';
import { useTranslation } from '@/shared/i18n/use-translation';
import { useColors } from '@/shared/theme/colors';
import type { QuizQuestion } from '../quiz/quiz-question';
import type { Reveal } from '../quiz/quiz-store';
import { EditAnswerButton } from './edit-answer-button';
import { SolutionPhotoButton } from './solution-photo-button';
import { useSolutionPhoto } from './use-solution-photo';

interface AnswerPanelProps {
  current: QuizQuestion;
  reveal: Reveal;
  /** The student changed the answer, the note or the solution photo. */
  onChanged: () => void;
}

export function AnswerPanel({ current, reveal, onChanged }: AnswerPanelProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const scrollView = useRef<ScrollView>(null);
  const { question } = current;
  const solution = useSolutionPhoto(question.id, onChanged);

  return (
    <ScrollView
      ref={scrollView}
      // The note or the solution can lie wholly out of view.
      persistentScrollbar
      onContentSizeChange={() => scrollView.current?.flashScrollIndicators()}
      // Without this, the first tap in the panel's sheets would only close the keyboard.
      keyboardShouldPersistTaps="handled"
      style={[styles.panel, { backgroundColor: colors.card, borderColor: colors.rule }]}
      contentContainerStyle={styles.content}
    >
      <View style={styles.head}>
        <TextScaleLimit value={textScaleLimits.figure}>
          <Outcome current={current} reveal={reveal} />
        </TextScaleLimit>
        <EditAnswerButton question={question} onSaved={onChanged} />
        <SolutionPhotoButton hasPhoto={question.solutionPhoto !== null} solution={solution} />
      </View>
      <Banner message={solution.message} />
      {solution.isCameraDenied && <PermissionBanner message={t('camera.denied')} />}
      <QuestionAnswer question={question} />
    </ScrollView>
  );
}

function Outcome({
  current: { question, earlierAttempts },
  reveal: { letter, seconds },
}: Omit<AnswerPanelProps, 'onChanged'>): ReactNode {
  const { t } = useTranslation();
  const result = resultOfChoice(letter, question.correctAnswer);
  const verdict =
    letter && result && t(result === 'solved' ? 'review.isRight' : 'review.isWrong', { letter });
  const letters = earlierAttempts.flatMap((attempt) => attempt.letter ?? []).join(', ');
  useAnnouncement(verdict);

  return (
    <View accessible style={styles.outcome}>
      {verdict !== null && (
        <Text kind="strong" color={result === 'solved' ? 'accent' : 'wrong'}>
          {verdict}
        </Text>
      )}
      <Note>{t('review.timeTaken', { time: describeTime(seconds, earlierAttempts, t) })}</Note>
      {letters !== '' && <Note>{t('review.choseEarlier', { letters })}</Note>}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { borderTopWidth: 1, borderBottomWidth: 1 },
  content: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.column,
    gap: space.s8,
    paddingHorizontal: space.s16,
    paddingTop: space.s8,
    paddingBottom: space.s12,
  },
  head: { flexDirection: 'row', alignItems: 'center', marginRight: -space.s8 },
  outcome: { flex: 1 },
});
