import { logAs } from '@/infrastructure/ports/error-log';
import type { Files } from '@/infrastructure/ports/files';
import type { Services } from '@/infrastructure/ports/services';
import type { StringKey, StringValues } from '@/shared/i18n/translate';
import type { Notice } from './notice';

const FULL_DISK_BYTES = 20 * 1024 * 1024;

/** An error with a message for the student. One without a cause is a refusal, and is not logged. */
export class Failure extends Error {
  readonly messageKey: StringKey;
  readonly values: StringValues | undefined;

  constructor(messageKey: StringKey, details: { values?: StringValues; cause?: unknown } = {}) {
    super(messageKey);
    this.messageKey = messageKey;
    this.values = details.values;
    this.cause = details.cause;
  }
}

/** For a promise's `catch`: wraps the error in a `Failure` with this message. */
export function failWith(messageKey: StringKey, values?: StringValues): (cause: unknown) => never {
  return (cause) => {
    throw new Failure(messageKey, { values, cause });
  };
}

/**
 * Each library words a full disk differently, and iOS words it in the phone's language. So this
 * checks the free space instead of the error message.
 */
async function isDiskFull(files: Files): Promise<boolean> {
  return ((await files.freeBytes()) ?? Infinity) < FULL_DISK_BYTES;
}

/** Logs an error's cause, and returns what to tell the student. */
export async function logAndExplain(
  { errorLog, files }: Pick<Services, 'errorLog' | 'files'>,
  operation: string,
  error: unknown,
  fallback: StringKey,
): Promise<Notice> {
  const failure = error instanceof Failure ? error : new Failure(fallback, { cause: error });
  const notice: Notice = {
    kind: 'failure',
    messageKey: failure.messageKey,
    values: failure.values,
  };
  if (failure.cause === undefined) return notice;

  errorLog.record(operation, failure.cause);
  const isFull = await isDiskFull(files).catch(logAs(errorLog, 'read free space'));
  return isFull ? { kind: 'failure', messageKey: 'failure.diskFull' } : notice;
}
