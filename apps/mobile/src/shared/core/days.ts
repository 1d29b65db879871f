import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

/** A date on the student's own calendar, as `YYYY-MM-DD`. Days sort as text. */
export type Day = string;
/** A month on the student's own calendar, as `YYYY-MM`. */
export type Month = string;
/** A moment in UTC, as `Date.toISOString` writes it. Instants sort as text. */
export type Instant = string;

export const DAYS_IN_WEEK = 7;

export function dayOf(moment: Date | Instant): Day {
  return formatISO(new Date(moment), { representation: 'date' });
}

/** The local midnight with which a day begins. */
export function startOf(day: Day): Date {
  return parseISO(day);
}

export function daysAfter(day: Day, count: number): Day {
  return dayOf(addDays(startOf(day), count));
}

/** `count` days that begin with `first` and lie `step` days apart. */
export function daysFrom(first: Day, count: number, step = 1): Day[] {
  return Array.from({ length: count }, (_, index) => daysAfter(first, index * step));
}

export function daysBetween(earlier: Day, later: Day): number {
  return differenceInCalendarDays(startOf(later), startOf(earlier));
}

export function mondayOf(day: Day): Day {
  return dayOf(startOfISOWeek(startOf(day)));
}

export function monthOf(day: Day): Month {
  return day.slice(0, 'YYYY-MM'.length);
}

export function firstOfNextMonth(day: Day): Day {
  return dayOf(addMonths(startOf(`${monthOf(day)}-01`), 1));
}

/** A run of days, both ends included. */
export interface Period {
  first: Day;
  last: Day;
}

export function weekFrom(monday: Day): Period {
  return { first: monday, last: daysAfter(monday, DAYS_IN_WEEK - 1) };
}
