import { useQuery } from '@tanstack/react-query';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { useApp } from '@/application/app';
import { LoadingScreen } from '@/shared/components/status/loading-screen';
import { dayOf } from '@/shared/core/days';
import { listPlannedIds, parsePlan } from './quiz-plan';
import { createQuizStore } from './quiz-store';
import { SolvingScreen } from './solving-screen';
import { SummaryScreen } from './summary-screen';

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
  return (
    <RunningQuiz
      questionIds={query.data}
      isFreeStudy={plan.kind === 'free' || plan.kind === 'exam'}
    />
  );
}

function RunningQuiz({
  questionIds,
  isFreeStudy,
}: {
  questionIds: number[];
  isFreeStudy: boolean;
}): ReactNode {
  const app = useApp();
  const [store] = useState(() => createQuizStore(app, questionIds, isFreeStudy));
  const quiz = useStore(store);
  const questionId = quiz.questionIds[quiz.position];

  if (questionId === undefined) return <SummaryScreen quiz={quiz} />;
  return (
    <GestureHandlerRootView>
      <SolvingScreen quiz={quiz} questionId={questionId} />
    </GestureHandlerRootView>
  );
}
