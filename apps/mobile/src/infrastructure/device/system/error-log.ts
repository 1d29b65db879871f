import type { ErrorLog } from '@/infrastructure/ports/error-log';
import type { Files } from '@/infrastructure/ports/files';
import { createSerialQueue } from '@/shared/core/async/serial-queue';
import { errorCodeOf } from '../error-code';

const LOG_PATH = 'log/errors.txt';
const ENTRY_SEPARATOR = '\n\n';
const MAX_ENTRIES = 40;
const MAX_FRAMES = 8;
const MAX_LINE_LENGTH = 200;
/** A code is a word such as ERR_NO_SPACE. Anything else in its place might be the student's text. */
const CODE_PATTERN = /^[\w.-]{1,60}$/;

/** Keeps the latest entries in a text file. Nothing here sends the file anywhere. */
export function createErrorLog(files: Files): ErrorLog {
  const enqueue = createSerialQueue();

  async function readEntries(): Promise<string[]> {
    if (!(await files.sizeOf(LOG_PATH))) return [];
    return new TextDecoder().decode(await files.read(LOG_PATH)).split(ENTRY_SEPARATOR);
  }

  async function append(entry: string): Promise<void> {
    const entries = [...(await readEntries()), entry].slice(-MAX_ENTRIES);
    await files.write(LOG_PATH, new TextEncoder().encode(entries.join(ENTRY_SEPARATOR)));
  }

  return {
    record(operation, error) {
      const entry = formatEntry(operation, error);
      // When the file cannot be written, the system's own log is the only place left.
      enqueue(() => append(entry)).catch((writeError: unknown) => console.warn(entry, writeError));
    },
    read: () => enqueue(readEntries),
    fileUri: () => files.uriOf(LOG_PATH),
    clear: () => enqueue(() => files.remove(LOG_PATH)),
  };
}

/** Leaves the message out, since it can quote a subject, an answer or a file name. */
function formatEntry(operation: string, error: unknown): string {
  if (!(error instanceof Error)) return `${operation}: ${typeof error}`;
  const code = errorCodeOf(error) ?? '';
  const heading = `${operation}: ${error.name}${CODE_PATTERN.test(code) ? ` ${code}` : ''}`;
  return [heading, ...framesOf(error)].join('\n');
}

function framesOf({ name, message, stack = '' }: Error): string[] {
  return stack
    .replace(`${name}: ${message}`, '')
    .split('\n')
    .filter((line) => line.startsWith('    at '))
    .slice(0, MAX_FRAMES)
    .map((line) => line.slice(0, MAX_LINE_LENGTH));
}

/** React Native's own handler ends the app, so it runs once the entry has been written. */
export function logUncaughtErrors(errorLog: ErrorLog): void {
  const defaultHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error: unknown, isFatal) => {
    errorLog.record('uncaught error', error);
    void errorLog.read().finally(() => defaultHandler(error, isFatal));
  });
}
