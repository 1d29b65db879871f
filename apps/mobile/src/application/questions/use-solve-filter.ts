import { router } from 'expo-router';
import { searchQuestionIds } from '@/infrastructure/database/question-search';
import { EVERY_QUESTION, type QuestionFilter } from '@/shared/core/question-filter';
import { useApp } from '../app';
import { useAction, type Action } from '../hooks/use-action';
import { quizHref } from './links';

/** Opens a quiz of the questions that pass a filter, oldest first. */
export function useSolveFilter(): Action<[Partial<QuestionFilter>]> {
  const { database } = useApp();

  return useAction(
    'start a quiz',
    async (filter: Partial<QuestionFilter>) => {
      const ids = await searchQuestionIds(database, { ...EVERY_QUESTION, ...filter });
      // The button's count can be a moment behind its filter.
      if (ids.length > 0) router.navigate(quizHref(ids.toReversed(), 'set'));
    },
    'failure.notLoaded',
  );
}
