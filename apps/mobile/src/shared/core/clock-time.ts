import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import type { Day } from './days';

/** A time of day, as `HH:mm`. */
export type ClockTime = string;

const DAY_WITHOUT_CLOCK_CHANGE = '2027-01-15';

export function clockTimeOf(date: Date): ClockTime {
  return lightFormat(date, 'HH:mm');
}

export function dateAt(time: ClockTime, day: Day = DAY_WITHOUT_CLOCK_CHANGE): Date {
  return parseISO(`${day}T${time}`);
}
