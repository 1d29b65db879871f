import {
  QueryCache,
  QueryClient,
  QueryClientProvider,
  type QueryFilters,
} from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import type { ErrorLog } from '@/infrastructure/ports/error-log';
import { useApp } from '../app';

/** The `meta` of a query that is read again after every write. */
export const FOLLOWS_DATABASE = { followsDatabase: true };

const DATABASE_QUERIES: QueryFilters = { predicate: ({ meta }) => meta?.followsDatabase === true };

export function QueryProvider({ children }: { children: ReactNode }): ReactNode {
  const { database, errorLog } = useApp();
  const [client] = useState(() => createQueryClient(errorLog));
  useEffect(() => database.onChange(() => void refreshDatabaseQueries(client)), [database, client]);

  return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}

/** A query's data lives as long as its screen. The first part of its key names it in the error log. */
export function createQueryClient(errorLog: ErrorLog): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({
      onError: (error, { queryKey }) => errorLog.record(`read ${String(queryKey[0])}`, error),
    }),
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 0 },
    },
  });
}

export async function refreshDatabaseQueries(client: QueryClient): Promise<void> {
  // Invalidating does not restart a first read, which may have seen rows from before the write.
  await client.cancelQueries(DATABASE_QUERIES);
  await client.invalidateQueries(DATABASE_QUERIES);
}
