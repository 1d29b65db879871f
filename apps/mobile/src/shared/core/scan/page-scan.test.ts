import { regionAfterRescan, scanAsTaken, straightened } from './page-scan';

const PHOTO = { width: 400, height: 300 };

test('a turned page swaps the photo’s sides', () => {
  expect(scanAsTaken(PHOTO, 1).size).toEqual({ width: 300, height: 400 });
});

test('a straightened page grows to hold the photo’s corners', () => {
  const slant = [1, -0.25, 0, 0, 1, 0, 0, 0, 1];

  expect(straightened(scanAsTaken(PHOTO, 0), slant).size).toEqual({ width: 500, height: 300 });
});

test('a cover follows its page through another turn', () => {
  const cover = { x: 0, y: 0, width: 0.5, height: 0.25 };

  const moved = regionAfterRescan(cover, scanAsTaken(PHOTO, 1), scanAsTaken(PHOTO, 2));

  expect(moved).toEqual({ x: 0.75, y: 0, width: 0.25, height: 0.5 });
});
