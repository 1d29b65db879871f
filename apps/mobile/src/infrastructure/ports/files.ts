export type Bytes = Uint8Array<ArrayBuffer>;

/**
 * The app's files in the document folder. A `path` is relative to it and has the form
 * `folder/name`; a `uri` can point anywhere on the phone.
 */
export interface Files {
  uriOf: (path: string) => string;
  copyIn: (uri: string, path: string) => Promise<void>;
  /** Deletes a temporary file that a picker, the camera or the printer left in the cache. */
  discard: (uri: string) => Promise<void>;
  read: (path: string) => Promise<Bytes>;
  write: (path: string, bytes: Bytes) => Promise<void>;
  writeBase64: (path: string, base64: string) => Promise<void>;
  /** Does nothing if the file is missing. */
  remove: (path: string) => Promise<void>;
  /** In bytes, or `null` if the file is missing. */
  sizeOf: (path: string) => Promise<number | null>;
  /** The paths of the files in a folder. */
  list: (folder: string) => Promise<string[]>;
  /** `null` when the system will not say. */
  freeBytes: () => number | null;
}
