import { router } from 'expo-router';
import { searchQuestionIds } from '@/infrastructure/database/queries/question-search';
import type { SqlReader } from '@/infrastructure/ports/connection';
import type { QuestionFilter } from '@/shared/core/question-filter';
import { useApp } from '../app';
import { useAction, type Action } from '../hooks/use-action';
import { quizHref } from './links';

/** Opens a quiz of the questions that `listIds` finds, in its order. */
export function useSolveSet<Input>(
  listIds: (sql: SqlReader, input: Input) => Promise<number[]>,
): Action<[Input]> {
  const { database } = useApp();
  return useAction(
    'start a quiz',
    async (input: Input) => {
      const ids = await listIds(database, input);
      // The button's count can be a moment behind its filter.
      if (ids.length > 0) router.navigate(quizHref(ids, 'set'));
    },
    'failure.notLoaded',
  );
}

/** Opens a quiz of the questions that pass a filter, oldest first. */
export function useSolveFilter(): Action<[QuestionFilter]> {
  return useSolveSet(async (sql, filter) => (await searchQuestionIds(sql, filter)).toReversed());
}
