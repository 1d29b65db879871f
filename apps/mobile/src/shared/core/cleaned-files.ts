/** A cleaned photo's file is named after its original's, so the two can be paired without a database. */
import { AS_TAKEN, LOOKS, type Look, type ScannedFile } from './question';

export type Cleaning = Omit<ScannedFile, 'path'>;

export function uncleanedPathOf({ path, originalPath }: ScannedFile): string {
  return originalPath ?? path;
}

/** Such as "-clean-of-a-1.jpg". `null` for a photo that was not cleaned. */
export function cleanedNameEnding({ look, originalPath }: Cleaning): string | null {
  return originalPath && `-${look}-of-${originalPath.slice(originalPath.indexOf('/') + 1)}`;
}

function parseCleanedPath(path: string): { look: Look; originalPath: string } | null {
  const look = LOOKS.find((name) => path.includes(`-${name}-of-`));
  return look ? { look, originalPath: path.replace(/[^/]*-of-/, '') } : null;
}

/** The photos that the files of one folder make up, in order. Each gets its last cleaned file. */
export function pairFiles(paths: string[]): ScannedFile[] {
  const photos = new Map<string, ScannedFile>(paths.map((path) => [path, { path, ...AS_TAKEN }]));
  for (const path of paths) {
    const cleaning = parseCleanedPath(path);
    if (!cleaning || !photos.has(cleaning.originalPath)) continue;
    photos.delete(path);
    photos.set(cleaning.originalPath, { path, ...cleaning });
  }
  return [...photos.values()];
}
