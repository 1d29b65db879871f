import type { ReactNode } from 'react';
import { useApp } from '@/application/app';
import { describeContents, formatMoment, formatSize } from '@/application/backup/dialogs/wording';
import { deleteKeptBackup, type KeptBackup } from '@/application/backup/kept-backup';
import { useAction } from '@/application/hooks/use-action';
import { ListRow, RowGroup } from '@/shared/components/controls/list-row';
import { useConfirm } from '@/shared/components/dialogs/use-confirm';
import { Banner } from '@/shared/components/status/banner';
import { useTranslation } from '@/shared/i18n/use-translation';

interface KeptBackupRowsProps {
  backup: KeptBackup;
  onShare: () => void;
  onRestore: () => void;
  onDeleted: () => void;
}

export function KeptBackupRows({
  backup,
  onShare,
  onRestore,
  onDeleted,
}: KeptBackupRowsProps): ReactNode {
  const app = useApp();
  const { t, language } = useTranslation();
  const confirm = useConfirm();

  const deleting = useAction(
    'delete backup',
    async () => {
      const isConfirmed = await confirm({
        title: t('backup.deleteTitle'),
        message: t('backup.deleteMessage'),
        confirmLabel: t('backup.delete'),
      });
      if (!isConfirmed) return;
      await deleteKeptBackup(app);
      onDeleted();
    },
    'backup.notDeleted',
  );

  return (
    <>
      <Banner kind="info" message={t('backup.keepElsewhere')} />
      <Banner message={deleting.message} />
      <RowGroup>
        <ListRow
          icon="archive"
          label={t('backup.latest')}
          detail={formatMoment(backup.exportedAt, language)}
          value={formatSize(backup.size, language)}
        />
        <ListRow icon="share" label={t('backup.shareAgain')} onPress={onShare} />
        <ListRow
          icon="download"
          label={t('backup.restore')}
          value={describeContents(backup, t)}
          onPress={onRestore}
        />
        <ListRow icon="delete" label={t('common.delete')} isDestructive onPress={deleting.run} />
      </RowGroup>
    </>
  );
}

export function NoKeptBackup(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Banner kind="info" message={t('backup.onlyHere')} />
      <RowGroup>
        <ListRow icon="archive" label={t('backup.latest')} detail={t('backup.noneKept')} />
      </RowGroup>
    </>
  );
}
