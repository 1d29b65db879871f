import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** A time of day, as `HH:mm`. */
export type ClockTime = string;

const DAY_WITHOUT_CLOCK_CHANGE = '2027-01-15';

export function clockTimeOf(date: Date): ClockTime {
  return lightFormat(date, 'HH:mm');
}

export function dateAt(time: ClockTime): Date {
  return parseISO(`${DAY_WITHOUT_CLOCK_CHANGE}T${time}`);
}
