import { camera } from './camera';
import { documentPicker } from './document-picker';
import { files } from './files';
import { gallery } from './gallery';
import { network } from './network';
import { notifications } from './notifications';
import { createPhotoLab } from './photo-lab';
import { photoPicker } from './photo-picker';
import { printer } from './printer';
import { sessionToken } from './session-token';
import { sharing } from './sharing';
import { snapshots } from './snapshots';
import { openConnection } from './sqlite';
import { clock, system } from './system';
import { timePicker } from './time-picker';

/** The adapters whose native code is part of Expo, and so also of Expo Go. */
export const expoServices = {
  clock,
  system,
  openConnection,
  files,
  camera,
  photoPicker,
  photoLab: createPhotoLab(files),
  snapshots,
  printer,
  sharing,
  gallery,
  documentPicker,
  notifications,
  timePicker,
  network,
  sessionToken,
};
