/** Android may close the app while its picker is open. The stored draft says what the pick was for. */
import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useApp } from '@/application/app';
import { addDraftPhotos } from '@/application/draft/add-photos';
import type { DraftStore } from '@/application/draft/draft-store';
import { findInterruptedDraft } from '@/application/draft/open-draft';
import { logAndExplain } from '@/application/errors/failure';
import { useForeground } from '@/application/hooks/use-foreground';
import { logAs } from '@/infrastructure/ports/error-log';
import { useToast } from '@/shared/components/overlays/toast';
import type { PhotoTarget } from '@/shared/core/draft/draft';
import { useTranslation } from '@/shared/i18n/use-translation';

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
  const { t } = useTranslation();
  const toast = useToast();

  async function recover(): Promise<void> {
    if (!target) return;
    try {
      await addDraftPhotos(app, store, target, await app.photoPicker.recover());
    } catch (error) {
      const notice = await logAndExplain(app, 'recover picked photos', error, 'draft.notPicked');
      toast(t(notice.messageKey, notice.values));
    }
  }

  // Android hands the pick over before or just after the app is back in front.
  const onOpen = useEffectEvent(recover);
  useEffect(() => void onOpen(), []);
  useForeground(() => void recover());
}
