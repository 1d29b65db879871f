/** Zips as other programs read and write them, with none of the app's own zip code. */
import { crc32, deflateRawSync } from 'node:zlib';
import JSZip from 'jszip';

const SEE_ZIP64 = 0xffffffff;
const HAS_DESCRIPTOR = 8;
const DEFLATED = 8;

/** The content of each entry, by name. */
export async function unzip(bytes) {
  const { files } = await JSZip.loadAsync(bytes, { checkCRC32: true });
  const contents = {};
  for (const [name, file] of Object.entries(files)) {
    contents[name] = Buffer.from(await file.async('uint8array'));
  }
  return contents;
}

export function renamed(contents, rename) {
  return Object.fromEntries(Object.entries(contents).map(([name, data]) => [rename(name), data]));
}

/** The options are `deflate`, `descriptors`, `zip64`, `flags`, `nameEncoding` and `comment`. */
export function zipOf(contents, options = {}) {
  const entries = [];
  const records = [];
  let offset = 0;
  for (const [name, content] of Object.entries(contents)) {
    const { entry, record } = packEntry(name, Buffer.from(content), offset, options);
    entries.push(entry);
    records.push(record);
    offset += entry.length;
  }
  const directory = Buffer.concat(records);
  const end = endOf(records.length, directory.length, offset, options);
  return new Uint8Array(Buffer.concat([...entries, directory, end]));
}

function packEntry(
  path,
  content,
  offset,
  { deflate, descriptors, zip64, flags = 0, nameEncoding },
) {
  const name = Buffer.from(path, nameEncoding);
  const packed = deflate ? deflateRawSync(content) : content;
  const sums = u32(crc32(content), packed.length, content.length);
  const howPacked = u16(45, descriptors ? HAS_DESCRIPTOR : flags, deflate ? DEFLATED : 0, 0, 0);

  const entry = join(
    u32(0x04034b50),
    howPacked,
    descriptors ? u32(0, 0, 0) : sums,
    u16(name.length, 0),
    name,
    packed,
    descriptors ? join(u32(0x08074b50), sums) : join(),
  );

  const timeBlock = join(u16(0x5855, 8), u32(0, 0));
  const zip64Block = join(u16(1, 24), u64(content.length, packed.length, offset));
  const extra = zip64 ? join(timeBlock, zip64Block) : timeBlock;
  const record = join(
    u32(0x02014b50),
    u16(45),
    howPacked,
    zip64 ? u32(crc32(content), SEE_ZIP64, SEE_ZIP64) : sums,
    u16(name.length, extra.length, 0, 0, 0),
    u32(0, zip64 ? SEE_ZIP64 : offset),
    name,
    extra,
  );
  return { entry, record };
}

function endOf(count, size, offset, { zip64, comment = '' }) {
  const end = join(
    u32(0x06054b50),
    u16(0, 0, count, count),
    u32(size, zip64 ? SEE_ZIP64 : offset),
    u16(comment.length),
    Buffer.from(comment),
  );
  if (!zip64) return end;

  const zip64End = join(u32(0x06064b50), u64(44), u16(45, 45), u64(0, count, count, size, offset));
  const locator = join(u32(0x07064b50, 0), u64(offset + size), u32(1));
  return join(zip64End, locator, end);
}

const join = (...parts) => Buffer.concat(parts);
const u16 = (...values) => Buffer.from(Uint16Array.from(values).buffer);
const u32 = (...values) => Buffer.from(Uint32Array.from(values).buffer);
const u64 = (...values) => Buffer.from(BigUint64Array.from(values, BigInt).buffer);
