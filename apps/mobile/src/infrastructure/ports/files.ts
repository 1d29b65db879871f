export type Bytes = Uint8Array<ArrayBuffer>;

/** Writes a file that is too large to hold in memory. */
export interface FileWriter {
  append: (bytes: Bytes) => Promise<void>;
  close: () => Promise<void>;
}

/**
 * The app's files in the document folder. A `path` is relative to it and has the form
 * `folder/name`; a `uri` can point anywhere on the phone.
 */
export interface Files {
  uriOf: (path: string) => string;
  copyIn: (uri: string, path: string) => Promise<void>;
  /**
   * Deletes a temporary file that a picker, the camera or the printer made for the app. A document
   * that a picker only lent stays where it is.
   */
  discard: (uri: string) => Promise<void>;
  read: (path: string) => Promise<Bytes>;
  /** Gives fewer bytes than `length` if the file ends first. */
  readPart: (path: string, offset: number, length: number) => Promise<Bytes>;
  write: (path: string, bytes: Bytes) => Promise<void>;
  /** Starts an empty file. */
  openWriter: (path: string) => Promise<FileWriter>;
  /** Replaces any file at `toPath`. */
  move: (path: string, toPath: string) => Promise<void>;
  /** Does nothing if the file is missing. */
  remove: (path: string) => Promise<void>;
  /** In bytes, or `null` if the file is missing. */
  sizeOf: (path: string) => Promise<number | null>;
  /** The paths of the files in a folder. */
  list: (folder: string) => Promise<string[]>;
  /** `null` when the system will not say. */
  freeBytes: () => Promise<number | null>;
}
