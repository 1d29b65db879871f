import type { Label } from '@/shared/core/labels';
import type { Language } from '@/shared/core/profile';
import { distinctNames, nameKey, searchKey } from '@/shared/core/text';
import { GEOGRAPHY, HISTORY, PHILOSOPHY, RELIGION } from './curriculum/humanities';
import { ENGLISH, LITERATURE, TURKISH } from './curriculum/languages';
import { GEOMETRY, MATH } from './curriculum/mathematics';
import { isNamed, nameIn, type CurriculumSubject } from './curriculum/names';
import { BIOLOGY, CHEMISTRY, PHYSICS, SCIENCE } from './curriculum/sciences';

const MAIN_SUBJECTS = [MATH, GEOMETRY, TURKISH, PHYSICS, CHEMISTRY, BIOLOGY, HISTORY, GEOGRAPHY];
const MORE_SUBJECTS = [LITERATURE, PHILOSOPHY, RELIGION, SCIENCE, ENGLISH];

/** A subject, topic or source that is offered. */
export interface Choice {
  name: string;
  /** Set for a subject that the archive has. */
  id?: number;
}

export interface SubjectChoices {
  /** The main subjects in a fixed order, then the student's others in the order of their first use. */
  shown: Choice[];
  more: Choice[];
}

/** A subject that the student has, in either language, takes the place of the offered one. */
export function subjectChoices(own: Label[], language: Language): SubjectChoices {
  const choiceFor = ({ names }: CurriculumSubject): Choice =>
    own.find(({ name }) => isNamed(names, name)) ?? { name: nameIn(names, language) };

  const main = MAIN_SUBJECTS.map(choiceFor);
  const others = own
    .filter((subject) => !main.includes(subject))
    .sort((one, other) => one.id - other.id);
  return {
    shown: [...main, ...others],
    more: MORE_SUBJECTS.map(choiceFor).filter(({ id }) => id === undefined),
  };
}

/** The student's own topics by name, then the curriculum's. Using one of those does not move it. */
export function topicChoices(subject: string, used: string[], language: Language): string[] {
  const { topics = [] } =
    [...MAIN_SUBJECTS, ...MORE_SUBJECTS].find(({ names }) => isNamed(names, subject)) ?? {};
  const usedByKey = new Map(used.map((name) => [nameKey(name), name]));
  const offered = topics.map(
    (names) =>
      names.map((name) => usedByKey.get(nameKey(name))).find(Boolean) ?? nameIn(names, language),
  );
  const own = used.filter((name) => !offered.includes(name));
  return [...own.sort(new Intl.Collator(language).compare), ...offered];
}

export function asChoices(names: string[]): Choice[] {
  return distinctNames(names).map((name) => ({ name }));
}

export function findChoice(choices: Choice[], name: string): Choice | undefined {
  const key = nameKey(name);
  return choices.find((choice) => nameKey(choice.name) === key);
}

/** The choices in which every typed word begins a word. */
export function narrowed(choices: Choice[], typed: string): Choice[] {
  const words = searchKey(typed).split(' ').filter(Boolean);
  return choices.filter(({ name }) => words.every((word) => searchKey(name).includes(` ${word}`)));
}
