import { Asset } from 'expo-asset';
import { router } from 'expo-router';
import type { App } from '@/application/app';
import { addDraftPhotos } from '@/application/draft/add-photos';
import { closeDraft } from '@/application/draft/close-draft';
import { createDraftStore } from '@/application/draft/draft-store';
import { readDraft } from '@/application/draft/open-draft';
import { withNewFiles } from '@/application/files/stored-files';
import type { OriginalPhoto } from '@/infrastructure/ports/photos';
import { WHOLE_PAGES } from '@/shared/core/draft/draft';
import enMath from './en-math.jpg';
import enReading from './en-reading.jpg';
import trMath from './tr-math.jpg';
import trReading from './tr-reading.jpg';

const PAGES = { en: [enReading, enMath], tr: [trReading, trMath] };
const CLOSING_MS = 1000;

/** Opens the form with two photographed pages, in the language that the app is set to. */
export async function openSamplePages(app: App): Promise<void> {
  // An open form holds the draft, so it has to close first. With unsaved work it asks, and stays.
  if (router.canDismiss()) {
    router.dismissTo('/');
    await new Promise((resolve) => setTimeout(resolve, CLOSING_MS));
    if (router.canDismiss()) return;
  }

  await withNewFiles(app, async (newPath) => {
    // The draft deletes the files that it is given, so it gets copies.
    const originals: OriginalPhoto[] = [];
    for (const page of PAGES[app.profile.getState().language]) {
      const path = newPath('transit');
      const asset = await Asset.fromModule(page).downloadAsync();
      await app.files.copyIn(asset.localUri ?? asset.uri, path);
      originals.push({ uri: app.files.uriOf(path), fileName: null });
    }

    const store = createDraftStore(app, await readDraft(app.database, null));
    await addDraftPhotos(app, store, WHOLE_PAGES, originals);
    await closeDraft(app, store);
  });
  router.navigate('/draft');
}
