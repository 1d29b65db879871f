import CRC32 from 'crc-32';
import JSZip from 'jszip';
import { Failure } from '@/application/errors/failure';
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

  const unpacked = await unpackOnlyEntry(zipOfOne(entry, packed));
  // If damage makes an entry's name look like a folder's, jszip empties it without complaint.
  if (unpacked?.byteLength !== entry.size) throw new Failure('backup.damaged');

  // jszip's own check goes a byte at a time, and this library sixteen. Its result is signed.
  const content = new Uint8Array(unpacked);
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

async function unpackOnlyEntry(bytes: Bytes): Promise<ArrayBuffer | undefined> {
  try {
    const { files } = await JSZip.loadAsync(bytes);
    return await Object.values(files)[0]?.async('arraybuffer');
  } catch (cause) {
    throw new Failure('backup.damaged', { cause });
  }
}
