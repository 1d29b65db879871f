import { createStrokeGrouper } from './stroke-groups';

const STROKES = [{ id: 1 }, { id: 2 }, { id: 40 }];

test('erasing a stroke leaves another group as it was', () => {
  const groupsOf = createStrokeGrouper();
  const before = groupsOf(STROKES).byFirstId.get(32);

  expect(groupsOf(STROKES.slice(1)).byFirstId.get(32)).toBe(before);
});

test('a group goes with its last stroke', () => {
  const groupsOf = createStrokeGrouper();
  groupsOf(STROKES);

  expect(groupsOf(STROKES.slice(2)).firstIds).toEqual([32]);
});
