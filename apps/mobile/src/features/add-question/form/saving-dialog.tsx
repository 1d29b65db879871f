import type { ReactNode } from 'react';
import { ProgressDialog } from '@/shared/components/dialogs/progress-dialog';
import type { Overlay } from '@/shared/components/overlays/use-overlay';
import { useTranslation } from '@/shared/i18n/use-translation';
import { isWaiting, photosOf, type Draft } from '../draft/draft';

/** Holds the form still while it is saved, so that no late change is lost. */
export function SavingDialog({ overlay, draft }: { overlay: Overlay; draft: Draft }): ReactNode {
  const { t } = useTranslation();
  const photos = photosOf(draft);
  const waitingCount = photos.filter(isWaiting).length;

  return (
    <ProgressDialog
      overlay={overlay}
      icon="archive"
      title={t('draft.saving')}
      message={t('common.preparingPhotos')}
      steps={{ done: photos.length - waitingCount, total: photos.length }}
    />
  );
}
