import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { FailurePage } from '@/shared/components/status/failure-page';
import { useApp } from '../app';

export function ScreenErrorBoundary({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { errorLog } = useApp();
  useEffect(() => errorLog.record('draw a screen', error), [errorLog, error]);

  return <FailurePage messageKey="failure.screenBroke" onRetry={() => void retry()} />;
}
