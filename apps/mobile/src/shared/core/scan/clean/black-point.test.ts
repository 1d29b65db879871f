import { aPage, writeLines } from '@test/support/pages';
import { findBlackPoint } from './black-point';

function writtenIn(level) {
  const page = aPage(200, 100);
  writeLines(page, 10, 10, 180, 3, { color: [level, level, level] });
  return page;
}

test('the print’s grey becomes black', () => {
  expect(findBlackPoint(writtenIn(51))).toBe(0.2);
});

test('faint writing is darkened only so far', () => {
  expect(findBlackPoint(writtenIn(190))).toBe(0.37);
});

test('a blank page is not darkened', () => {
  expect(findBlackPoint(aPage(20, 20))).toBe(0);
});
