import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { tr } from 'date-fns/locale/tr';
import { daysBetween, startOf, type Day } from '../core/days';
import type { Language } from '../core/profile';
import { translators } from './translate';

const locales = { tr, en: enGB };

const englishPatterns = {
  short: 'd MMM',
  long: 'd MMMM',
  withYear: 'd MMM yyyy',
  withWeekday: 'EEEE d MMMM',
  weekday: 'EEE',
};
const patterns = { en: englishPatterns, tr: { ...englishPatterns, withWeekday: 'd MMMM EEEE' } };

export function formatDay(
  day: Day,
  style: keyof typeof englishPatterns,
  language: Language,
): string {
  return format(startOf(day), patterns[language][style], { locale: locales[language] });
}

/** A near day in words, such as "Tomorrow", and any other by its date. */
export function describeDay(day: Day, today: Day, language: Language): string {
  const t = translators[language];
  const daysAhead = daysBetween(today, day);
  if (daysAhead === -1) return t('common.yesterday');
  if (daysAhead === 0) return t('common.today');
  if (daysAhead === 1) return t('common.tomorrow');
  const isThisYear = startOf(day).getFullYear() === startOf(today).getFullYear();
  return formatDay(day, isThisYear ? 'short' : 'withYear', language);
}
