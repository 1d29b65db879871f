import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import type { Work } from '@/infrastructure/database/database';
import type { Query } from '@/shared/components/status/loaded';
import { useApp } from '../app-context';

/**
 * Reads when the screen gains focus, and after every write while it has it. `read` must keep its
 * identity between renders. The last data stays on show during the next read.
 */
export function useQuery<Data>(read: Work<Data>): Query<Data> {
  const { database } = useApp();
  const query = useRead(read);
  const { reload } = query;

  useFocusEffect(
    useCallback(() => {
      reload();
      return database.onChange(reload);
    }, [database, reload]),
  );
  return query;
}

/** Like `useQuery`, for data that must hold still: it reads again only when `read` changes. */
export function useSnapshot<Data>(read: Work<Data>): Query<Data> {
  const query = useRead(read);
  const { reload } = query;

  useEffect(reload, [reload]);
  return query;
}

function useRead<Data>(read: Work<Data>): Query<Data> {
  const { database, errorLog } = useApp();
  const [data, setData] = useState<Data>();
  const [hasFailed, setHasFailed] = useState(false);

  // The database answers in the order of asking, so an older answer never replaces a newer one.
  const reload = useCallback(() => {
    database.read(read).then(
      (answer) => {
        setData(answer);
        setHasFailed(false);
      },
      (error: unknown) => {
        errorLog.record('read', error);
        setHasFailed(true);
      },
    );
  }, [database, errorLog, read]);

  return { data, hasFailed, reload };
}
