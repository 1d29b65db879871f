import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { startApp, type App } from '@/application/app';
import { keepOutOfCloudBackup } from '@/infrastructure/device/cloud-backup';
import { expoServices } from '@/infrastructure/device/expo-services';
import { showRemindersInForeground } from '@/infrastructure/device/notifications';
import { PdfViewer } from '@/infrastructure/device/pdf-viewer';
import { Root } from './root';

async function start(): Promise<App> {
  const app = await startApp({ ...expoServices, PdfViewer });
  await keepOutOfCloudBackup();
  return app;
}

function Ramak(): ReactNode {
  return <Root start={start} language={expoServices.system.language} />;
}

showRemindersInForeground();
registerRootComponent(Ramak);
