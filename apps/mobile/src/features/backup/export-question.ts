import type { Backup } from '@/application/backup/format/read-backup';
import type { ConfirmOptions } from '@/shared/components/dialogs/confirm-dialog';
import type { Question } from '@/shared/core/question';
import type { Translate } from '@/shared/i18n/translate';

/** What to ask before a new backup takes the kept one's place, or `null` if all is well. */
export function exportQuestion(
  backup: Backup,
  kept: Backup | null,
  t: Translate,
): ConfirmOptions | null {
  const lostCount = kept ? countLostQuestions(kept.archive.questions, backup.archive.questions) : 0;
  const losesFiles = kept !== null && backup.missingCount > kept.missingCount;

  const sentences: string[] = [];
  if (backup.missingCount > 0)
    sentences.push(t('backup.missingOnPhone', { count: backup.missingCount }));
  if (lostCount > 0) sentences.push(t('backup.keptHasMore', { count: lostCount }));
  if (sentences.length === 0) return null;

  const isHarmless = lostCount === 0 && !losesFiles;
  const kind = isHarmless ? 'exportRest' : 'replaceKept';
  return {
    title: t(`backup.${kind}Title`),
    message: [...sentences, t(`backup.${kind}Message`)].join(' '),
    confirmLabel: t(`backup.${kind}`),
    isHarmless,
  };
}

/** The kept questions that are gone. A few deleted from an archive that has not shrunk do not count. */
function countLostQuestions(kept: Question[], current: Question[]): number {
  const currentKeys = new Set(current.map(keyOf));
  const goneCount = kept.filter((question) => !currentKeys.has(keyOf(question))).length;
  return current.length < kept.length || goneCount > kept.length / 2 ? goneCount : 0;
}

/** A database that has replaced a lost one gives out the same ids again. */
function keyOf({ id, createdAt }: Question): string {
  return `${id} ${createdAt}`;
}
