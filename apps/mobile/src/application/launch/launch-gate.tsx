import * as SplashScreen from 'expo-splash-screen';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { FailurePage } from '@/shared/components/status/failure-page';
import type { Language } from '@/shared/core/profile';
import type { StringKey } from '@/shared/i18n/translate';
import { LanguageContext } from '@/shared/i18n/use-translation';
import { loadFonts } from '@/shared/theme/load-fonts';
import { SystemScheme } from '@/shared/theme/system-scheme';
import type { App } from '../app';
import { AppProvider } from '../app-context';
import { Failure } from '../errors/failure';

export interface Launch {
  start: () => Promise<App>;
  /** For saying why the app did not start, when the profile's language cannot be read. */
  language: Language;
}

/** Holds the splash screen until the app has started, or can say why it has not. */
export function LaunchGate({
  start,
  language,
  children,
}: Launch & { children: ReactNode }): ReactNode {
  const [app, setApp] = useState<App | null>(null);
  const [sentence, setSentence] = useState<StringKey | null>(null);

  const launch = useCallback(() => {
    Promise.all([start(), loadFonts()]).then(
      ([started]) => setApp(started),
      (error: unknown) =>
        setSentence(error instanceof Failure ? error.sentence : 'failure.notStarted'),
    );
  }, [start]);

  useEffect(launch, [launch]);

  useEffect(() => {
    if (app ?? sentence) SplashScreen.hide();
  }, [app, sentence]);

  function retry(): void {
    setSentence(null);
    launch();
  }

  if (app) return <AppProvider app={app}>{children}</AppProvider>;
  return (
    <LanguageContext value={language}>
      <SystemScheme>{sentence && <FailurePage sentence={sentence} onRetry={retry} />}</SystemScheme>
    </LanguageContext>
  );
}
