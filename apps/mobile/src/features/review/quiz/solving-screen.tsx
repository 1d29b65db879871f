import { paperColors, space } from '@ramak/tokens';
import { useQuery } from '@tanstack/react-query';
import { useRef, useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useApp } from '@/application/app';
import { shownPhoto } from '@/application/questions/shown-photo';
import { Measured } from '@/shared/components/canvas/measured';
import { ProgressTrack } from '@/shared/components/display/linear-progress';
import { ActionBar, Screen } from '@/shared/components/layout/screen';
import { TopBar } from '@/shared/components/navigation/top-bar';
import { Banner } from '@/shared/components/status/banner';
import { NotLoaded } from '@/shared/components/status/loaded';
import { dayOf } from '@/shared/core/days';
import type { Result } from '@/shared/core/question';
import { useTranslation } from '@/shared/i18n/use-translation';
import { useLayout } from '@/shared/theme/use-layout';
import type { CaptureInk } from '../pen/ink-copy';
import { PenCanvas, type PenCanvasHandle } from '../pen/pen-canvas';
import { PenTools } from '../pen/pen-tools';
import { AnswerPanel, AnswerPill } from './answer-panel';
import { LastResult } from './last-result';
import { MarkButtons } from './mark-buttons';
import { QuizMenu } from './quiz-menu';
import { readQuizQuestion } from './quiz-question';
import type { Quiz } from './quiz-store';
import { useQuizActions } from './use-quiz-actions';

interface SolvingScreenProps {
  quiz: Quiz;
  questionId: number;
}

export function SolvingScreen({ quiz, questionId }: SolvingScreenProps): ReactNode {
  const { clock, database, files } = useApp();
  const { t } = useTranslation();
  const { hasTwoPanes } = useLayout();
  const { position, questionIds, isFreeStudy, ink } = quiz;
  const canvas = useRef<PenCanvasHandle>(null);
  const [showsAnswer, setShowsAnswer] = useState(false);
  const actions = useQuizActions(quiz, () => setShowsAnswer(false));

  // Read once, so that a result is checked against the question as the student saw it.
  const query = useQuery({
    queryKey: ['quiz question', questionId, isFreeStudy],
    queryFn: () => readQuizQuestion(database, questionId, isFreeStudy, dayOf(clock.now())),
  });
  const current = query.data;

  const captureInk: CaptureInk = async () => (await canvas.current?.captureInk()) ?? null;

  function mark(result: Result): void {
    if (current) actions.mark({ ...current, result }, captureInk);
  }

  const answer = current && showsAnswer && (
    <AnswerPanel question={current.question} onHide={() => setShowsAnswer(false)} />
  );
  const marks = (
    <>
      {query.isError && <NotLoaded query={query} skeleton={[]} />}
      <Banner
        message={current === null ? t('failure.questionGone') : actions.message}
        action={{ label: t('review.skip'), onPress: actions.skip }}
      />
      <MarkButtons position={position} onMark={mark} />
    </>
  );

  return (
    <Screen
      topBar={
        <TopBar
          exit="close"
          title={`${position + 1} / ${questionIds.length}`}
          subtitle={
            current ? [t(`common.${current.mode}Mode`), current.subject].join(' · ') : undefined
          }
          action={<QuizMenu ink={ink} onFit={() => canvas.current?.fit()} onSkip={actions.skip} />}
        />
      }
      actions={!hasTwoPanes && marks}
    >
      <ProgressTrack done={position} total={questionIds.length} />
      <LastResult quiz={quiz} onUndo={actions.undo} />
      <View style={[styles.fill, hasTwoPanes && styles.row]}>
        <View style={styles.paper}>
          <Measured
            key={questionId}
            accessible
            aria-label={t('review.canvas')}
            style={styles.canvas}
          >
            {(canvasSize) =>
              current && (
                <PenCanvas
                  ref={canvas}
                  ink={ink}
                  photo={shownPhoto(files, current.question)}
                  hidesCovers={showsAnswer}
                  canvasSize={canvasSize}
                />
              )
            }
          </Measured>
          {/* Above an open answer, the tools would cover what the student wrote. */}
          {(hasTwoPanes || !showsAnswer) && (
            <PenTools ink={ink}>
              {!showsAnswer && <AnswerPill onPress={() => setShowsAnswer(true)} />}
            </PenTools>
          )}
        </View>
        {hasTwoPanes ? (
          <View style={styles.side}>
            <View style={styles.fill}>{answer}</View>
            <ActionBar>{marks}</ActionBar>
          </View>
        ) : (
          answer && <View style={styles.answerBelow}>{answer}</View>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  paper: { flex: 1, backgroundColor: paperColors.photoGround },
  // On Android a stroke from the very edge would be the Back gesture.
  canvas: { marginHorizontal: Platform.OS === 'android' ? space.s12 : 0 },
  side: { width: 320, paddingBottom: space.s4 },
  answerBelow: { maxHeight: '40%' },
});
