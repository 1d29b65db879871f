import { useState, type ReactNode } from 'react';
import { useImport } from '@/application/backup/dialogs/use-import';
import type { Backup } from '@/application/backup/format/read-backup';
import type { KeptBackup } from '@/application/backup/kept-backup';
import { RestoreRow } from '@/application/backup/restore-row';
import { useKeptBackup } from '@/application/backup/use-kept-backup';
import { Button } from '@/shared/components/controls/button';
import { RowGroup } from '@/shared/components/controls/list-row';
import { Text } from '@/shared/components/display/text';
import { Column, Screen } from '@/shared/components/layout/screen';
import { Section } from '@/shared/components/layout/section';
import { TopBar } from '@/shared/components/navigation/top-bar';
import { useLeave } from '@/shared/components/navigation/use-leave';
import { Banner } from '@/shared/components/status/banner';
import { EmptyMessage } from '@/shared/components/status/empty-message';
import { useTranslation } from '@/shared/i18n/use-translation';
import { ArchiveCard } from './archive-card';
import { StrayRows } from './stray-rows';

export function ImportScreen(): ReactNode {
  const { t } = useTranslation();
  const leave = useLeave();
  const [imported, setImported] = useState<Backup | null>(null);
  const importing = useImport(setImported);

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
            isBusy={importing.isBusy}
            onPress={importing.chooseFile}
          />
        )
      }
    >
      <Column>
        <Banner message={importing.message} />
        {imported ? (
          <ImportResult backup={imported} />
        ) : (
          <ImportGuide onRestore={importing.restore} />
        )}
      </Column>
    </Screen>
  );
}

function ImportGuide({ onRestore }: { onRestore: (kept: KeptBackup) => void }): ReactNode {
  const { t } = useTranslation();
  const { data: kept } = useKeptBackup();
  return (
    <>
      <ArchiveCard note={t('backup.importNote')} />
      {kept && (
        <RowGroup>
          <RestoreRow kept={kept} onRestore={onRestore} />
        </RowGroup>
      )}
      <Section title={t('backup.findTitle')}>
        <Text color="textMuted">{t('backup.findDetail')}</Text>
      </Section>
      <StrayRows />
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
