import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { LaunchGate, type Launch } from '@/application/launch/launch-gate';

void SplashScreen.preventAutoHideAsync();

const routes = require.context('./app');

export function Root(launch: Launch): ReactNode {
  return (
    <LaunchGate {...launch}>
      <ExpoRoot context={routes} />
    </LaunchGate>
  );
}
