import type { Files } from '@/infrastructure/ports/files';
import type { StringKey, StringValues } from '@/shared/i18n/translate';

const FULL_DISK_BYTES = 20 * 1024 * 1024;

/** An error that has a sentence for the student. */
export class Failure extends Error {
  readonly sentence: StringKey;
  readonly values: StringValues | undefined;

  constructor(sentence: StringKey, details: { values?: StringValues; cause?: unknown } = {}) {
    super(sentence);
    this.sentence = sentence;
    this.values = details.values;
    this.cause = details.cause;
  }
}

/**
 * Finds the sentence for any error. Each library words a full disk differently, and iOS words it
 * in the phone's language, so the disk is asked instead of the message read.
 */
export function explain(error: unknown, fallback: StringKey, files: Files): Failure {
  const failure = error instanceof Failure ? error : new Failure(fallback, { cause: error });
  const isDiskFull = (files.freeBytes() ?? Infinity) < FULL_DISK_BYTES;
  if (failure.cause !== undefined && isDiskFull)
    return new Failure('failure.diskFull', { cause: error });
  return failure;
}
