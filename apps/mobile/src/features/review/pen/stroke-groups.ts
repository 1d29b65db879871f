import type { Stroke } from '@/shared/core/canvas/ink';

const IDS_PER_GROUP = 16;

/** A group is a range of ids, so that a stroke stays in its group when others go. */
interface StrokeGroups {
  firstIds: number[];
  byFirstId: Map<number, Stroke[]>;
}

/** `strokes` are in the order of their ids. */
export type StrokeGrouper = (strokes: Stroke[]) => StrokeGroups;

/** Each array that the result gives stays the same array until its items change. */
export function createStrokeGrouper(): StrokeGrouper {
  let lastStrokes: Stroke[] = [];
  let groups: StrokeGroups = { firstIds: [], byFirstId: new Map() };

  return (strokes) => {
    if (strokes !== lastStrokes) groups = regroup(strokes, groups);
    lastStrokes = strokes;
    return groups;
  };
}

function regroup(strokes: Stroke[], before: StrokeGroups): StrokeGroups {
  const byFirstId = groupByFirstId(strokes);
  byFirstId.forEach((group, firstId) => {
    byFirstId.set(firstId, reuseIfEqual(before.byFirstId.get(firstId) ?? [], group));
  });
  return { byFirstId, firstIds: reuseIfEqual(before.firstIds, [...byFirstId.keys()]) };
}

function groupByFirstId(strokes: Stroke[]): Map<number, Stroke[]> {
  const groups = new Map<number, Stroke[]>();
  let firstId = -IDS_PER_GROUP;
  let group: Stroke[] = [];
  for (const stroke of strokes) {
    if (stroke.id >= firstId + IDS_PER_GROUP) {
      firstId = stroke.id - (stroke.id % IDS_PER_GROUP);
      group = [];
      groups.set(firstId, group);
    }
    group.push(stroke);
  }
  return groups;
}

function reuseIfEqual<Item>(before: Item[], after: Item[]): Item[] {
  const areEqual =
    before.length === after.length && before.every((item, index) => item === after[index]);
  return areEqual ? before : after;
}
