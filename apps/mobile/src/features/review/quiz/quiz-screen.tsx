import { useQuery } from '@tanstack/react-query';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { useApp } from '@/application/app';
import { PressListener } from '@/shared/components/controls/touchable';
import { LoadingScreen } from '@/shared/components/status/loading-screen';
import { dayOf } from '@/shared/core/days';
import { SummaryScreen } from '../summary/summary-screen';
import { listPlannedIds, parsePlan, type QuizPlan } from './quiz-plan';
import { createQuizStore } from './quiz-store';
import { SolvingScreen } from './solving-screen';

export function QuizScreen(): ReactNode {
  const { clock, database } = useApp();
  const plan = parsePlan(useLocalSearchParams());
  // Read once, because each result takes a question off the due list.
  const query = useQuery({
    queryKey: ['quiz plan', plan],
    queryFn: () => listPlannedIds(database, plan, dayOf(clock.now())),
  });

  if (!query.data) return <LoadingScreen query={query} />;
  if (query.data.length === 0) return <Redirect href="/review" />;
  return <RunningQuiz plan={plan} questionIds={query.data} />;
}

function RunningQuiz({ plan, questionIds }: { plan: QuizPlan; questionIds: number[] }): ReactNode {
  const app = useApp();
  const [store] = useState(() => createQuizStore(app, plan, questionIds));
  const quiz = useStore(store);
  const { stopwatch, ink } = quiz;
  const questionId = quiz.questionIds[quiz.position];

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      stopwatch.setRunning(state === 'active'),
    );
    return () => subscription.remove();
  }, [stopwatch]);

  return (
    <GestureHandlerRootView>
      <PressListener value={ink.getState().notePress}>
        {questionId === undefined ? (
          <SummaryScreen quiz={quiz} />
        ) : (
          <SolvingScreen quiz={quiz} questionId={questionId} />
        )}
      </PressListener>
    </GestureHandlerRootView>
  );
}
