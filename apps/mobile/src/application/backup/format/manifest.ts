/** The JSON file of a backup. docs/backup-format.md describes it. */
import { z } from 'zod';
import { Failure } from '@/application/errors/failure';
import type { Bytes } from '@/infrastructure/ports/files';
import { archiveSchema, hasBrokenLinks } from './archive-schema';
import { version1ToVersion2 } from './version-1';

export const MANIFEST_NAME = 'ramak-backup.json';

const FORMAT = 'ramak-backup';
const VERSION = 2;

/** The part that every version has. */
const headSchema = z.object({ format: z.literal(FORMAT), version: z.int().positive() });

const manifestSchema = z.object({
  exportedAt: z.iso.datetime(),
  archive: archiveSchema,
});

const version1Schema = manifestSchema.extend({ archive: version1ToVersion2.pipe(archiveSchema) });

export type Manifest = z.infer<typeof manifestSchema>;

export function encodeManifest(manifest: Manifest): Bytes {
  const json = JSON.stringify({ format: FORMAT, version: VERSION, ...manifest });
  return new TextEncoder().encode(json);
}

export function decodeManifest(bytes: Bytes): Manifest {
  const json = parseJson(bytes);

  const head = headSchema.safeParse(json);
  if (!head.success) throw new Failure('backup.foreign');
  if (head.data.version > VERSION) throw new Failure('backup.newer');

  const schema = head.data.version === 1 ? version1Schema : manifestSchema;
  const manifest = schema.safeParse(json);
  if (!manifest.success) {
    const place = manifest.error.issues[0]?.path.join('.') ?? MANIFEST_NAME;
    throw new Failure('backup.badRows', { values: { place } });
  }
  if (hasBrokenLinks(manifest.data.archive)) throw new Failure('backup.brokenLinks');
  return manifest.data;
}

function parseJson(bytes: Bytes): unknown {
  try {
    // Without `fatal`, a file saved in a Windows code page would lose its Turkish letters unseen.
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch (cause) {
    throw new Failure('backup.badJson', { values: { name: MANIFEST_NAME }, cause });
  }
}
