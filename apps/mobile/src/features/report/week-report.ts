import { readLabels, withNoReason } from '@/application/labels/read-labels';
import {
  countWeekByGroup,
  listMostMissedTopics,
  readWeekFigures,
  type ReportScope,
  type Tally,
  type WeekFigures,
} from '@/infrastructure/database/weekly-report';
import type { SqlReader } from '@/infrastructure/ports/connection';
import { DAYS_IN_WEEK, daysAfter, type Day } from '@/shared/core/days';
import { countIn, nameOf, type Label } from '@/shared/core/labels';
import type { Language } from '@/shared/core/profile';
import { formatDay } from '@/shared/i18n/dates';
import { translators, type StringKey } from '@/shared/i18n/translate';

export interface WeekReport {
  dates: string;
  /** `null` when the report covers every subject. */
  subject: string | null;
  figures: WeekFigures;
  /** Each list has its largest count first. */
  bySubject: Tally[];
  byReason: Tally[];
  topics: Tally[];
  /** The subjects that the report can be narrowed to. */
  subjects: Label[];
}

export async function readWeekReport(
  sql: SqlReader,
  scope: ReportScope,
  language: Language,
): Promise<WeekReport> {
  const { monday, subjectId } = scope;
  const { subjects, reasons } = await readLabels(sql, language);
  const groups = await countWeekByGroup(sql, monday);
  const coveredSubjects = subjects.filter(({ id }) => subjectId === null || id === subjectId);
  const everyReason = withNoReason(reasons, translators[language]);

  return {
    dates: describeWeek(monday, language),
    subject: nameOf(subjects, subjectId),
    figures: await readWeekFigures(sql, scope),
    bySubject: ranked(
      coveredSubjects.map(({ id, name }) => ({
        name,
        count: countIn(groups, { subjectId: id, reasonIds: [] }),
      })),
    ),
    byReason: ranked(
      everyReason.map(({ id, name }) => ({
        name,
        count: countIn(groups, { subjectId, reasonIds: [id] }),
      })),
    ),
    topics: await listMostMissedTopics(sql, scope),
    subjects,
  };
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
