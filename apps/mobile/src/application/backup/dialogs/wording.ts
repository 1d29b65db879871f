import type { ArchiveCounts } from '@/infrastructure/database/archive/whole-archive';
import type { ProgressOptions } from '@/shared/components/dialogs/progress-dialog';
import { clockTimeOf } from '@/shared/core/clock-time';
import { dayOf, type Instant } from '@/shared/core/days';
import type { Language } from '@/shared/core/profile';
import { formatDay } from '@/shared/i18n/dates';
import type { StringKey, Translate } from '@/shared/i18n/translate';
import { MEGABYTE } from '../format/limits';
import type { KeptBackup } from '../kept-backup';

/** What the screens count, in the order that they show it. Each has a string of its name. */
export const COUNTED: (keyof ArchiveCounts)[] = ['questions', 'attempts', 'worksheets'];

const MIN_SHOWN_MEGABYTES = 0.1;

export function formatMoment(moment: Instant, language: Language): string {
  return `${formatDay(dayOf(moment), 'withYear', language)}, ${clockTimeOf(new Date(moment))}`;
}

export function formatSize(bytes: number, language: Language): string {
  const megabytes = Math.max(bytes / MEGABYTE, MIN_SHOWN_MEGABYTES);
  return `${new Intl.NumberFormat(language, { maximumFractionDigits: 1 }).format(megabytes)} MB`;
}

export function backupProgress(title: StringKey, t: Translate): ProgressOptions {
  return { icon: 'archive', title: t(title), message: t('backup.keepOpen') };
}

export function describeContents({ contents }: KeptBackup, t: Translate): string {
  if (!contents) return t('backup.cannotOpen');
  return t('common.questions', { count: contents.archive.questions.length });
}
