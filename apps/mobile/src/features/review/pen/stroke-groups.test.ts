import { createGroupIds, createStrokeGrouper } from './stroke-groups';

const STROKES = [{ groupId: 1 }, { groupId: 2 }, { groupId: 1 }];

test('strokes in one place share a group, whenever they were drawn', () => {
  const strokes = [10, 300, 20].map((left) => ({ color: 'blue', width: 2.5, left, top: 10 }));

  expect(strokes.map(createGroupIds())).toEqual([1, 2, 1]);
});

test('erasing a stroke leaves another group as it was', () => {
  const groupsOf = createStrokeGrouper();
  const before = groupsOf(STROKES).byId.get(2);

  expect(groupsOf(STROKES.slice(1)).byId.get(2)).toBe(before);
});

test('a group keeps its place when its first stroke is erased', () => {
  expect(createStrokeGrouper()(STROKES.slice(1)).ids).toEqual([1, 2]);
});
