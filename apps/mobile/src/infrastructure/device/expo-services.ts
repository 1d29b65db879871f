import { network } from './account/network';
import { createSessionToken } from './account/session-token';
import { printer } from './pdf/printer';
import { camera } from './photos/camera';
import { gallery } from './photos/gallery';
import { photoPicker } from './photos/photo-picker';
import { createPhotoProcessor } from './photos/photo-processor';
import { screenshots } from './photos/screenshots';
import { documentPicker } from './storage/document-picker';
import { files } from './storage/files';
import { sharing } from './storage/sharing';
import { moveDatabase, openConnection } from './storage/sqlite';
import { dayPicker } from './system/day-picker';
import { createErrorLog } from './system/error-log';
import { notifications } from './system/notifications';
import { clock, system } from './system/system';
import { timePicker } from './system/time-picker';

const errorLog = createErrorLog(files);

/** The adapters whose native code is part of Expo, and so also of Expo Go. */
export const expoServices = {
  clock,
  errorLog,
  system,
  openConnection,
  moveDatabase,
  files,
  camera,
  photoPicker,
  photoProcessor: createPhotoProcessor(files),
  screenshots,
  printer,
  sharing,
  gallery,
  documentPicker,
  notifications,
  timePicker,
  dayPicker,
  network,
  sessionToken: createSessionToken(errorLog),
};
