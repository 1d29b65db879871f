import {
  keepPreviousData,
  useInfiniteQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { countMatches } from '@/infrastructure/database/queries/question-search';
import type { QuestionFilter } from '@/shared/core/question-filter';
import { useApp } from '../app';
import { useDatabaseQuery } from '../queries/use-database-query';
import { PAGE_SIZE, questionPagesOptions, type LoadedQuestions } from './question-pages';

export function useMatchCount(filter: QuestionFilter): UseQueryResult<number> {
  return useDatabaseQuery<[QuestionFilter], number>('match count', countMatches, [filter], {
    keepsPreviousData: true,
  });
}

type Step = 'previous' | 'next' | 'restart';

/** What to read so that the questions from index `from` up to `to` are loaded. */
function stepTowards(from: number, to: number, { start, questions }: LoadedQuestions): Step | null {
  const end = start + questions.length;
  if (from >= to) return null;
  if (questions.length === 0 || to < start || from > end) return 'restart';
  if (from < start) return 'previous';
  return to > end ? 'next' : null;
}

/** Keeps a page loaded on each side of `index`, among the `count` questions that pass the filter. */
export function useQuestionsAround(
  index: number,
  count: number,
  filter: QuestionFilter,
): UseQueryResult<LoadedQuestions> {
  const { database } = useApp();
  const client = useQueryClient();
  const isFocused = useIsFocused();
  const from = Math.max(0, index - PAGE_SIZE);
  const to = Math.min(count, index + PAGE_SIZE);

  const options = questionPagesOptions(database, filter, from);
  const query = useInfiniteQuery({
    ...options,
    enabled: isFocused,
    placeholderData: keepPreviousData,
  });

  const take = useEffectEvent((step: Step) => {
    // A refresh that has just begun must finish, or the loaded pages would miss its write.
    if (step === 'previous') void query.fetchPreviousPage({ cancelRefetch: false });
    if (step === 'next') void query.fetchNextPage({ cancelRefetch: false });
    if (step === 'restart') void client.resetQueries({ queryKey: options.queryKey, exact: true });
  });

  const isIdle = isFocused && query.isSuccess && !query.isFetching;
  const step = isIdle ? stepTowards(from, to, query.data) : null;
  useEffect(() => {
    if (step) take(step);
  }, [step, query.data]);

  return query;
}
