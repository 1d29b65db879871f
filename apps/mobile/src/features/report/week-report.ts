import { readLabels, withNoReason } from '@/application/labels/read-labels';
import type { DayCount } from '@/infrastructure/database/queries/due-questions';
import {
  countWeekByDay,
  countWeekByGroup,
  findLastWorkBefore,
  listMostMissedTopics,
  readWeekFigures,
  type ReportScope,
  type WeekFigures,
} from '@/infrastructure/database/queries/weekly-report';
import type { SqlReader } from '@/infrastructure/ports/connection';
import {
  dayOf,
  DAYS_IN_WEEK,
  daysAfter,
  mondayOf,
  weekFrom,
  type Day,
  type Period,
} from '@/shared/core/days';
import { countIn, nameOf, type Label } from '@/shared/core/labels';
import type { Language } from '@/shared/core/profile';
import type { QuestionFilter } from '@/shared/core/question-filter';
import { formatDay } from '@/shared/i18n/dates';
import { translators, type StringKey } from '@/shared/i18n/translate';
import { describeChange } from './week-change';

export interface Tally {
  name: string;
  count: number;
  /** For a name that begins with a subject's. */
  subjectId?: number;
}

/** A topic with its misses as the count. */
export interface TopicTally extends Tally {
  questionCount: number;
  /** Finds those questions. */
  filter: Partial<QuestionFilter>;
}

export interface WeekReport {
  dates: string;
  /** `null` when the report covers every subject. */
  subject: Label | null;
  figures: WeekFigures;
  /** What changed since the week before, in a sentence. `null` for a week without work. */
  change: string | null;
  /** The questions that were added or attempted on each day. */
  days: DayCount[];
  /** For a week without work: the Monday of the latest earlier week that had some. */
  lastActiveMonday: Day | null;
  /** Each list has its largest count first. */
  bySubject: Tally[];
  byReason: Tally[];
  topics: TopicTally[];
  /** The subjects that the report can be narrowed to. */
  subjects: Label[];
}

export async function readWeekReport(
  sql: SqlReader,
  { monday, subjectId }: { monday: Day; subjectId: number | null },
  today: Day,
  language: Language,
): Promise<WeekReport> {
  const t = translators[language];
  const scope = { period: weekFrom(monday), subjectId };
  const { subjects, reasons } = await readLabels(sql, language);
  const groups = await countWeekByGroup(sql, scope.period);
  const coveredSubjects = subjects.filter(({ id }) => subjectId === null || id === subjectId);

  const figures = await readWeekFigures(sql, scope);
  const before = await readWeekFigures(sql, {
    period: weekEarlier(scope.period, today),
    subjectId,
  });
  const change = describeChange({ week: figures, before, isRunning: today < scope.period.last }, t);
  const lastWork = change === null ? await findLastWorkBefore(sql, scope) : null;

  return {
    dates: describeWeek(monday, language),
    subject: subjects.find(({ id }) => id === subjectId) ?? null,
    figures,
    change,
    days: await countWeekByDay(sql, scope),
    lastActiveMonday: lastWork && mondayOf(dayOf(lastWork)),
    bySubject: ranked(
      coveredSubjects.map(({ id, name }) => ({
        name,
        count: countIn(groups, { subjectId: id, reasonIds: [] }),
        subjectId: id,
      })),
    ),
    byReason: ranked(
      withNoReason(reasons, t).map(({ id, name }) => ({
        name,
        count: countIn(groups, { subjectId, reasonIds: [id] }),
      })),
    ),
    topics: await readTopics(sql, scope, subjects),
    subjects,
  };
}

/** The days of the week before that match those which this week has had so far. */
function weekEarlier({ first, last }: Period, today: Day): Period {
  return {
    first: daysAfter(first, -DAYS_IN_WEEK),
    last: daysAfter(today < last ? today : last, -DAYS_IN_WEEK),
  };
}

async function readTopics(
  sql: SqlReader,
  scope: ReportScope,
  subjects: Label[],
): Promise<TopicTally[]> {
  const topics = await listMostMissedTopics(sql, scope);
  return topics.map(({ subjectId, topic, missCount, questionCount }) => {
    const filter = { period: scope.period, subjectId, topics: [topic] };
    const tally = { name: topic, count: missCount, questionCount, filter };
    if (scope.subjectId !== null) return tally;
    return { ...tally, subjectId, name: [nameOf(subjects, subjectId), topic].join(' · ') };
  });
}

function describeWeek(monday: Day, language: Language): string {
  const sunday = daysAfter(monday, DAYS_IN_WEEK - 1);
  return `${formatDay(monday, 'short', language)} – ${formatDay(sunday, 'withYear', language)}`;
}

function ranked(tallies: Tally[]): Tally[] {
  return tallies.filter(({ count }) => count > 0).sort((one, other) => other.count - one.count);
}

/** The report's lists that have rows, each with the key of its heading. */
export function listsOf({
  subject,
  bySubject,
  byReason,
  topics,
}: WeekReport): { title: StringKey; tallies: Tally[] }[] {
  const lists = [
    { title: 'report.bySubject', tallies: subject === null ? bySubject : [] },
    { title: 'report.byReason', tallies: byReason },
    { title: 'report.topics', tallies: topics },
  ] as const;
  return lists.filter(({ tallies }) => tallies.length > 0);
}
