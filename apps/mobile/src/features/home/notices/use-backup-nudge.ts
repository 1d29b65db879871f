import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useApp } from '@/application/app';
import { readBackupNudge, type BackupNudge } from '@/application/backup/backup-nudge';
import { findKeptBackupTime } from '@/application/backup/kept-backup';
import { FOLLOWS_DATABASE } from '@/application/queries/query-provider';
import type { Day } from '@/shared/core/days';

export function useBackupNudge(today: Day): UseQueryResult<BackupNudge | null> {
  const app = useApp();
  return useQuery({
    queryKey: ['backup nudge', today],
    queryFn: async () => readBackupNudge(app.database, today, await findKeptBackupTime(app)),
    enabled: useIsFocused(),
    // An export writes no row, so this is also read again on each return to Home.
    staleTime: 0,
    meta: FOLLOWS_DATABASE,
  });
}
