import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { useCallback, useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { startApp, type App } from '@/application/app';
import { system } from '@/infrastructure/device/system';
import { Root } from '../root';
import { DevPanel } from './panel/dev-panel';
import { createMovableClock, type MovableClock } from './stand-ins/clock';

interface DevApp {
  app: App;
  clock: MovableClock;
}

async function startDevApp(): Promise<DevApp> {
  // Each side imports modules that the other cannot load.
  const host =
    Platform.OS === 'web' ? await import('./browser-services') : await import('./phone-services');
  const services = await host.createServices();
  const clock = await createMovableClock(services.files);
  return { app: await startApp({ ...services, clock }), clock };
}

function DevRoot(): ReactNode {
  const [devApp, setDevApp] = useState<DevApp | null>(null);

  const start = useCallback(async () => {
    const started = await startDevApp();
    setDevApp(started);
    return started.app;
  }, []);

  return (
    <SafeAreaProvider>
      {devApp && <DevPanel {...devApp} />}
      <Root start={start} language={system.language} />
    </SafeAreaProvider>
  );
}

registerRootComponent(DevRoot);
