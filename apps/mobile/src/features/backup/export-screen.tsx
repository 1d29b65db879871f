import { useCallback, useState, type ReactNode } from 'react';
import { useApp } from '@/application/app-context';
import { findKeptBackup } from '@/application/kept-backup';
import { useAction } from '@/application/use-action';
import { useQuery } from '@/application/use-query';
import { Banner } from '@/shared/components/banner';
import { Button } from '@/shared/components/button';
import { Loaded } from '@/shared/components/loaded';
import { Column, Screen } from '@/shared/components/screen';
import { useToast } from '@/shared/components/toast';
import { TopBar } from '@/shared/components/top-bar';
import { useTranslation } from '@/shared/i18n/use-translation';
import { ArchiveCard } from './archive-card';
import { exportBackup } from './export-backup';
import { JobDialog, useJobRunner } from './job-dialog';
import { KeptBackupRows, NoKeptBackup } from './kept-backup-rows';

export function ExportScreen(): ReactNode {
  const app = useApp();
  const { t } = useTranslation();
  const showToast = useToast();
  const runner = useJobRunner();
  const kept = useQuery(useCallback(() => findKeptBackup(app), [app]));
  const [missingCount, setMissingCount] = useState(0);

  const share = useAction(
    (path: string) =>
      app.sharing.share({ uri: app.files.uriOf(path), mimeType: 'application/zip' }),
    'failure.notShared',
  );

  const exporting = useAction(async () => {
    const outcome = await runner.run('backup.exporting', (job) => exportBackup(app, job));
    if (outcome === 'cancelled') {
      showToast(t('backup.exportCancelled'));
      return;
    }
    setMissingCount(outcome.missingCount);
    kept.reload();
    share.run(outcome.path);
  }, 'backup.notExported');

  function forgetBackup(): void {
    setMissingCount(0);
    kept.reload();
  }

  return (
    <Screen
      topBar={<TopBar title={t('backup.export')} />}
      actions={<Button icon="upload" label={t('backup.export')} onPress={exporting.run} />}
    >
      <Column>
        <Banner message={exporting.failure ?? share.failure} />
        {missingCount > 0 && (
          <Banner kind="notice" message={t('backup.missingOnPhone', { count: missingCount })} />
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
      <JobDialog runner={runner} />
    </Screen>
  );
}
