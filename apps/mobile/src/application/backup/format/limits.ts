import { Failure } from '@/application/errors/failure';
import type { Files } from '@/infrastructure/ports/files';
import { sumOf } from '@/shared/core/lists';

export const MEGABYTE = 1_000_000;

/** jszip cannot write zip64, and a plain zip ends at 65,535 entries and 4 GiB. */
export const LIMITS = {
  entries: 65_000,
  totalBytes: 4000 * MEGABYTE,
  entryBytes: 64 * MEGABYTE,
  /** One read of a zip: its directory, or an entry with its header. */
  readBytes: 65 * MEGABYTE,
};

/** Room for the database's journal, and for the phone to go on working. */
const SPARE_BYTES = 50 * MEGABYTE;

/** `sizes` are those of a zip's entries when unpacked. */
export function requireWithinLimits(sizes: number[]): void {
  const isWithin =
    sizes.length <= LIMITS.entries &&
    sumOf(sizes) <= LIMITS.totalBytes &&
    sizes.every((size) => size <= LIMITS.entryBytes);
  if (!isWithin) throw new Failure('backup.tooLarge');
}

export async function requireFreeSpace(files: Files, bytes: number): Promise<void> {
  const shortfall = bytes + SPARE_BYTES - ((await files.freeBytes()) ?? Infinity);
  if (shortfall <= 0) return;
  throw new Failure('backup.noSpace', { values: { megabytes: Math.ceil(shortfall / MEGABYTE) } });
}
