import { listReasons } from '@/infrastructure/database/tables/error-reasons';
import { countBySubject, listSubjects } from '@/infrastructure/database/tables/subjects';
import type { SqlReader } from '@/infrastructure/ports/connection';
import { reasonLabels, sortedByName, type Label, type ReasonLabel } from '@/shared/core/labels';
import type { Language } from '@/shared/core/profile';
import type { Translate } from '@/shared/i18n/translate';

export interface Labels {
  subjects: Label[];
  reasons: ReasonLabel[];
}

/** Every subject and error reason, named and ordered for a language. */
export async function readLabels(sql: SqlReader, language: Language): Promise<Labels> {
  return {
    subjects: sortedByName(await listSubjects(sql), language),
    reasons: reasonLabels(await listReasons(sql), language),
  };
}

export interface CountedLabel extends Label {
  count: number;
}

export async function readCountedSubjects(
  sql: SqlReader,
  language: Language,
): Promise<CountedLabel[]> {
  const counts = await countBySubject(sql);
  const subjects = sortedByName(await listSubjects(sql), language);
  return subjects.map(({ id, name }) => ({ id, name, count: counts.get(id) ?? 0 }));
}

/** The reasons, followed by a "no reason" choice. */
export function withNoReason(
  reasons: Label[],
  t: Translate,
): { id: number | null; name: string }[] {
  return [...reasons, { id: null, name: t('common.noReason') }];
}
