import * as graphics from '@shopify/react-native-skia';
import { createScanner } from '../scanner/scanner';
import { network } from './account/network';
import { createSessionToken } from './account/session-token';
import { printer } from './pdf/printer';
import { camera } from './photos/camera';
import { convertPhoto } from './photos/convert-photo';
import { gallery } from './photos/gallery';
import { photoCache } from './photos/photo-cache';
import { photoPicker } from './photos/photo-picker';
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
  scanner: createScanner({ graphics, cache: photoCache, convertPhoto, errorLog }),
  screenshots,
  printer,
  sharing,
  gallery,
  documentPicker,
  notifications,
  timePicker,
  dayPicker,
  network,
  sessionToken: createSessionToken('session-token', errorLog),
  endedTokens: createSessionToken('ended-tokens', errorLog),
};
