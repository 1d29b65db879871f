import { describeDay } from './dates';

test.each([
  ['2027-03-02', 'tr', 'Yarın'],
  ['2027-02-28', 'en', 'Yesterday'],
  ['2027-02-10', 'tr', '10 Şub'],
  ['2026-12-24', 'en', '24 Dec 2026'],
])('on 1 March 2027, %s reads in %s as "%s"', (day, language, words) => {
  expect(describeDay(day, '2027-03-01', language)).toBe(words);
});
