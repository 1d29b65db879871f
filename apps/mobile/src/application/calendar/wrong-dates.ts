/** Finds and repairs the dates that were stored while the phone's clock was set ahead. */
import {
  listGroupsDueAfter,
  moveDueGroup,
  moveFutureInstantsTo,
  type DueGroup,
} from '@/infrastructure/database/queries/future-dates';
import type { SqlReader } from '@/infrastructure/ports/connection';
import { dayOf, daysAfter, type Day } from '@/shared/core/days';
import { sumOf } from '@/shared/core/lists';
import { latestDueDay } from '@/shared/core/schedule';
import type { App } from '../app';

/** A flight west can put the calendar back by this much. */
const TIME_ZONE_ALLOWANCE_DAYS = 1;

async function listImpossibleGroups(sql: SqlReader, today: Day): Promise<DueGroup[]> {
  const latestToday = daysAfter(today, TIME_ZONE_ALLOWANCE_DAYS);
  const groups = await listGroupsDueAfter(sql, latestToday);
  return groups.filter((group) => group.dueDate > latestDueDay(group, latestToday));
}

/** How many questions are due later than the schedule could have put them. */
export async function countWrongDates(sql: SqlReader, today: Day): Promise<number> {
  const groups = await listImpossibleGroups(sql, today);
  return sumOf(groups.map(({ count }) => count));
}

/** Treats whatever was dated in the future as having happened now. */
export function fixWrongDates(app: App): Promise<void> {
  const now = app.clock.now();
  const today = dayOf(now);
  return app.database.write(async (sql) => {
    for (const group of await listImpossibleGroups(sql, today)) {
      await moveDueGroup(sql, group, latestDueDay(group, today));
    }
    await moveFutureInstantsTo(sql, now.toISOString());
  });
}
