import { Platform, TextInput, View } from 'react-native';
import { at, NOW } from '../support/builders';
import { createFakeCamera } from './camera';
import { createFakeErrorLog } from './error-log';
import { createFaults } from './faults';
import { createFakeFiles } from './files';
import { createFakeNotifications } from './notifications';
import { createFakeOnlineServices } from './online-services';
import { createFakePhotoPicker, pictureBytes } from './photos';
import { createFakeScanner } from './scanner';
import { createFakeDatabaseFile, openSqlite } from './sqlite';

const PDF_BYTES = 200_000;

function createFakeClock(start) {
  let time = at(start);
  return { now: () => time, set: (localTime) => (time = at(localTime)) };
}

function createFakePicker(wheelLabel) {
  if (Platform.OS === 'android') return { kind: 'dialog', ask: jest.fn(async () => null) };
  const Wheel = ({ value, onChange }) => (
    <TextInput aria-label={wheelLabel} value={value} onChangeText={onChange} />
  );
  return { kind: 'wheel', Wheel };
}

export async function createFakeServices({ now = NOW, language = 'en' } = {}) {
  const faults = createFaults();
  const connection = await openSqlite(faults);
  const files = createFakeFiles(faults);

  return {
    faults,
    connection,

    clock: createFakeClock(now),
    errorLog: createFakeErrorLog(),
    system: {
      language,
      appVersion: '1.0.0',
      openSettings: jest.fn(async () => undefined),
      openInBrowser: jest.fn(async () => true),
    },
    ...createFakeDatabaseFile(connection, faults, files),
    files,
    camera: createFakeCamera(files),
    photoPicker: createFakePhotoPicker(files),
    scanner: createFakeScanner(files),
    screenshots: {
      ofDrawing: jest.fn(async () => btoa('ink')),
      ofView: jest.fn(async () => files.addToCache(pictureBytes())),
    },
    printer: {
      pageRule: '',
      printToFile: jest.fn(async () => files.addToCache(new Uint8Array(PDF_BYTES))),
    },
    PdfViewer: (props) => <View testID="pdf-viewer" {...props} />,
    sharing: { share: jest.fn(async () => undefined), clearCopies: jest.fn(async () => undefined) },
    gallery: { saveImage: jest.fn(async () => 'saved') },
    documentPicker: { pickZip: jest.fn(async () => null) },
    notifications: createFakeNotifications(),
    timePicker: createFakePicker('Time wheel'),
    dayPicker: createFakePicker('Day wheel'),
    ...createFakeOnlineServices(),
  };
}
