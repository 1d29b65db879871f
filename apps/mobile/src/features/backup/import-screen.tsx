import { useState, type ReactNode } from 'react';
import { useApp } from '@/application/app';
import type { Backup } from '@/application/backup/format/read-backup';
import { importBackup, receiveBackup, releaseBackup } from '@/application/backup/import-backup';
import { useAction } from '@/application/hooks/use-action';
import { useSelection } from '@/application/questions/selection';
import { countWholeArchive } from '@/infrastructure/database/whole-archive';
import type { PickedFile } from '@/infrastructure/ports/sharing';
import { Button } from '@/shared/components/controls/button';
import { useConfirm } from '@/shared/components/dialogs/use-confirm';
import { useProgress } from '@/shared/components/dialogs/use-progress';
import { Text } from '@/shared/components/display/text';
import { Column, Screen } from '@/shared/components/layout/screen';
import { Section } from '@/shared/components/layout/section';
import { TopBar } from '@/shared/components/navigation/top-bar';
import { useLeave } from '@/shared/components/navigation/use-leave';
import { useToast } from '@/shared/components/overlays/toast';
import { Banner } from '@/shared/components/status/banner';
import { EmptyMessage } from '@/shared/components/status/empty-message';
import { useTranslation } from '@/shared/i18n/use-translation';
import { ArchiveCard } from './archive-card';
import { replaceWarning } from './replace-warning';
import { backupProgress } from './wording';

export function ImportScreen(): ReactNode {
  const app = useApp();
  const { t, language } = useTranslation();
  const showToast = useToast();
  const leave = useLeave();
  const stopSelecting = useSelection((selection) => selection.stop);
  const progress = useProgress();
  const confirm = useConfirm();
  const [imported, setImported] = useState<Backup | null>(null);

  async function importFile(picked: PickedFile): Promise<Backup | 'cancelled'> {
    const backup = await progress.runCancellable(backupProgress('backup.checking', t), (job) =>
      receiveBackup(app, picked, job),
    );
    if (backup === 'cancelled') return 'cancelled';
    try {
      const current = await countWholeArchive(app.database);
      const isConfirmed = await confirm(replaceWarning({ backup, current }, language));
      if (!isConfirmed) return 'cancelled';
      const outcome = await progress.runCancellable(backupProgress('backup.importing', t), (job) =>
        importBackup(app, backup, job),
      );
      return outcome === 'cancelled' ? 'cancelled' : backup;
    } finally {
      await releaseBackup(app, backup);
    }
  }

  const choose = useAction(
    'import backup',
    async () => {
      const picked = await app.documentPicker.pickZip();
      if (!picked) return;
      const outcome = await importFile(picked);
      if (outcome === 'cancelled') {
        showToast(t('backup.importCancelled'));
        return;
      }
      // The ids picked in the old archive would now mean other questions.
      stopSelecting();
      setImported(outcome);
    },
    'backup.notImported',
  );

  return (
    <Screen
      topBar={<TopBar title={t('backup.import')} />}
      actions={
        imported ? (
          <Button label={t('common.done')} onPress={leave} />
        ) : (
          <Button
            icon="folder"
            label={t('backup.choose')}
            isBusy={choose.isBusy}
            onPress={choose.run}
          />
        )
      }
    >
      <Column>
        <Banner message={choose.message && t('backup.refused', { reason: choose.message })} />
        {imported ? <ImportResult backup={imported} /> : <ImportGuide />}
      </Column>
    </Screen>
  );
}

function ImportGuide(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <ArchiveCard note={t('backup.importNote')} />
      <Section title={t('backup.findTitle')}>
        <Text color="textMuted">{t('backup.findDetail')}</Text>
      </Section>
    </>
  );
}

function ImportResult({ backup }: { backup: Backup }): ReactNode {
  const { t } = useTranslation();
  const { archive, missingCount } = backup;
  return (
    <>
      {missingCount > 0 && (
        <Banner kind="info" message={t('backup.missingInBackup', { count: missingCount })} />
      )}
      <EmptyMessage
        icon="tick"
        title={t('backup.imported')}
        message={t('backup.importedCount', { count: archive.questions.length })}
      />
    </>
  );
}
