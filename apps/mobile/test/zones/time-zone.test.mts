/** Jest cannot change the time zone in the middle of a test, and Node's own runner can. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readHomeSummary } from '@/features/home/home-summary';
import { migrate } from '@/infrastructure/database/schema/migrate';
import { insertQuestion } from '@/infrastructure/database/tables/questions';
import { findOrAddSubject } from '@/infrastructure/database/tables/subjects';
import { dayOf } from '@/shared/core/days';
import { firstSchedule } from '@/shared/core/schedule';
import { openSqlite } from '../fakes/sqlite';
import { aQuestion, instant } from '../support/builders';

/** Just after midnight on Monday in Istanbul, it is still Sunday in New York. */
async function addInIstanbulThenFlyToNewYork() {
  process.env.TZ = 'Europe/Istanbul';
  const sql = await openSqlite();
  await migrate(sql);
  const createdAt = instant('2027-03-01 00:30');
  const subjectId = await findOrAddSubject(sql, 'Math', createdAt);
  await insertQuestion(
    sql,
    aQuestion({ subjectId, createdAt, ...firstSchedule(dayOf(createdAt)) }),
  );
  process.env.TZ = 'America/New_York';
  return sql;
}

test('a due date stays on its calendar day in another time zone', async () => {
  const sql = await addInIstanbulThenFlyToNewYork();

  assert.equal((await readHomeSummary(sql, '2027-03-01')).nextDueDay, '2027-03-02');
});

test('a question counts in the one week that it falls in by the present time zone', async () => {
  const sql = await addInIstanbulThenFlyToNewYork();

  const onSunday = await readHomeSummary(sql, '2027-02-28');
  const onMonday = await readHomeSummary(sql, '2027-03-01');

  assert.deepEqual([onSunday.week.added, onMonday.week.added], [1, 0]);
});
