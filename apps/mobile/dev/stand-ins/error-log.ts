import type { ErrorLog } from '@/infrastructure/ports/error-log';

export const consoleLog: Pick<ErrorLog, 'record'> = {
  // `console.error` would cover the app with Expo's error overlay.
  record: (operation, error) => console.warn(`[error log] ${operation}:`, error),
};

/** Also prints each error to the console, with its message. */
export function withPrinting(errorLog: ErrorLog): ErrorLog {
  return {
    ...errorLog,
    record(operation, error) {
      consoleLog.record(operation, error);
      errorLog.record(operation, error);
    },
  };
}
