import { space } from '@ramak/tokens';
import { useQuery } from '@tanstack/react-query';
import { useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useApp } from '@/application/app';
import { Icon } from '@/shared/components/display/icon';
import { ProgressTrack } from '@/shared/components/display/linear-progress';
import { Note } from '@/shared/components/display/text';
import { Screen } from '@/shared/components/layout/screen';
import { Banner } from '@/shared/components/status/banner';
import { NotLoaded } from '@/shared/components/status/loaded';
import { dayOf } from '@/shared/core/days';
import { useTranslation } from '@/shared/i18n/use-translation';
import { useLayout } from '@/shared/theme/use-layout';
import { AnswerBar } from '../answer/answer-bar';
import { AnswerPanel } from '../answer/answer-panel';
import type { CaptureInk } from '../pen/ink-copy';
import type { PenCanvasHandle } from '../pen/pen-canvas';
import { LastResult } from './last-result';
import { QuestionPaper } from './question-paper';
import { QuizBar } from './quiz-bar';
import { QuizMenu } from './quiz-menu';
import { readQuizQuestion } from './quiz-question';
import type { Quiz } from './quiz-store';
import { useQuizActions } from './use-quiz-actions';
import { useSharePage } from './use-share-page';

interface SolvingScreenProps {
  quiz: Quiz;
  questionId: number;
}

export function SolvingScreen({ quiz, questionId }: SolvingScreenProps): ReactNode {
  const { clock, database } = useApp();
  const { t } = useTranslation();
  const { hasTwoPanes } = useLayout();
  const canvas = useRef<PenCanvasHandle>(null);
  const captureInk: CaptureInk = async () => (await canvas.current?.captureInk()) ?? null;
  const actions = useQuizActions(quiz, captureInk);
  const share = useSharePage(captureInk);

  // It does not follow the database, so that a result is checked against the question as she saw it.
  const query = useQuery({
    queryKey: ['quiz question', questionId, quiz.kind],
    queryFn: () => readQuizQuestion(database, questionId, quiz.kind, dayOf(clock.now())),
  });
  const current = query.data;
  const question = current?.question;
  const lastResult = quiz.results.at(-1);

  const menu = (
    <QuizMenu
      quiz={quiz}
      question={question}
      onFit={() => canvas.current?.fit()}
      onShare={(includesInk) => current && share.run(current, includesInk)}
    />
  );

  return (
    <Screen topBar={<QuizBar quiz={quiz} current={current} onSkip={actions.skip} menu={menu} />}>
      <ProgressTrack done={quiz.position} total={quiz.questionIds.length} />
      {lastResult && <LastResult quiz={quiz} last={lastResult} onUndo={actions.undo} />}
      <View style={[styles.fill, hasTwoPanes && styles.row]}>
        <QuestionPaper ref={canvas} quiz={quiz} question={question} />
        <View style={hasTwoPanes ? styles.beside : styles.below}>
          {current && quiz.reveal && quiz.showsAnswer && (
            <AnswerPanel
              current={current}
              reveal={quiz.reveal}
              onChanged={() => void query.refetch()}
            />
          )}
          {hasTwoPanes && !quiz.showsAnswer && (
            <View style={styles.hint}>
              <Icon name="reveal" color="textHint" />
              <Note isCentered>{t('review.answerOpensHere')}</Note>
            </View>
          )}
          <AnswerBar
            quiz={quiz}
            question={question}
            onMark={(result) => current && actions.mark(current, result)}
          >
            {query.isError && <NotLoaded query={query} skeleton={[]} />}
            <Banner
              message={current === null ? t('failure.questionGone') : actions.message}
              action={{ label: t('review.skip'), onPress: actions.skip }}
            />
            <Banner
              message={share.message}
              action={{ label: t('common.close'), onPress: share.clearMessage }}
            />
          </AnswerBar>
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  beside: { width: 360, justifyContent: 'flex-end' },
  hint: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s8,
    padding: space.s20,
  },
  below: { maxHeight: '62%' },
});
