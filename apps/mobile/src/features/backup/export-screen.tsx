import type { ReactNode } from 'react';
import { useApp } from '@/application/app';
import { useImportToHome } from '@/application/backup/dialogs/use-import-to-home';
import { backupProgress } from '@/application/backup/dialogs/wording';
import { packBackup } from '@/application/backup/export-backup';
import { releaseBackup } from '@/application/backup/import-backup';
import { findKeptBackup, keepBackup } from '@/application/backup/kept-backup';
import { useKeptBackup } from '@/application/backup/use-kept-backup';
import { useAction } from '@/application/hooks/use-action';
import { Button } from '@/shared/components/controls/button';
import { useConfirm } from '@/shared/components/dialogs/use-confirm';
import { useProgress } from '@/shared/components/dialogs/use-progress';
import { Column, Screen } from '@/shared/components/layout/screen';
import { TopBar } from '@/shared/components/navigation/top-bar';
import { useToast } from '@/shared/components/overlays/toast';
import { Banner } from '@/shared/components/status/banner';
import { Loaded } from '@/shared/components/status/loaded';
import { useTranslation } from '@/shared/i18n/use-translation';
import { ArchiveCard } from './archive-card';
import { exportQuestion } from './export-question';
import { KeptBackupRows, NoKeptBackup } from './kept-backup-rows';
import { StrayRows } from './stray-rows';

export function ExportScreen(): ReactNode {
  const app = useApp();
  const { t } = useTranslation();
  const showToast = useToast();
  const progress = useProgress();
  const confirm = useConfirm();
  const kept = useKeptBackup();
  const importing = useImportToHome();

  const share = useAction(
    'share backup',
    (path: string) =>
      app.sharing.share({ uri: app.files.uriOf(path), mimeType: 'application/zip' }),
    'failure.notShared',
  );

  /** Resolves with the path of the new backup, or with `null` after a cancel. */
  async function packAndKeep(): Promise<string | null> {
    const packed = await progress.runCancellable(
      backupProgress('backup.exporting', t),
      async (job) => ({
        previous: await findKeptBackup(app),
        backup: await packBackup(app, job),
      }),
    );
    if (packed === 'cancelled') return null;

    const { backup, previous } = packed;
    try {
      const question = exportQuestion(backup, previous?.contents ?? null, t);
      if (question && !(await confirm(question))) return null;
      return await keepBackup(app, backup.path, new Date(backup.exportedAt));
    } finally {
      await releaseBackup(app, backup);
    }
  }

  const exporting = useAction(
    'export backup',
    async () => {
      const path = await packAndKeep();
      if (path === null) {
        showToast(t('backup.exportCancelled'));
        return;
      }
      void kept.refetch();
      share.run(path);
    },
    'backup.notExported',
  );

  return (
    <Screen
      topBar={<TopBar title={t('backup.export')} />}
      actions={<Button icon="upload" label={t('backup.export')} onPress={exporting.run} />}
    >
      <Column>
        <Banner message={exporting.message ?? share.message ?? importing.message} />
        <ArchiveCard note={t('backup.exportNote')} />
        <Loaded query={kept} skeleton={[64, 72]}>
          {(backup) =>
            backup ? (
              <KeptBackupRows
                backup={backup}
                onShare={() => share.run(backup.path)}
                onRestore={() => importing.restore(backup)}
                onDeleted={() => void kept.refetch()}
              />
            ) : (
              <NoKeptBackup />
            )
          }
        </Loaded>
        <StrayRows />
      </Column>
    </Screen>
  );
}
