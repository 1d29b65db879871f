import { readLabels } from '@/application/labels/read-labels';
import type { ProgressRow } from '@/application/progress/row-quiz';
import { standingOf } from '@/application/progress/standing';
import {
  countAddedAndClosed,
  findFirstQuestionTime,
  listTopicGroups,
  type AddedAndClosed,
} from '@/infrastructure/database/queries/progress';
import type { SqlReader } from '@/infrastructure/ports/connection';
import {
  dayOf,
  DAYS_IN_WEEK,
  daysAfter,
  daysBetween,
  daysFrom,
  mondayOf,
  weekFrom,
  type Day,
  type Period,
} from '@/shared/core/days';
import type { Label } from '@/shared/core/labels';
import type { Language } from '@/shared/core/profile';

export const RANGES = ['recent', 'allTime'] as const;
export type Range = (typeof RANGES)[number];

const RECENT_WEEKS = 4;
/** The chart has no room for more. */
const MAX_WEEKS = 104;

export interface TopicProgress extends ProgressRow {
  /** `null` for the questions without a topic. */
  topic: string | null;
}

export interface SubjectProgress extends Label, ProgressRow {
  topics: TopicProgress[];
}

export interface ProgressOverview {
  /** Oldest first, up to this week. */
  weeks: (Period & AddedAndClosed)[];
  /** Most open questions first, then most questions, as are their topics. */
  subjects: SubjectProgress[];
  isArchiveEmpty: boolean;
}

export async function readProgressOverview(
  sql: SqlReader,
  range: Range,
  today: Day,
  language: Language,
): Promise<ProgressOverview> {
  const { subjects, reasons } = await readLabels(sql, language);
  const firstAdded = await findFirstQuestionTime(sql);
  const weekCount =
    range === 'allTime' && firstAdded ? weeksToShow(dayOf(firstAdded), today) : RECENT_WEEKS;
  const firstMonday = daysAfter(mondayOf(today), (1 - weekCount) * DAYS_IN_WEEK);
  const period = range === 'recent' ? { first: firstMonday, last: today } : null;
  const groups = await listTopicGroups(sql, period);

  function progressOfSubject({ id, name }: Label): SubjectProgress {
    const own = groups.filter((group) => group.subjectId === id);
    const filter = { subjectId: id, period };
    const topics = own.map((group) => ({
      topic: group.topic,
      standing: standingOf([group], reasons),
      filter: { ...filter, topics: [group.topic] },
    }));
    return { id, name, standing: standingOf(own, reasons), filter, topics: inOrder(topics) };
  }

  return {
    weeks: await countAddedAndClosed(
      sql,
      daysFrom(firstMonday, weekCount, DAYS_IN_WEEK).map(weekFrom),
    ),
    subjects: subjects
      .map(progressOfSubject)
      .filter(({ standing }) => standing.total > 0)
      .sort(byMostOpen),
    isArchiveEmpty: firstAdded === null,
  };
}

function weeksToShow(first: Day, today: Day): number {
  const weeks = daysBetween(mondayOf(first), mondayOf(today)) / DAYS_IN_WEEK + 1;
  return Math.min(Math.max(weeks, RECENT_WEEKS), MAX_WEEKS);
}

/** The questions without a topic come last. Alone, they would only repeat their subject's row. */
function inOrder(topics: TopicProgress[]): TopicProgress[] {
  const named = topics.filter(({ topic }) => topic !== null).sort(byMostOpen);
  return named.length === 0 ? [] : [...named, ...topics.filter(({ topic }) => topic === null)];
}

function byMostOpen(one: ProgressRow, other: ProgressRow): number {
  return other.standing.open - one.standing.open || other.standing.total - one.standing.total;
}
