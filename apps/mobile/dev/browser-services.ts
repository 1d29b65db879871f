import { z } from 'zod';
import { network } from '@/infrastructure/device/account/network';
import { camera } from '@/infrastructure/device/photos/camera';
import { createPhotoProcessor } from '@/infrastructure/device/photos/photo-processor';
import { screenshots } from '@/infrastructure/device/photos/screenshots';
import { documentPicker } from '@/infrastructure/device/storage/document-picker';
import { createErrorLog } from '@/infrastructure/device/system/error-log';
import { system } from '@/infrastructure/device/system/system';
import type { HostServices } from './host-services';
import { moveBrowserDatabase, openBrowserConnection } from './stand-ins/database';
import { gallery, sharing } from './stand-ins/downloads';
import { openBrowserFiles } from './stand-ins/files';
import { notifications } from './stand-ins/notifications';
import { openPersistedValue } from './stand-ins/persisted-value';
import { photoPicker } from './stand-ins/photo-picker';
import { printer } from './stand-ins/printer';
import { createFakeSessionToken } from './stand-ins/session-token';
import { DayWheel, PdfViewer, TimeWheel } from './stand-ins/views';
import './stand-ins/focus.css';

export const bundlerHost = window.location.hostname;

function openSettings(): Promise<void> {
  console.info('On a phone, the system’s settings open here.');
  return Promise.resolve();
}

export async function createServices(): Promise<HostServices> {
  const files = await openBrowserFiles();
  return {
    system: { ...system, openSettings },
    errorLog: createErrorLog(files),
    openConnection: openBrowserConnection,
    moveDatabase: (path) => moveBrowserDatabase(files, path),
    files,
    camera,
    photoPicker,
    photoProcessor: createPhotoProcessor(files),
    screenshots,
    printer,
    PdfViewer,
    sharing,
    gallery,
    documentPicker,
    notifications,
    timePicker: { kind: 'wheel', Wheel: TimeWheel },
    dayPicker: { kind: 'wheel', Wheel: DayWheel },
    network,
    sessionToken: createFakeSessionToken(
      await openPersistedValue(files, 'token', z.string().nullable(), null),
    ),
  };
}
