import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/shared/components/controls/button';
import { DoubleTapGuard } from '@/shared/components/controls/double-tap-guard';
import { SubjectDot } from '@/shared/components/display/subject-dot';
import { TopBar } from '@/shared/components/navigation/top-bar';
import { useTranslation } from '@/shared/i18n/use-translation';
import type { QuizQuestion } from './quiz-question';
import type { Quiz } from './quiz-store';

interface QuizBarProps {
  quiz: Quiz;
  current: QuizQuestion | null | undefined;
  onSkip: () => void;
  menu: ReactNode;
}

export function QuizBar({ quiz, current, onSkip, menu }: QuizBarProps): ReactNode {
  const { t } = useTranslation();

  function describe({ mode, subject }: QuizQuestion): string {
    return [t(quiz.kind === 'exam' ? 'review.examMode' : `common.${mode}Mode`), subject].join(
      ' · ',
    );
  }

  return (
    <TopBar
      exit="close"
      title={`${quiz.position + 1} / ${quiz.questionIds.length}`}
      subtitle={current ? describe(current) : undefined}
      subtitleMarker={current && <SubjectDot subjectId={current.question.subjectId} />}
      action={
        <View style={styles.actions}>
          <DoubleTapGuard step={quiz.position}>
            <Button
              kind="plain"
              label={t('review.skipShort')}
              spokenLabel={t('review.skip')}
              onPress={onSkip}
            />
          </DoubleTapGuard>
          {menu}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', alignItems: 'center' },
});
