import type { Instant } from './days';
import { sumOf } from './lists';
import type { Language } from './profile';

export interface Subject {
  id: number;
  name: string;
  createdAt: Instant;
}

export interface ErrorReason {
  id: number;
  labelTr: string;
  labelEn: string;
  isBuiltIn: boolean;
}

/** A subject or an error reason with its display name. */
export interface Label {
  id: number;
  name: string;
}

/** How many questions carry each label. The key `null` counts those without one. */
export type LabelCounts = Map<number | null, number>;

export function sortedByName<Item extends Label>(items: Item[], language: Language): Item[] {
  const collator = new Intl.Collator(language);
  return [...items].sort((one, other) => collator.compare(one.name, other.name));
}

export interface ReasonLabel extends Label {
  isBuiltIn: boolean;
}

/** The built-in reasons in their fixed order, then the student's own by name. */
export function reasonLabels(reasons: ErrorReason[], language: Language): ReasonLabel[] {
  const labels = reasons.map(({ id, labelTr, labelEn, isBuiltIn }) => ({
    id,
    name: language === 'tr' ? labelTr : labelEn,
    isBuiltIn,
  }));
  const builtIn = labels.filter((label) => label.isBuiltIn);
  const custom = labels.filter((label) => !label.isBuiltIn);
  return [...builtIn, ...sortedByName(custom, language)];
}

export function nameOf(labels: Label[], id: number | null): string | null {
  return labels.find((label) => label.id === id)?.name ?? null;
}

/** How many questions share a subject and a reason. */
export interface LabelGroup {
  subjectId: number;
  reasonId: number | null;
  count: number;
}

export interface LabelFilter {
  /** `null` matches every subject. */
  subjectId: number | null;
  /** An empty list matches every reason, and `null` in it stands for "no reason". */
  reasonIds: (number | null)[];
}

export function countIn(groups: LabelGroup[], { subjectId, reasonIds }: LabelFilter): number {
  const matching = groups
    .filter((group) => subjectId === null || group.subjectId === subjectId)
    .filter((group) => reasonIds.length === 0 || reasonIds.includes(group.reasonId));
  return sumOf(matching.map(({ count }) => count));
}
