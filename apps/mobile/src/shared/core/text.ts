/** The longest text of each kind, in code points. The database holds the same limits. */
export const TEXT_LIMITS = {
  subject: 40,
  reason: 40,
  topic: 60,
  answer: 200,
  source: 60,
  note: 500,
  worksheetTitle: 80,
  displayName: 80,
};

export function lengthOf(text: string): number {
  return Array.from(text).length;
}

/** Text as it is stored: composed, on one line, without stray spaces or control characters. */
export function normalizeText(typed: string): string {
  return typed
    .normalize('NFC')
    .replace(/[\u00AD\u200B\u200E\u200F]/g, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

export function normalizeOrNull(typed: string): string | null {
  const text = normalizeText(typed);
  return text === '' ? null : text;
}

/** A note as it is stored. It keeps its lines, with at most one empty line between them. */
export function normalizeLines(typed: string): string {
  const lines = typed.split(/\r\n?|\n/).map(normalizeText);
  return lines
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}

export function isTooLong(typed: string, limit: number): boolean {
  return lengthOf(normalizeText(typed)) > limit;
}

export function isNoteTooLong(typed: string): boolean {
  return lengthOf(normalizeLines(typed)) > TEXT_LIMITS.note;
}

/** Two names are the same when their keys are. I, ı, İ and i count as one letter. */
export function nameKey(name: string): string {
  return normalizeText(name).replace(/[Iİı]/g, 'i').toLowerCase();
}

/** Each name once, as it is first spelled. */
export function distinctNames(names: string[]): string[] {
  const byKey = new Map<string, string>();
  for (const name of names) if (!byKey.has(nameKey(name))) byKey.set(nameKey(name), name);
  return [...byKey.values()];
}

/**
 * What search compares: each word and symbol with a space before it, without case or accents. So the
 * key of "ucgen" is found in that of "Dik üçgenler", and only ever at the start of a word.
 */
export function searchKey(text: string): string {
  const plain = nameKey(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036F]/g, '')
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"');
  const words = plain.match(/\p{L}+|\p{N}+|\S/gu) ?? [];
  return words.map((word) => ` ${word}`).join('');
}

export type NameProblem = 'blank' | 'tooLong' | 'taken';

export function findNameProblem(
  typed: string,
  limit: number,
  taken: string[] = [],
): NameProblem | null {
  if (normalizeText(typed) === '') return 'blank';
  if (isTooLong(typed, limit)) return 'tooLong';
  if (taken.some((name) => nameKey(name) === nameKey(typed))) return 'taken';
  return null;
}
