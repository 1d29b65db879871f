import { useApp } from '@/application/app';
import { useAction } from '@/application/hooks/use-action';
import { askPermissionFor } from '@/application/reminders/reminders';
import { countWholeArchive, isArchiveBlank } from '@/infrastructure/database/archive/whole-archive';
import { logAs } from '@/infrastructure/ports/error-log';
import { useConfirm } from '@/shared/components/dialogs/use-confirm';
import { useProgress } from '@/shared/components/dialogs/use-progress';
import { useToast } from '@/shared/components/overlays/toast';
import { useTranslation } from '@/shared/i18n/use-translation';
import { withoutEntries, type Backup } from '../format/read-backup';
import { checkBackup, importBackup, receiveBackup, releaseBackup } from '../import-backup';
import type { KeptBackup } from '../kept-backup';
import { importQuestion } from './import-question';
import { backupProgress } from './wording';

export interface Import {
  chooseFile: () => void;
  restore: (kept: KeptBackup) => void;
  isBusy: boolean;
  /** For a `Banner`: why the last import failed. */
  message: string | null;
}

type Outcome = Backup | 'cancelled' | 'nothingChosen';

/** Takes the student through an import, from its first dialog to its last. */
export function useImport(onImported: (backup: Backup) => void): Import {
  const app = useApp();
  const { t, language } = useTranslation();
  const showToast = useToast();
  const progress = useProgress();
  const confirm = useConfirm();
  const checking = backupProgress('backup.checking', t);

  async function importChosenFile(): Promise<Outcome> {
    const picked = await app.documentPicker.pickZip();
    if (!picked) return 'nothingChosen';
    const backup = await progress.runCancellable(checking, (job) =>
      receiveBackup(app, picked, job),
    );
    if (backup === 'cancelled') return 'cancelled';
    return askAndImport(backup).finally(() => releaseBackup(app, backup));
  }

  async function importKept({ path }: KeptBackup): Promise<Outcome> {
    const backup = await progress.runCancellable(checking, (job) => checkBackup(app, path, job));
    return backup === 'cancelled' ? 'cancelled' : askAndImport(backup);
  }

  async function askAndImport(backup: Backup): Promise<Outcome> {
    const current = await countWholeArchive(app.database);
    const isBlank = await isArchiveBlank(app.database);
    if (!(await confirm(importQuestion({ backup, current, isBlank }, language))))
      return 'cancelled';
    // Asked beforehand, because reminders that arrive without permission are turned off at once.
    await askPermissionFor(app, backup.archive.profile).catch(
      logAs(app.errorLog, 'ask for reminders'),
    );
    return importAskingOnDamage(backup, isBlank);
  }

  async function importAskingOnDamage(backup: Backup, isBlank: boolean): Promise<Outcome> {
    const outcome = await progress.runCancellable(backupProgress('backup.importing', t), (job) =>
      importBackup(app, backup, job),
    );
    if (outcome === 'imported') return backup;
    if (outcome === 'cancelled') return 'cancelled';

    const goesOn = await confirm({
      title: t('backup.damagedTitle', { count: outcome.damaged.length }),
      message: t('backup.damagedMessage'),
      confirmLabel: t('backup.importRest'),
      isHarmless: isBlank,
    });
    if (!goesOn) return 'cancelled';
    return importAskingOnDamage(withoutEntries(backup, outcome.damaged), isBlank);
  }

  const action = useAction(
    'import backup',
    async (start: () => Promise<Outcome>) => {
      const outcome = await start();
      if (outcome === 'nothingChosen') return;
      if (outcome === 'cancelled') {
        showToast(t('backup.importCancelled'));
        return;
      }
      onImported(outcome);
    },
    'backup.notImported',
  );

  return {
    chooseFile: () => action.run(importChosenFile),
    restore: (kept) => action.run(() => importKept(kept)),
    isBusy: action.isBusy,
    message: action.message && t('backup.refused', { reason: action.message }),
  };
}
