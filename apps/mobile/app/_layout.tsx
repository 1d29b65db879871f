import { Stack } from 'expo-router';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { useEntitlementWatch } from '@/application/account/use-entitlement-watch';
import { useMidnightWatch } from '@/application/calendar/today';
import { useHousekeeping } from '@/application/launch/use-housekeeping';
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

  useEffect(() => void setBackgroundColorAsync(page), [page]);

  return (
    <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: page } }}>
      <Stack.Screen name="(tabs)" />
      <Stack.Screen name="guide" options={fullScreen} />
      <Stack.Screen name="draft" options={fullScreen} />
      <Stack.Screen name="review/quiz" options={fullScreen} />
      <Stack.Screen name="worksheet/new" options={fullScreen} />
      <Stack.Screen name="pro" options={fullScreen} />
      {/* These can follow the paywall, and after a modal iOS would make them page sheets. */}
      <Stack.Screen name="account" options={fullScreen} />
      <Stack.Screen name="privacy" options={fullScreen} />
    </Stack>
  );
}
