import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { startApp, type App } from '@/application/app';
import { createOnlineServices } from '@/infrastructure/device/account/online-services';
import { expoServices } from '@/infrastructure/device/expo-services';
import { PdfViewer } from '@/infrastructure/device/pdf/pdf-viewer';
import { keepOutOfCloudBackup } from '@/infrastructure/device/storage/cloud-backup';
import { showRemindersInForeground } from '@/infrastructure/device/system/notifications';
import { Root } from './root';

async function start(): Promise<App> {
  const onlineServices = createOnlineServices(Constants.expoConfig?.extra);
  const app = await startApp({ ...expoServices, ...onlineServices, PdfViewer });
  await keepOutOfCloudBackup();
  return app;
}

function Ramak(): ReactNode {
  return <Root start={start} language={expoServices.system.language} />;
}

showRemindersInForeground();
registerRootComponent(Ramak);
