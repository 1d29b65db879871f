import type { ConfirmOptions } from '@/shared/components/dialogs/confirm-dialog';
import type { Translate } from '@/shared/i18n/translate';

export function deleteWarning(count: number, t: Translate): ConfirmOptions {
  return {
    title: t('archive.deleteTitle', { count }),
    message: t('archive.deleteMessage'),
    confirmLabel: t('archive.delete', { count }),
  };
}
