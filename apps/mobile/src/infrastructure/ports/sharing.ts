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

export interface DocumentPicker {
  /** The URI of the chosen file, or `null` after a cancel. */
  pickZip: () => Promise<string | null>;
}
