import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import type { App } from '@/application/app';
import { startApp } from '@/application/launch/start-app';
import { createOnlineServices } from '@/infrastructure/device/account/online-services';
import { expoServices } from '@/infrastructure/device/expo-services';
import { PdfViewer } from '@/infrastructure/device/pdf/pdf-viewer';
import { keepOutOfCloudBackup } from '@/infrastructure/device/storage/cloud-backup';
import { logUncaughtErrors } from '@/infrastructure/device/system/error-log';
import { showRemindersInForeground } from '@/infrastructure/device/system/notifications';
import { logAs } from '@/infrastructure/ports/error-log';
import { Root } from './root';

const { errorLog, system } = expoServices;

async function start(): Promise<App> {
  const onlineServices = createOnlineServices(Constants.expoConfig?.extra, errorLog);
  const app = await startApp({ ...expoServices, ...onlineServices, PdfViewer });
  keepOutOfCloudBackup().catch(logAs(errorLog, 'exclude from iCloud'));
  return app;
}

function Ramak(): ReactNode {
  return <Root start={start} language={system.language} errorLog={errorLog} />;
}

logUncaughtErrors(errorLog);
showRemindersInForeground();
registerRootComponent(Ramak);
