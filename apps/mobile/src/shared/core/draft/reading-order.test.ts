import { cell } from '@test/support/drafts';
import { inReadingOrder } from './reading-order';

function orderOf(regions) {
  const frames = Object.entries(regions).map(([name, region]) => ({ name, region }));
  return inReadingOrder(frames)
    .map(({ name }) => name)
    .join('');
}

test('the left column is read before the right', () => {
  expect(orderOf({ d: cell(1, 1), b: cell(0, 1), c: cell(1, 0), a: cell(0, 0) })).toBe('abcd');
});

test('columns that overlap a little stay two columns', () => {
  const wide = { ...cell(0, 2), width: 0.56 };

  expect(orderOf({ c: cell(1, 0), b: wide, a: cell(0, 1) })).toBe('abc');
});

test('a frame across the page comes after both columns above it', () => {
  const across = { ...cell(0, 2), width: 1 };

  expect(orderOf({ e: cell(0, 3), d: across, c: cell(1, 0), b: cell(0, 1), a: cell(0, 0) })).toBe(
    'abcde',
  );
});
