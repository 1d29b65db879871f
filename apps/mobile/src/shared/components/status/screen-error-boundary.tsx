import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { FailurePage } from './failure-page';

export function ScreenErrorBoundary({ retry }: ErrorBoundaryProps): ReactNode {
  return <FailurePage messageKey="failure.screenBroke" onRetry={() => void retry()} />;
}
