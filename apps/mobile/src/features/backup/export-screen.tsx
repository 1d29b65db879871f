import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useApp } from '@/application/app';
import { exportBackup } from '@/application/backup/export-backup';
import { findKeptBackup } from '@/application/backup/kept-backup';
import { useAction } from '@/application/hooks/use-action';
import { Button } from '@/shared/components/controls/button';
import { useProgress } from '@/shared/components/dialogs/use-progress';
import { Column, Screen } from '@/shared/components/layout/screen';
import { TopBar } from '@/shared/components/navigation/top-bar';
import { useToast } from '@/shared/components/overlays/toast';
import { Banner } from '@/shared/components/status/banner';
import { Loaded } from '@/shared/components/status/loaded';
import { useTranslation } from '@/shared/i18n/use-translation';
import { ArchiveCard } from './archive-card';
import { KeptBackupRows, NoKeptBackup } from './kept-backup-rows';
import { backupProgress } from './wording';

export function ExportScreen(): ReactNode {
  const app = useApp();
  const { t } = useTranslation();
  const showToast = useToast();
  const progress = useProgress();
  const kept = useQuery({ queryKey: ['kept backup'], queryFn: () => findKeptBackup(app) });
  const [missingCount, setMissingCount] = useState(0);

  const share = useAction(
    'share backup',
    (path: string) =>
      app.sharing.share({ uri: app.files.uriOf(path), mimeType: 'application/zip' }),
    'failure.notShared',
  );

  const exporting = useAction(
    'export backup',
    async () => {
      const outcome = await progress.runCancellable(backupProgress('backup.exporting', t), (job) =>
        exportBackup(app, job),
      );
      if (outcome === 'cancelled') {
        showToast(t('backup.exportCancelled'));
        return;
      }
      setMissingCount(outcome.missingCount);
      void kept.refetch();
      share.run(outcome.path);
    },
    'backup.notExported',
  );

  function forgetBackup(): void {
    setMissingCount(0);
    void kept.refetch();
  }

  return (
    <Screen
      topBar={<TopBar title={t('backup.export')} />}
      actions={<Button icon="upload" label={t('backup.export')} onPress={exporting.run} />}
    >
      <Column>
        <Banner message={exporting.message ?? share.message} />
        {missingCount > 0 && (
          <Banner kind="info" message={t('backup.missingOnPhone', { count: missingCount })} />
        )}
        <ArchiveCard note={t('backup.exportNote')} />
        <Loaded query={kept} skeleton={[64, 72]}>
          {(backup) =>
            backup ? (
              <KeptBackupRows
                backup={backup}
                onShare={() => share.run(backup.path)}
                onDeleted={forgetBackup}
              />
            ) : (
              <NoKeptBackup />
            )
          }
        </Loaded>
      </Column>
    </Screen>
  );
}
