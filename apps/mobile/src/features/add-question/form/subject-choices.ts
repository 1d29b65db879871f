import type { Language } from '@/shared/core/profile';
import { nameKey } from '@/shared/core/text';

const COMMON_SUBJECTS = [
  { tr: 'Matematik', en: 'Math' },
  { tr: 'Geometri', en: 'Geometry' },
  { tr: 'Türkçe', en: 'Turkish' },
  { tr: 'Fizik', en: 'Physics' },
  { tr: 'Kimya', en: 'Chemistry' },
  { tr: 'Biyoloji', en: 'Biology' },
  { tr: 'Tarih', en: 'History' },
  { tr: 'Coğrafya', en: 'Geography' },
];

/** The student's subjects, then the common ones that they have in neither language. */
export function subjectChoices(ownNames: string[], language: Language): string[] {
  const ownKeys = ownNames.map(nameKey);
  const unused = COMMON_SUBJECTS.filter(
    (names) => !Object.values(names).some((name) => ownKeys.includes(nameKey(name))),
  );
  return [...ownNames, ...unused.map((names) => names[language])];
}
