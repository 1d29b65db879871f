export interface SharedFile {
  uri: string;
  mimeType: string;
  /** The name that the recipient sees, if not the file's own. */
  name?: string;
}

export interface Sharing {
  /** Resolves when the share sheet closes. The system does not say whether anything was sent. */
  share: (file: SharedFile) => Promise<void>;
  /** Deletes the renamed copies of earlier launches, whose recipients have read them by now. */
  clearCopies: () => Promise<void>;
}

export interface Gallery {
  saveImage: (uri: string) => Promise<'saved' | 'denied'>;
}

export interface PickedFile {
  /** A temporary copy on iOS, and the student's own document on Android. */
  uri: string;
  /** In bytes, or `null` when the file's provider does not report it. */
  size: number | null;
}

export interface DocumentPicker {
  /** Resolves with `null` after a cancel. */
  pickZip: () => Promise<PickedFile | null>;
}
