import { at } from '@test/support/builders';
import { dayOf, daysAfter, daysBetween, firstOfNextMonth, mondayOf } from './days';

test('a moment just after local midnight belongs to the new day', () => {
  expect(dayOf(at('2027-03-02 00:10'))).toBe('2027-03-02');
});

test('a day is added across the 25-hour day of a clock change', () => {
  expect(daysAfter('2027-10-31', 1)).toBe('2027-11-01');
});

test('the 23-hour day of a clock change counts as a day', () => {
  expect(daysBetween('2027-03-28', '2027-03-29')).toBe(1);
});

test('Sunday belongs to the week that began on Monday', () => {
  expect(mondayOf('2027-03-07')).toBe('2027-03-01');
});

test('a week reaches back over New Year', () => {
  expect(mondayOf('2027-01-01')).toBe('2026-12-28');
});

test('the month after 31 December begins in the new year', () => {
  expect(firstOfNextMonth('2027-12-31')).toBe('2028-01-01');
});
