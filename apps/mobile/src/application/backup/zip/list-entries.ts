/** jszip lists only a zip that is wholly in memory, so the app walks the directory itself. */
import { Failure } from '@/application/errors/failure';
import type { Bytes } from '@/infrastructure/ports/files';
import { LIMITS } from '../format/limits';
import {
  beginsWith,
  DIRECTORY_RECORD,
  END_RECORD,
  EXTRA_BLOCK,
  LOCAL_HEADER,
  readField,
  ZIP64_END_RECORD,
  ZIP64_LOCATOR,
} from './records';
import type { ZipFile } from './zip-file';

const MAX_COMMENT_BYTES = 0xffff;
const MAX_TAIL_BYTES = ZIP64_LOCATOR.length + END_RECORD.length + MAX_COMMENT_BYTES;

/** In a directory record, this stands for the next value of the record's zip64 block. */
const SEE_ZIP64 = 0xffffffff;
const ZIP64_BLOCK_ID = 1;
const ZIP64_VALUE = { offset: 0, width: 8 };

export interface ZipEntry {
  /** With forward slashes, whichever kind the zip has. */
  name: string;
  flags: number;
  method: number;
  crc: number;
  size: number;
  packedSize: number;
  headerOffset: number;
}

interface DirectoryPlace {
  offset: number;
  size: number;
  entryCount: number;
}

export async function listEntries(zip: ZipFile): Promise<ZipEntry[]> {
  const directory = await findDirectory(zip);
  const entries: ZipEntry[] = [];

  let records = await zip.read(directory.offset, directory.size);
  if (directory.entryCount > LIMITS.entries) throw new Failure('backup.tooLarge');
  while (entries.length < directory.entryCount) {
    const { entry, length } = readDirectoryRecord(records);
    entries.push(entry);
    records = records.subarray(length);
  }
  if (records.length > 0) throw new Failure('backup.damaged');
  return entries;
}

async function findDirectory(zip: ZipFile): Promise<DirectoryPlace> {
  const tailLength = Math.min(zip.size, MAX_TAIL_BYTES);
  const tail = await zip.read(zip.size - tailLength, tailLength);
  const endOffset = findEndRecord(tail);
  if (endOffset === null) {
    const head = await zip.read(0, Math.min(zip.size, LOCAL_HEADER.length));
    throw new Failure(beginsWith(head, LOCAL_HEADER) ? 'backup.damaged' : 'backup.notZip');
  }

  const locator = tail.subarray(0, endOffset).subarray(-ZIP64_LOCATOR.length);
  if (!beginsWith(locator, ZIP64_LOCATOR)) return readEnd(tail.subarray(endOffset), END_RECORD);

  const zip64Offset = readField(locator, ZIP64_LOCATOR.endOffset);
  return readEnd(await zip.read(zip64Offset, ZIP64_END_RECORD.length), ZIP64_END_RECORD);
}

function findEndRecord(tail: Bytes): number | null {
  for (let offset = tail.length - END_RECORD.length; offset >= 0; offset -= 1) {
    if (beginsWith(tail.subarray(offset), END_RECORD)) return offset;
  }
  return null;
}

function readEnd(record: Bytes, layout: typeof END_RECORD): DirectoryPlace {
  if (!beginsWith(record, layout)) throw new Failure('backup.damaged');
  return {
    offset: readField(record, layout.directoryOffset),
    size: readField(record, layout.directorySize),
    entryCount: readField(record, layout.entryCount),
  };
}

function readDirectoryRecord(record: Bytes): { entry: ZipEntry; length: number } {
  if (!beginsWith(record, DIRECTORY_RECORD)) throw new Failure('backup.damaged');
  const nameEnd = DIRECTORY_RECORD.length + readField(record, DIRECTORY_RECORD.nameLength);
  const extraEnd = nameEnd + readField(record, DIRECTORY_RECORD.extraLength);
  const name = new TextDecoder().decode(record.subarray(DIRECTORY_RECORD.length, nameEnd));

  const entry = {
    name: name.replaceAll('\\', '/'),
    flags: readField(record, DIRECTORY_RECORD.flags),
    method: readField(record, DIRECTORY_RECORD.method),
    crc: readField(record, DIRECTORY_RECORD.crc),
    size: readField(record, DIRECTORY_RECORD.size),
    packedSize: readField(record, DIRECTORY_RECORD.packedSize),
    headerOffset: readField(record, DIRECTORY_RECORD.headerOffset),
  };
  return {
    entry: withZip64Values(entry, record.subarray(nameEnd, extraEnd)),
    length: extraEnd + readField(record, DIRECTORY_RECORD.commentLength),
  };
}

/** Some tools write zip64 values however small the file is. */
function withZip64Values(entry: ZipEntry, extraBlocks: Bytes): ZipEntry {
  const keysInBlockOrder = ['size', 'packedSize', 'headerOffset'] as const;
  const deferredKeys = keysInBlockOrder.filter((key) => entry[key] === SEE_ZIP64);
  if (deferredKeys.length === 0) return entry;

  const complete = { ...entry };
  let values = findZip64Values(extraBlocks);
  for (const key of deferredKeys) {
    complete[key] = readField(values, ZIP64_VALUE);
    values = values.subarray(ZIP64_VALUE.width);
  }
  return complete;
}

function findZip64Values(extraBlocks: Bytes): Bytes {
  let block = extraBlocks;
  while (readField(block, EXTRA_BLOCK.id) !== ZIP64_BLOCK_ID) {
    block = block.subarray(EXTRA_BLOCK.length + readField(block, EXTRA_BLOCK.dataLength));
  }
  return block.subarray(EXTRA_BLOCK.length);
}
