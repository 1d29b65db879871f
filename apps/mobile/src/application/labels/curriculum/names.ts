import type { Language } from '@/shared/core/profile';
import { nameKey } from '@/shared/core/text';

export type Names = [turkish: string, english: string];

/** A subject of the TYT, AYT or LGS, with its main topics in the order in which they are taught. */
export interface CurriculumSubject {
  names: Names;
  topics: Names[];
}

export function nameIn([turkish, english]: Names, language: Language): string {
  return language === 'tr' ? turkish : english;
}

/** Whether `name` is either of these, as the archive compares names. */
export function isNamed(names: Names, name: string): boolean {
  const key = nameKey(name);
  return names.some((other) => nameKey(other) === key);
}
