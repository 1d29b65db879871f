import type { Files } from '@/infrastructure/ports/files';
import type { StringKey, StringValues } from '@/shared/i18n/translate';

const FULL_DISK_BYTES = 20 * 1024 * 1024;

/** An error that has a sentence for the student. */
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

/** For a promise's `catch`: gives whatever went wrong a sentence. */
export function failWith(messageKey: StringKey, values?: StringValues): (cause: unknown) => never {
  return (cause) => {
    throw new Failure(messageKey, { values, cause });
  };
}

/**
 * Each library words a full disk differently, and iOS words it in the phone's language. So after a
 * failure the disk is asked, and the message is not read.
 */
export function isDiskFull(files: Files): boolean {
  return (files.freeBytes() ?? Infinity) < FULL_DISK_BYTES;
}

/** Finds the sentence for any error. */
export function explain(error: unknown, fallback: StringKey, files: Files): Failure {
  const failure = error instanceof Failure ? error : new Failure(fallback, { cause: error });
  const isOwnRefusal = failure.cause === undefined;
  if (!isOwnRefusal && isDiskFull(files)) return new Failure('failure.diskFull', { cause: error });
  return failure;
}
