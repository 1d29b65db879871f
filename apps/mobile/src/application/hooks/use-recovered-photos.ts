import { useEffect, useEffectEvent } from 'react';
import type { OriginalPhoto } from '@/infrastructure/ports/photos';
import { useToast } from '@/shared/components/overlays/toast';
import { useTranslation } from '@/shared/i18n/use-translation';
import { useApp } from '../app';
import { failWith, logAndExplain } from '../errors/failure';
import { useForeground } from './use-foreground';

/** Hands over the photos of a pick that finished after Android had closed the app. */
export function useRecoveredPhotos(
  wasInterrupted: boolean,
  onPhotos: (photos: OriginalPhoto[]) => Promise<void>,
): void {
  const app = useApp();
  const { t } = useTranslation();
  const toast = useToast();

  async function recover(): Promise<void> {
    if (!wasInterrupted) return;
    try {
      await onPhotos(await app.photoPicker.recover().catch(failWith('draft.notPicked')));
    } catch (error) {
      const notice = await logAndExplain(app, 'recover picked photos', error, 'failure.notSaved');
      toast(t(notice.messageKey, notice.values));
    }
  }

  // Android hands the pick over before or just after the app is back in front.
  const onInterruptionFound = useEffectEvent(recover);
  useEffect(() => void onInterruptionFound(), [wasInterrupted]);
  useForeground(() => void recover());
}
