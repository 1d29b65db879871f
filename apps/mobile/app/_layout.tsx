import { Stack } from 'expo-router';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { useEntitlementWatch } from '@/application/account/use-entitlement-watch';
import { useMidnightWatch } from '@/application/calendar/today';
import { useHousekeeping } from '@/application/launch/use-housekeeping';
import { useRecoveredSolution } from '@/features/review/answer/use-recovered-solution';
import { MODAL_ROUTES } from '@/shared/components/navigation/modal-routes';
import { useColors } from '@/shared/theme/colors';

export { ScreenErrorBoundary as ErrorBoundary } from '@/application/errors/screen-error-boundary';

export const unstable_settings = { anchor: '(tabs)' };

// iOS closes an ordinary modal on a downward drag, which is also a pen stroke.
const fullScreen = { presentation: 'fullScreenModal', gestureEnabled: false } as const;

export default function RootLayout(): ReactNode {
  const { page } = useColors();
  useMidnightWatch();
  useHousekeeping();
  useEntitlementWatch();
  useRecoveredSolution();

  useEffect(() => void setBackgroundColorAsync(page), [page]);

  return (
    <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: page } }}>
      <Stack.Screen name="(tabs)" />
      {MODAL_ROUTES.map((name) => (
        <Stack.Screen key={name} name={name} options={fullScreen} />
      ))}
    </Stack>
  );
}
