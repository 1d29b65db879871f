import { useConfirm } from '@/shared/components/dialogs/use-confirm';
import { useProgress } from '@/shared/components/dialogs/use-progress';
import { useToast } from '@/shared/components/overlays/toast';
import type { Translate } from '@/shared/i18n/translate';
import { useTranslation } from '@/shared/i18n/use-translation';
import { useApp } from '../app';
import { backupProgress } from '../backup/dialogs/wording';
import { bringBackStrays } from './bring-back-strays';
import { ARCHIVE_FOLDERS } from './stored-files';
import type { Strays } from './strays';

/** Asks, brings the strays back, and says how it went. Resolves with `false` after a cancel. */
export function useBringBack(): () => Promise<boolean> {
  const app = useApp();
  const { t } = useTranslation();
  const confirm = useConfirm();
  const progress = useProgress();
  const showToast = useToast();

  return async () => {
    const isConfirmed = await confirm({
      title: t('recovery.bringBackTitle'),
      message: t('recovery.bringBackMessage', { subject: t('recovery.subject') }),
      confirmLabel: t('recovery.bringBackConfirm'),
      isHarmless: true,
    });
    if (!isConfirmed) return false;

    const outcome = await progress.runCancellable(
      backupProgress('recovery.bringingBack', t),
      (job) => bringBackStrays(app, job),
    );
    if (outcome === 'cancelled') return false;

    const sentences = [t('recovery.broughtBack', { count: outcome.questionCount })];
    if (outcome.unreadableCount > 0)
      sentences.push(t('recovery.unreadable', { count: outcome.unreadableCount }));
    showToast(sentences.join(' '));
    return true;
  };
}

export function canBringBack({ photos, worksheets }: Strays): boolean {
  return photos.length + worksheets.length > 0;
}

/** Such as "12 photos, 1 PDF". */
export function describeStrays(strays: Strays, t: Translate): string {
  return ARCHIVE_FOLDERS.filter((folder) => strays[folder].length > 0)
    .map((folder) => t(`recovery.${folder}`, { count: strays[folder].length }))
    .join(', ');
}
