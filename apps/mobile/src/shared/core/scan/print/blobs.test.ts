import { aBox, aPage, paint } from '@test/support/pages';
import { findBlobs } from './blobs';

function blobsOf(...boxes) {
  const page = aPage(10, 10);
  for (const box of boxes) paint(page, box);
  return findBlobs({ ...page, level: 128 });
}

test('strokes that meet only at the bottom are one blob', () => {
  expect(blobsOf(aBox(1, 1, 1, 5), aBox(5, 1, 1, 5), aBox(1, 5, 5, 1))).toMatchObject([
    aBox(1, 1, 5, 5),
  ]);
});

test('pixels that meet at a corner are one blob', () => {
  expect(blobsOf(aBox(1, 1, 1, 1), aBox(2, 2, 1, 1))).toHaveLength(1);
});

test('the end of one row does not join the start of the next', () => {
  expect(blobsOf(aBox(9, 1, 1, 1), aBox(0, 2, 1, 1))).toHaveLength(2);
});
