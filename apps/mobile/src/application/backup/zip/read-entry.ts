import CRC32 from 'crc-32';
import JSZip from 'jszip';
import { Failure, failWith } from '@/application/errors/failure';
import type { Bytes } from '@/infrastructure/ports/files';
import { joinBytes } from './join-bytes';
import type { ZipEntry } from './list-entries';
import {
  blankRecord,
  DIRECTORY_RECORD,
  END_RECORD,
  LOCAL_HEADER,
  readField,
  writeField,
} from './records';
import type { ZipFile } from './zip-file';

declare module 'jszip' {
  interface JSZipObject {
    /** jszip documents this method, and its types leave it out. */
    internalStream(type: 'uint8array'): JSZipStreamHelper<Uint8Array>;
  }
}

const ENCRYPTED_FLAG = 1;
const METHODS = { stored: 0, deflated: 8 };

/** Unpacks one entry and checks its CRC-32, with nothing else of the zip in memory. */
export async function readEntry(zip: ZipFile, entry: ZipEntry): Promise<Bytes> {
  const isEncrypted = (entry.flags & ENCRYPTED_FLAG) !== 0;
  const hasKnownMethod = Object.values(METHODS).includes(entry.method);
  if (isEncrypted || !hasKnownMethod) throw new Failure('backup.locked');

  const header = await zip.read(entry.headerOffset, LOCAL_HEADER.length);
  const headerLength =
    LOCAL_HEADER.length +
    readField(header, LOCAL_HEADER.nameLength) +
    readField(header, LOCAL_HEADER.extraLength);
  const packed = await zip.read(entry.headerOffset, headerLength + entry.packedSize);

  const content = await unpackOnlyEntry(zipOfOne(entry, packed), entry.size).catch(
    failWith('backup.damaged'),
  );
  // jszip's own check goes a byte at a time, and this library sixteen. Its result is signed.
  if (CRC32.buf(content) >>> 0 !== entry.crc) throw new Failure('backup.damaged');
  return content;
}

/** jszip opens only whole zips, so the entry gets a directory and an end record of its own. */
function zipOfOne(entry: ZipEntry, packed: Bytes): Bytes {
  const directory = blankRecord(DIRECTORY_RECORD);
  writeField(directory, DIRECTORY_RECORD.method, entry.method);
  writeField(directory, DIRECTORY_RECORD.crc, entry.crc);
  writeField(directory, DIRECTORY_RECORD.packedSize, entry.packedSize);
  writeField(directory, DIRECTORY_RECORD.size, entry.size);

  const end = blankRecord(END_RECORD);
  writeField(end, END_RECORD.entryCount, 1);
  writeField(end, END_RECORD.directorySize, directory.length);
  writeField(end, END_RECORD.directoryOffset, packed.length);

  return joinBytes([packed, directory, end]);
}

/** Stops once the output passes `size`. By itself, jszip would inflate all of it and then compare. */
async function unpackOnlyEntry(zip: Bytes, size: number): Promise<Bytes> {
  const [file] = Object.values((await JSZip.loadAsync(zip)).files);
  if (!file) throw new Error('The zip has no entry.');
  const stream = file.internalStream('uint8array');
  const chunks: Uint8Array[] = [];
  let length = 0;

  await new Promise<void>((resolve, reject) => {
    stream.on('data', (chunk) => {
      length += chunk.length;
      if (length <= size) {
        chunks.push(chunk);
      } else {
        stream.pause();
        resolve();
      }
    });
    stream.on('error', reject).on('end', resolve).resume();
  });
  // It can also fall short: jszip empties an entry whose damaged name looks like a folder's.
  if (length !== size) throw new Error('The entry is not of its stated size.');
  return joinBytes(chunks);
}
