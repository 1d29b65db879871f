import { coversWithin, movedRegion, regionBetween } from './regions';

const leftHalf = { x: 0, y: 0, width: 0.5, height: 1 };

test('a region past the edge is clamped', () => {
  expect(regionBetween({ x: 0.5, y: 1.4 }, { x: -0.2, y: -0.1 })).toEqual(leftHalf);
});

test('a region that is pushed against the edge keeps its size', () => {
  expect(movedRegion(leftHalf, { x: 3, y: 3 })).toEqual({ x: 0.5, y: 0, width: 0.5, height: 1 });
});

test('a cover across the edge of a frame keeps the part inside', () => {
  const cover = { x: 0.25, y: 0.5, width: 0.5, height: 0.25 };

  expect(coversWithin(leftHalf, [cover])).toEqual([{ x: 0.5, y: 0.5, width: 0.5, height: 0.25 }]);
});

test('a cover outside a frame is dropped', () => {
  expect(coversWithin(leftHalf, [{ x: 0.75, y: 0, width: 0.25, height: 1 }])).toEqual([]);
});
