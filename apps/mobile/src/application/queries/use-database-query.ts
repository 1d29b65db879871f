import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import type { SqlReader } from '@/infrastructure/ports/connection';
import { useApp } from '../app';
import { FOLLOWS_DATABASE } from './query-provider';

interface Options {
  /** For a filter: the old inputs' data stays, flagged by `isPlaceholderData`, until the new is read. */
  keepsPreviousData?: boolean;
}

/**
 * Calls `read` with the inputs, and again after every write. A screen in the background waits until
 * it has the focus. For anything else that a screen loads, use TanStack's `useQuery`, which reads once.
 */
export function useDatabaseQuery<Inputs extends unknown[], Data>(
  name: string,
  read: (sql: SqlReader, ...inputs: Inputs) => Promise<Data>,
  inputs: NoInfer<Inputs>,
  { keepsPreviousData }: Options = {},
): UseQueryResult<Data> {
  const { database } = useApp();
  const isFocused = useIsFocused();

  return useQuery({
    queryKey: [name, ...inputs],
    queryFn: () => read(database, ...inputs),
    enabled: isFocused,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
    meta: FOLLOWS_DATABASE,
  });
}
