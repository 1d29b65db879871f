import type { SubjectTopic } from '@/infrastructure/database/queries/question-search';
import type { ToggleOption } from '@/shared/components/controls/toggle-chips';
import type { Language } from '@/shared/core/profile';
import { distinctNames, nameKey } from '@/shared/core/text';
import { translators } from '@/shared/i18n/translate';

const MAX_UNFOLDED = 6;

/** The topics of one subject, or of all if `subjectId` is `null`. */
export function topicNamesIn(topics: SubjectTopic[], subjectId: number | null): (string | null)[] {
  return topics
    .filter((topic) => subjectId === null || topic.subjectId === subjectId)
    .map(({ name }) => name);
}

/** "No topic" comes last, where it tells questions apart. */
export function topicOptions(
  topics: SubjectTopic[],
  subjectId: number | null,
  language: Language,
): ToggleOption<string | null>[] {
  const names = topicNamesIn(topics, subjectId);
  const options = nameOptions(
    names.filter((name) => name !== null),
    language,
  );
  if (options.length === 0 || !names.includes(null)) return options;

  const label = translators[language]('common.noTopic');
  return [...options, { value: null, label, isFolded: options.length > MAX_UNFOLDED }];
}

/** Each name once, in alphabetical order, with its key as its value. All but the latest are folded. */
export function nameOptions(latestFirst: string[], language: Language): ToggleOption<string>[] {
  const collator = new Intl.Collator(language, { numeric: true });
  return distinctNames(latestFirst)
    .map((name, index) => ({ value: nameKey(name), label: name, isFolded: index >= MAX_UNFOLDED }))
    .sort((one, other) => collator.compare(one.label, other.label));
}
