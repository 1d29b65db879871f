export interface ErrorLog {
  /** `operation` is a fixed phrase such as "save questions". It never holds the student's text. */
  record: (operation: string, error: unknown) => void;
  /** The entries as they are stored, oldest first. */
  read: () => Promise<string[]>;
  fileUri: () => string;
  clear: () => Promise<void>;
}

/** For a promise's `catch`, where the app carries on after the failure. */
export function logAs(errorLog: ErrorLog, operation: string): (error: unknown) => void {
  return (error) => errorLog.record(operation, error);
}
