import type { ReactNode } from 'react';
import { LinkRow } from '@/shared/components/controls/list-row';
import { useTranslation } from '@/shared/i18n/use-translation';
import { describeContents, formatMoment } from './dialogs/wording';
import type { KeptBackup } from './kept-backup';

interface RestoreRowProps {
  kept: KeptBackup;
  onRestore: (kept: KeptBackup) => void;
}

export function RestoreRow({ kept, onRestore }: RestoreRowProps): ReactNode {
  const { t, language } = useTranslation();
  return (
    <LinkRow
      icon="archive"
      label={t('backup.restoreLatest')}
      detail={`${formatMoment(kept.exportedAt, language)} · ${describeContents(kept, t)}`}
      onPress={() => onRestore(kept)}
    />
  );
}
