/** What the screens read, in the shape of the recount. */
import { readBackupNudge } from '@/application/backup/backup-nudge';
import { planReminders } from '@/application/reminders/reminder-plan';
import { readHomeSummary } from '@/features/home/home-summary';
import { readProgressOverview } from '@/features/progress/progress-overview';
import { readWeekReport } from '@/features/report/week-report';
import { countDueByGroup } from '@/infrastructure/database/queries/due-questions';
import { searchQuestionIds } from '@/infrastructure/database/queries/question-search';
import { dayOf, daysAfter, mondayOf, startOf } from '@/shared/core/days';
import { EVERY_QUESTION } from '@/shared/core/question-filter';
import { countBy } from './recount';

/** The questions that a row opens. */
async function idsOf(sql, filter) {
  return (await searchQuestionIds(sql, { ...EVERY_QUESTION, ...filter })).toReversed();
}

async function rowOf(sql, { standing: { commonestReason, ...counts }, filter }) {
  return { ...counts, reasonId: commonestReason?.id ?? null, ids: await idsOf(sql, filter) };
}

function differenceIn(sentence) {
  const [, difference = 0, direction] = sentence.match(/(\d+) (more|fewer)/) ?? [];
  return direction === 'fewer' ? -difference : Number(difference);
}

async function report(sql, today) {
  const week = await readWeekReport(sql, { monday: mondayOf(today), subjectId: null }, today, 'en');
  const topics = week.topics.map(async ({ name, count, questionCount, filter }) => ({
    name,
    count,
    questionCount,
    ids: await idsOf(sql, filter),
  }));
  return {
    figures: week.figures,
    change: week.change && differenceIn(week.change),
    days: week.days.map(({ count }) => count),
    bySubject: countBy(week.bySubject, 'name'),
    topics: await Promise.all(topics),
  };
}

async function progress(sql, range, today) {
  const { subjects, weeks } = await readProgressOverview(sql, range, today, 'en');
  const rows = {};
  for (const subject of subjects) {
    rows[subject.name] = await rowOf(sql, subject);
    for (const row of subject.topics)
      rows[`${subject.name} · ${row.topic}`] = await rowOf(sql, row);
  }
  return { rows, weeks: weeks.map(({ added, closed }) => ({ added, closed })) };
}

async function countsInReminders({ database, profile }, today) {
  const reminders = await planReminders(
    database,
    { ...profile.getState(), reminderOn: true },
    today,
  );
  return reminders
    .filter(({ at }) => at < startOf(daysAfter(today, 7)))
    .map(({ title }) => parseInt(title, 10));
}

export async function shownFigures(app) {
  const sql = app.database;
  const today = dayOf(app.clock.now());
  const home = await readHomeSummary(sql, today, 'en');
  const weakTopics = home.weakTopics.map(async (row) => ({
    name: row.name,
    ...(await rowOf(sql, row)),
  }));

  return {
    dueCount: home.dueCount,
    overdueCount: home.overdueCount,
    dueByReason: countBy(await countDueByGroup(sql, today), 'reasonId'),
    weekAhead: home.weekAhead.map(({ count }) => count),
    reminders: await countsInReminders(app, today),
    ring: home.progress,
    inNoBackup: (await readBackupNudge(sql, today, null))?.count ?? null,
    weakTopics: await Promise.all(weakTopics),
    report: await report(sql, today),
    recent: await progress(sql, 'recent', today),
    allTime: await progress(sql, 'allTime', today),
    fileCount: app.files.paths().length,
  };
}
