import type { Gallery, Sharing } from '@/infrastructure/ports/sharing';
import { fileNameAt } from './files';

async function download(uri: string, name: string): Promise<void> {
  const link = document.createElement('a');
  // Downloads a copy, since the app may discard the file as soon as this returns.
  link.href = URL.createObjectURL(await (await fetch(uri)).blob());
  link.download = name;
  link.click();
}

export const sharing: Sharing = {
  share: ({ uri, name }) => download(uri, name ?? fileNameAt(uri) ?? 'ramak'),
  clearCopies: () => Promise.resolve(),
};

export const gallery: Gallery = {
  async saveImage(uri) {
    await download(uri, 'ramak.png');
    return 'saved';
  },
};
