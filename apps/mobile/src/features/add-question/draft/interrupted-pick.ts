/** Android may close the app while its picker is open. The stored draft says what the pick was for. */
import { router } from 'expo-router';
import { useEffect } from 'react';
import { useApp } from '@/application/app';
import { addDraftPhotos } from '@/application/draft/add-photos';
import type { DraftStore } from '@/application/draft/draft-store';
import { findInterruptedDraft } from '@/application/draft/open-draft';
import { useRecoveredPhotos } from '@/application/hooks/use-recovered-photos';
import { logAs } from '@/infrastructure/ports/error-log';
import type { PhotoTarget } from '@/shared/core/draft/draft';

/** Reopens the form at launch if the app was closed behind the picker. */
export function useInterruptedPick(): void {
  const { database, errorLog } = useApp();

  useEffect(() => {
    findInterruptedDraft(database)
      .then((draft) => {
        if (!draft) return;
        const params = draft.editedId === null ? {} : { question: draft.editedId };
        router.navigate({ pathname: '/draft', params });
      })
      .catch(logAs(errorLog, 'find interrupted pick'));
  }, [database, errorLog]);
}

/** Adds the photos of the interrupted pick to the reopened draft. */
export function useRecoveredPick(store: DraftStore, target: PhotoTarget | null): void {
  const app = useApp();
  useRecoveredPhotos(target !== null, async (photos) => {
    if (target) await addDraftPhotos(app, store, target, photos);
  });
}
