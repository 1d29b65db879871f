import { paperColors, space } from '@ramak/tokens';
import { useCallback, useRef, useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useApp } from '@/application/app-context';
import { shownPhoto } from '@/application/shown-photo';
import { useAction } from '@/application/use-action';
import { useSnapshot } from '@/application/use-query';
import { Banner } from '@/shared/components/banner';
import { Measured } from '@/shared/components/canvas/measured';
import { ConfirmDialog } from '@/shared/components/confirm-dialog';
import { NotLoaded } from '@/shared/components/loaded';
import { ThinMeter } from '@/shared/components/meter';
import { ActionBar, Screen } from '@/shared/components/screen';
import { TopBar } from '@/shared/components/top-bar';
import { useLeaveGuard } from '@/shared/components/use-leave-guard';
import { dayOf } from '@/shared/core/days';
import type { Result } from '@/shared/core/question';
import { useTranslation } from '@/shared/i18n/use-translation';
import { haptics } from '@/shared/theme/haptics';
import { useLayout } from '@/shared/theme/use-layout';
import type { InkStore } from '../pen/ink-store';
import { PenCanvas, type PenCanvasHandle } from '../pen/pen-canvas';
import { PenTools } from '../pen/pen-tools';
import { AnswerPanel, AnswerPill } from './answer-panel';
import { LastResult } from './last-result';
import { MarkButtons } from './mark-buttons';
import { SessionMenu } from './session-menu';
import type { Session } from './session-store';
import { readStep } from './step';

interface SolvingScreenProps {
  session: Session;
  questionId: number;
  ink: InkStore;
}

export function SolvingScreen({ session, questionId, ink }: SolvingScreenProps): ReactNode {
  const { clock, files } = useApp();
  const { t } = useTranslation();
  const { hasTwoPanes } = useLayout();
  const { position, questionIds, isFreeStudy } = session;
  const canvas = useRef<PenCanvasHandle>(null);
  const [showsAnswer, setShowsAnswer] = useState(false);
  const hasInk = useStore(ink, (state) => state.strokes.length > 0);

  const query = useSnapshot(
    useCallback(
      (sql) => readStep(sql, questionId, isFreeStudy, dayOf(clock.now())),
      [questionId, isFreeStudy, clock],
    ),
  );
  const step = query.data?.question.id === questionId ? query.data : null;

  const guard = useLeaveGuard(hasInk, t('review.leaveMessage'));

  // Marking, skipping and undoing share one action, so that none can overtake another.
  const move = useAction(async (leaveQuestion: () => Promise<void> | void) => {
    await leaveQuestion();
    ink.getState().turnPage();
    setShowsAnswer(false);
  });

  function mark(result: Result): void {
    if (!step) return;
    const captureInk = hasInk && ink.getState().savesInk ? canvas.current?.captureInk : undefined;
    move.run(async () => {
      await session.record({ question: step.question, mode: step.mode, result }, captureInk);
      if (result === 'solved') haptics.succeeded();
      else haptics.tapped();
    });
  }

  function moveUnmarked(leaveQuestion: () => Promise<void> | void): void {
    void guard.mayDiscard().then((isConfirmed) => {
      if (isConfirmed) move.run(leaveQuestion);
    });
  }

  const skip = (): void => moveUnmarked(session.skip);
  const answer = step && showsAnswer && (
    <AnswerPanel question={step.question} onHide={() => setShowsAnswer(false)} />
  );
  const marks = (
    <>
      {query.hasFailed && <NotLoaded query={query} skeleton={[]} />}
      <Banner
        message={query.data === null ? t('failure.questionGone') : move.failure}
        action={{ label: t('review.skip'), onPress: skip }}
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
            query.data
              ? [t(`common.${query.data.mode}Mode`), query.data.subject].join(' · ')
              : undefined
          }
          action={<SessionMenu ink={ink} onFit={() => canvas.current?.fit()} onSkip={skip} />}
        />
      }
      actions={!hasTwoPanes && marks}
    >
      <ThinMeter done={position} total={questionIds.length} />
      <LastResult session={session} onUndo={() => moveUnmarked(session.undo)} />
      <View style={[styles.fill, hasTwoPanes && styles.row]}>
        <View style={styles.paper}>
          <Measured
            key={questionId}
            accessible
            aria-label={t('review.canvas')}
            style={styles.canvas}
          >
            {(window) =>
              step && (
                <PenCanvas
                  ref={canvas}
                  ink={ink}
                  photo={shownPhoto(files, step.question)}
                  liftsCovers={showsAnswer}
                  window={window}
                />
              )
            }
          </Measured>
          {/* Above an open answer, the tools would lie on the student's working. */}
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
      <ConfirmDialog confirmation={guard.confirmation} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  paper: { flex: 1, backgroundColor: paperColors.photoGround },
  // On Android a stroke from the very edge would be the Back gesture.
  canvas: { marginHorizontal: Platform.OS === 'android' ? space.gap : 0 },
  side: { width: 320, paddingBottom: space.hair },
  answerBelow: { maxHeight: '40%' },
});
