/** Strokes are rendered in groups. A group's strokes lie close together, so the eraser touches few groups. */
import type { LiveStroke, Stroke } from '@/shared/core/canvas/ink';

const SQUARE_IN_PEN_WIDTHS = 32;

/** The result gives each new stroke a group id, by its square of the page. Higher ids lie on top. */
export function createGroupIds(): (stroke: LiveStroke) => number {
  const idsBySquare = new Map<string, number>();
  let lastColor = '';
  let lastId = 0;

  return ({ color, width, left, top }) => {
    // A new colour must lie over all earlier ink, so it starts new groups.
    if (color !== lastColor) idsBySquare.clear();
    lastColor = color;

    const side = SQUARE_IN_PEN_WIDTHS * width;
    const square = `${Math.floor(left / side)} ${Math.floor(top / side)}`;
    const id = idsBySquare.get(square) ?? (lastId += 1);
    idsBySquare.set(square, id);
    return id;
  };
}

interface StrokeGroups {
  ids: number[];
  byId: Map<number, Stroke[]>;
}

export type StrokeGrouper = (strokes: Stroke[]) => StrokeGroups;

/** Each array that the result gives stays the same array until its items change. */
export function createStrokeGrouper(): StrokeGrouper {
  let lastStrokes: Stroke[] = [];
  let groups: StrokeGroups = { ids: [], byId: new Map() };

  return (strokes) => {
    if (strokes !== lastStrokes) groups = regroup(strokes, groups);
    lastStrokes = strokes;
    return groups;
  };
}

function regroup(strokes: Stroke[], before: StrokeGroups): StrokeGroups {
  const byId = splitByGroup(strokes);
  byId.forEach((group, id) => {
    byId.set(id, reuseIfEqual(before.byId.get(id) ?? [], group));
  });
  const ids = [...byId.keys()].sort((one, other) => one - other);
  return { byId, ids: reuseIfEqual(before.ids, ids) };
}

function splitByGroup(strokes: Stroke[]): Map<number, Stroke[]> {
  const groups = new Map<number, Stroke[]>();
  for (const stroke of strokes) {
    const group = groups.get(stroke.groupId);
    if (group) group.push(stroke);
    else groups.set(stroke.groupId, [stroke]);
  }
  return groups;
}

function reuseIfEqual<Item>(before: Item[], after: Item[]): Item[] {
  const areEqual =
    before.length === after.length && before.every((item, index) => item === after[index]);
  return areEqual ? before : after;
}
