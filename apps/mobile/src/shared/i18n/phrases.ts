type Phrase = string | { one: string; other: string };

export interface Phrases<Key extends string> {
  en: Record<Key, Phrase>;
  tr: Record<Key, Phrase>;
}

/** One area's strings in both languages. A key that only one of them has is a type error. */
export function phrases<Key extends string>(
  en: Record<Key, Phrase>,
  tr: Record<NoInfer<Key>, Phrase>,
): Phrases<Key> {
  return { en, tr };
}
