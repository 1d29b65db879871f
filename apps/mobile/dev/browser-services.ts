import { z } from 'zod';
import { camera } from '@/infrastructure/device/camera';
import { documentPicker } from '@/infrastructure/device/document-picker';
import { network } from '@/infrastructure/device/network';
import { createPhotoLab } from '@/infrastructure/device/photo-lab';
import { snapshots } from '@/infrastructure/device/snapshots';
import { openConnection } from '@/infrastructure/device/sqlite';
import { system } from '@/infrastructure/device/system';
import type { HostServices } from './host-services';
import { gallery, sharing } from './stand-ins/downloads';
import { openBrowserFiles } from './stand-ins/files';
import { openMemory } from './stand-ins/memory';
import { notifications } from './stand-ins/notifications';
import { photoPicker } from './stand-ins/photo-picker';
import { printer } from './stand-ins/printer';
import { createSessionToken } from './stand-ins/session-token';
import { PdfViewer, TimeWheel } from './stand-ins/views';

export const bundlerHost = window.location.hostname;

function openSettings(): Promise<void> {
  console.info('On a phone, the system’s settings open here.');
  return Promise.resolve();
}

export async function createServices(): Promise<HostServices> {
  const files = await openBrowserFiles();
  return {
    system: { ...system, openSettings },
    openConnection,
    files,
    camera,
    photoPicker,
    photoLab: createPhotoLab(files),
    snapshots,
    printer,
    PdfViewer,
    sharing,
    gallery,
    documentPicker,
    notifications,
    timePicker: { kind: 'wheel', Wheel: TimeWheel },
    network,
    sessionToken: createSessionToken(await openMemory(files, 'token', z.string().nullable(), null)),
  };
}
