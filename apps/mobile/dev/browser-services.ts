import wasm from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import { Asset } from 'expo-asset';
import { z } from 'zod';
import { network } from '@/infrastructure/device/account/network';
import { camera } from '@/infrastructure/device/photos/camera';
import { convertPhoto } from '@/infrastructure/device/photos/convert-photo';
import { screenshots } from '@/infrastructure/device/photos/screenshots';
import { documentPicker } from '@/infrastructure/device/storage/document-picker';
import { createErrorLog } from '@/infrastructure/device/system/error-log';
import { system } from '@/infrastructure/device/system/system';
import { createScanner } from '@/infrastructure/scanner/scanner';
import type { HostServices } from './host-services';
import { moveBrowserDatabase, openBrowserConnection } from './stand-ins/database';
import { gallery, sharing } from './stand-ins/downloads';
import { withPrinting } from './stand-ins/error-log';
import { openBrowserFiles, photoCache } from './stand-ins/files';
import { startGraphics } from './stand-ins/graphics';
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
  const errorLog = createErrorLog(files);
  const graphics = await startGraphics(Asset.fromModule(wasm).uri);
  return {
    system: { ...system, openSettings },
    errorLog,
    openConnection: openBrowserConnection,
    moveDatabase: (path) => moveBrowserDatabase(files, path),
    files,
    camera,
    photoPicker,
    scanner: createScanner({
      graphics,
      cache: photoCache,
      convertPhoto,
      errorLog: withPrinting(errorLog),
    }),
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
    endedTokens: createFakeSessionToken(
      await openPersistedValue(files, 'ended-tokens', z.string().nullable(), null),
    ),
    sessionToken: createFakeSessionToken(
      await openPersistedValue(files, 'token', z.string().nullable(), null),
    ),
  };
}
