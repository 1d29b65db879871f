/**
 * A draft's files are copied out of the cache, which the system may empty. They are deleted only
 * when a draft is saved or discarded, so a stored draft never names a file that is gone.
 */
import { findDraftFields } from '@/infrastructure/database/tables/drafts';
import type { DraftKind } from '@/shared/core/draft/draft';
import type { App } from '../app';
import { removeFiles } from '../files/stored-files';

export const DRAFT_FOLDER = 'drafts';

let filesNamed = 0;

function prefixOf(kind: DraftKind): string {
  return `${DRAFT_FOLDER}/${kind}-`;
}

/** Resolves with the path of the copy. Decoders go by a file's content, so any format can be `.jpg`. */
export async function copyIntoDraft(
  app: App,
  kind: DraftKind,
  role: 'original' | 'prepared',
  uri: string,
): Promise<string> {
  filesNamed += 1;
  const path = `${prefixOf(kind)}${role}-${app.launchId}-${filesNamed}.jpg`;
  await app.files.copyIn(uri, path);
  return path;
}

/** The originals of new questions whose draft is gone, as it is when the database was lost. */
export async function listLostOriginals({ database, files }: App): Promise<string[]> {
  if (await findDraftFields(database, 'new')) return [];
  return (await files.list(DRAFT_FOLDER)).filter(isDraftOriginal);
}

/** Goes by the file's name, which it keeps when it is set aside. */
export function isDraftOriginal(path: string): boolean {
  return path.includes('/new-original-');
}

/** Also removes whatever an earlier draft of this kind left behind. */
export async function removeDraftFiles(app: App, kind: DraftKind): Promise<void> {
  const paths = await app.files.list(DRAFT_FOLDER);
  await removeFiles(
    app,
    paths.filter((path) => path.startsWith(prefixOf(kind))),
  );
}

export function isDraftFile(path: string): boolean {
  return path.startsWith(`${DRAFT_FOLDER}/`);
}
