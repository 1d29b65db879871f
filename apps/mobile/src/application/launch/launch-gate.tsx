import * as SplashScreen from 'expo-splash-screen';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import type { ErrorLog } from '@/infrastructure/ports/error-log';
import { FailurePage } from '@/shared/components/status/failure-page';
import type { Language } from '@/shared/core/profile';
import type { StringKey } from '@/shared/i18n/translate';
import { LanguageContext } from '@/shared/i18n/use-translation';
import { loadFonts } from '@/shared/theme/load-fonts';
import { SystemScheme } from '@/shared/theme/system-scheme';
import type { App } from '../app';
import { Failure } from '../errors/failure';
import { AppProvider } from './app-provider';

export interface Launch {
  start: () => Promise<App>;
  /** For saying why the app did not start, when the profile's language cannot be read. */
  language: Language;
  errorLog: Pick<ErrorLog, 'record'>;
}

/** Holds the splash screen until the app has started, or can say why it has not. */
export function LaunchGate({
  start,
  language,
  errorLog,
  children,
}: Launch & { children: ReactNode }): ReactNode {
  const [app, setApp] = useState<App | null>(null);
  const [messageKey, setMessageKey] = useState<StringKey | null>(null);

  const launch = useCallback(() => {
    Promise.all([start(), loadFonts()]).then(
      ([started]) => setApp(started),
      (error: unknown) => {
        errorLog.record('start the app', error);
        setMessageKey(error instanceof Failure ? error.messageKey : 'failure.notStarted');
      },
    );
  }, [start, errorLog]);

  useEffect(launch, [launch]);

  useEffect(() => {
    if (app ?? messageKey) SplashScreen.hide();
  }, [app, messageKey]);

  function retry(): void {
    setMessageKey(null);
    launch();
  }

  if (app) return <AppProvider app={app}>{children}</AppProvider>;
  return (
    <LanguageContext value={language}>
      <SystemScheme>
        {messageKey && <FailurePage messageKey={messageKey} onRetry={retry} />}
      </SystemScheme>
    </LanguageContext>
  );
}
