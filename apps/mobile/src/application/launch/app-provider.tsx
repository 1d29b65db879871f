import { useEffect, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { createDialogQueue, DialogQueueContext } from '@/shared/components/dialogs/dialog-queue';
import { ToastProvider } from '@/shared/components/overlays/toast';
import { LanguageContext } from '@/shared/i18n/use-translation';
import { SystemScheme } from '@/shared/theme/system-scheme';
import { AppContext, type App } from '../app';
import { QueryProvider } from '../queries/query-provider';
import { keepSelectionValid } from '../questions/selection';

export function AppProvider({ app, children }: { app: App; children: ReactNode }): ReactNode {
  const language = useStore(app.profile, (profile) => profile.language);
  useEffect(() => keepSelectionValid(app), [app]);
  const [dialogQueue] = useState(createDialogQueue);

  return (
    <AppContext value={app}>
      <QueryProvider>
        <LanguageContext value={language}>
          <DialogQueueContext value={dialogQueue}>
            <ToastProvider>
              <GestureHandlerRootView>
                <SystemScheme>{children}</SystemScheme>
              </GestureHandlerRootView>
            </ToastProvider>
          </DialogQueueContext>
        </LanguageContext>
      </QueryProvider>
    </AppContext>
  );
}
