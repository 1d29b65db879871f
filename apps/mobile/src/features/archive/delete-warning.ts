import type { Warning } from '@/shared/components/dialogs/confirm-dialog';
import type { Translate } from '@/shared/i18n/translate';

export function deleteWarning(count: number, t: Translate): Warning {
  return {
    title: t('archive.deleteTitle', { count }),
    message: t('archive.deleteMessage'),
    confirmLabel: t('archive.delete', { count }),
  };
}
