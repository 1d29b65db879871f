import type { ComponentType } from 'react';
import type { ClockTime } from '@/shared/core/clock-time';
import type { Day } from '@/shared/core/days';
import type { AuthApi } from './auth-api';
import type { Billing } from './billing';
import type { Camera } from './camera';
import type { ClosableConnection } from './connection';
import type { ErrorLog } from './error-log';
import type { Files } from './files';
import type { Network } from './network';
import type { Notifications } from './notifications';
import type { PdfViewerProps, Printer } from './pdf';
import type { PhotoPicker } from './photos';
import type { Scanner } from './scanner';
import type { Screenshots } from './screenshots';
import type { DocumentPicker, Gallery, Sharing } from './sharing';
import type { SessionToken, SignInProviders } from './sign-in';
import type { Clock, Picker, System } from './system';

/** The services that use the network. Everything else works offline. */
export interface OnlineServices {
  billing: Billing;
  authApi: AuthApi;
  signInProviders: SignInProviders;
  /** The server's address, or `null` in a build without one. */
  serverUrl: string | null;
}

/** Everything that an entry point hands to the app. */
export interface Services extends OnlineServices {
  clock: Clock;
  errorLog: ErrorLog;
  system: System;
  openConnection: () => Promise<ClosableConnection>;
  /** Moves the closed database to a path among `files`. The next connection starts an empty one. */
  moveDatabase: (path: string) => Promise<void>;
  files: Files;
  camera: Camera;
  photoPicker: PhotoPicker;
  scanner: Scanner;
  screenshots: Screenshots;
  printer: Printer;
  PdfViewer: ComponentType<PdfViewerProps>;
  sharing: Sharing;
  gallery: Gallery;
  documentPicker: DocumentPicker;
  notifications: Notifications;
  timePicker: Picker<ClockTime>;
  /** Offers today and the days after it. */
  dayPicker: Picker<Day>;
  network: Network;
  sessionToken: SessionToken;
  /** The tokens of sign-outs that the server has yet to hear of, with spaces between them. */
  endedTokens: SessionToken;
}
