import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { useCallback, useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { App } from '@/application/app';
import { startApp } from '@/application/launch/start-app';
import { system } from '@/infrastructure/device/system/system';
import { SymbolViewContext } from '@/shared/components/display/icon';
import { Root } from '../root';
import { createOnlineServices } from './online-services';
import { DevPanel } from './panel/dev-panel';
import type { FakeBilling } from './stand-ins/billing';
import { createMovableClock, type MovableClock } from './stand-ins/clock';
import { consoleLog, withPrinting } from './stand-ins/error-log';
import { SymbolView } from './stand-ins/symbol-view';

const symbols = { SymbolView };

interface DevApp {
  app: App;
  clock: MovableClock;
  billing: FakeBilling;
}

async function startDevApp(): Promise<DevApp> {
  // Only one of the two may load: each holds modules that throw on the other's platform.
  const isPreview = Platform.OS === 'web';
  const host = await (isPreview ? import('./browser-services') : import('./phone-services'));
  const services = await host.createServices();
  const clock = await createMovableClock(services.files);
  const online = await createOnlineServices(services, host.bundlerHost);
  const app = await startApp({
    ...services,
    ...online,
    clock,
    errorLog: withPrinting(services.errorLog),
  });
  return { app, clock, billing: online.billing };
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
      <SymbolViewContext value={symbols}>
        <Root start={start} language={system.language} errorLog={consoleLog} />
      </SymbolViewContext>
      {devApp && <DevPanel {...devApp} />}
    </SafeAreaProvider>
  );
}

registerRootComponent(DevRoot);
