import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useApp } from '../app';
import { findKeptBackup, type KeptBackup } from './kept-backup';

export function useKeptBackup(): UseQueryResult<KeptBackup | null> {
  const app = useApp();
  return useQuery({ queryKey: ['kept backup'], queryFn: () => findKeptBackup(app) });
}
