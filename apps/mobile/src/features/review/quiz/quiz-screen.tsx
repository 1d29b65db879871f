import { Redirect, useLocalSearchParams } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { useApp } from '@/application/app-context';
import { useSnapshot } from '@/application/hooks/use-query';
import { LoadingScreen } from '@/shared/components/status/loading-screen';
import { dayOf } from '@/shared/core/days';
import { createInkStore } from '../pen/ink-store';
import { listPlannedIds, parsePlan } from './quiz-plan';
import { createSessionStore } from './quiz-store';
import { SolvingScreen } from './solving-screen';
import { SummaryScreen } from './summary-screen';

export function SessionScreen(): ReactNode {
  const { clock } = useApp();
  const params = useLocalSearchParams();
  const [plan] = useState(() => parsePlan(params));
  const query = useSnapshot(
    useCallback((sql) => listPlannedIds(sql, plan, dayOf(clock.now())), [plan, clock]),
  );

  if (!query.data) return <LoadingScreen query={query} />;
  if (query.data.length === 0) return <Redirect href="/review" />;
  return <RunningSession questionIds={query.data} isFreeStudy={plan.kind === 'subject'} />;
}

function RunningSession({
  questionIds,
  isFreeStudy,
}: {
  questionIds: number[];
  isFreeStudy: boolean;
}): ReactNode {
  const app = useApp();
  const [store] = useState(() => createSessionStore(app, questionIds, isFreeStudy));
  const [ink] = useState(createInkStore);
  const session = useStore(store);
  const questionId = session.questionIds[session.position];

  if (questionId === undefined) return <SummaryScreen session={session} />;
  return (
    <GestureHandlerRootView>
      <SolvingScreen session={session} questionId={questionId} ink={ink} />
    </GestureHandlerRootView>
  );
}
