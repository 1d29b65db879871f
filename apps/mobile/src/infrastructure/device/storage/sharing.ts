import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { Sharing } from '@/infrastructure/ports/sharing';

function copiesFolder(): Directory {
  return new Directory(Paths.cache, 'shared');
}

/** A recipient sees the name that a file has on disk. */
async function copyAs(uri: string, name: string): Promise<string> {
  const folder = copiesFolder();
  folder.create({ idempotent: true });
  const copy = new File(folder, name);
  await new File(uri).copy(copy, { overwrite: true });
  return copy.uri;
}

export const sharing: Sharing = {
  async share({ uri, mimeType, name }) {
    await shareAsync(name === undefined ? uri : await copyAs(uri, name), { mimeType });
  },

  // eslint-disable-next-line @typescript-eslint/require-await -- A failure must be a rejection.
  async clearCopies() {
    const folder = copiesFolder();
    if (folder.exists) folder.delete();
  },
};
