/** The records of a zip that the app reads itself, as PKWARE's APPNOTE.TXT lays them out. */
import { Failure } from '@/application/errors/failure';
import type { Bytes } from '@/infrastructure/ports/files';

/** An unsigned little-endian number. Both measures are in bytes. */
interface Field {
  offset: number;
  width: number;
}

interface Layout {
  signature: number;
  /** Without the name, extra blocks and comment that may follow. */
  length: number;
}

const SIGNATURE = { offset: 0, width: 4 };

/** Stands before each entry's content. */
export const LOCAL_HEADER = {
  signature: 0x04034b50,
  length: 30,
  nameLength: { offset: 26, width: 2 },
  extraLength: { offset: 28, width: 2 },
};

/** The directory follows the entries, and has one of these for each. */
export const DIRECTORY_RECORD = {
  signature: 0x02014b50,
  length: 46,
  flags: { offset: 8, width: 2 },
  method: { offset: 10, width: 2 },
  crc: { offset: 16, width: 4 },
  packedSize: { offset: 20, width: 4 },
  size: { offset: 24, width: 4 },
  nameLength: { offset: 28, width: 2 },
  extraLength: { offset: 30, width: 2 },
  commentLength: { offset: 32, width: 2 },
  headerOffset: { offset: 42, width: 4 },
};

/** A record's name may be followed by several of these, each with `dataLength` bytes of data. */
export const EXTRA_BLOCK = {
  length: 4,
  id: { offset: 0, width: 2 },
  dataLength: { offset: 2, width: 2 },
};

/** Closes the zip, and says where its directory is. */
export const END_RECORD = {
  signature: 0x06054b50,
  length: 22,
  entryCount: { offset: 10, width: 2 },
  directorySize: { offset: 12, width: 4 },
  directoryOffset: { offset: 16, width: 4 },
};

/** Stands just before the end record if a zip64 end record overrides it. */
export const ZIP64_LOCATOR = {
  signature: 0x07064b50,
  length: 20,
  endOffset: { offset: 8, width: 8 },
};

export const ZIP64_END_RECORD = {
  signature: 0x06064b50,
  length: 56,
  entryCount: { offset: 32, width: 8 },
  directorySize: { offset: 40, width: 8 },
  directoryOffset: { offset: 48, width: 8 },
};

export function readField(record: Bytes, { offset, width }: Field): number {
  if (offset + width > record.length) throw new Failure('backup.damaged');
  const digits = record.subarray(offset, offset + width);
  return digits.reduceRight((value, byte) => value * 256 + byte, 0);
}

export function writeField(record: Bytes, { offset, width }: Field, value: number): void {
  for (let place = 0; place < width; place += 1) {
    record[offset + place] = Math.floor(value / 256 ** place) % 256;
  }
}

export function beginsWith(bytes: Bytes, layout: Layout): boolean {
  return bytes.length >= SIGNATURE.width && readField(bytes, SIGNATURE) === layout.signature;
}

export function blankRecord(layout: Layout): Bytes {
  const record = new Uint8Array(layout.length);
  writeField(record, SIGNATURE, layout.signature);
  return record;
}
