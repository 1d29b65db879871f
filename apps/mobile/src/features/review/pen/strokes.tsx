import { memo, useState, type ReactNode } from 'react';
import { G, Path } from 'react-native-svg';
import { useStore } from 'zustand';
import type { Stroke } from '@/shared/core/canvas/ink';
import type { InkStore } from './ink-store';

export const ROUND_LINE = {
  fill: 'none',
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
} as const;
const IDS_PER_GROUP = 32;

/** The strokes whose ids lie in one range, so that a stroke stays in its group when others go. */
interface StrokeGroup {
  firstId: number;
  strokes: Stroke[];
}

/** `strokes` are in the order of their ids. */
function groupsOf(strokes: Stroke[]): StrokeGroup[] {
  const groups: StrokeGroup[] = [];
  let group: StrokeGroup | undefined;
  for (const stroke of strokes) {
    const firstId = stroke.id - (stroke.id % IDS_PER_GROUP);
    if (group?.firstId !== firstId) {
      group = { firstId, strokes: [] };
      groups.push(group);
    }
    group.strokes.push(stroke);
  }
  return groups;
}

// React skips an element that it has rendered before. Keeping them costs less than a memoised
// component for each, so a change renders only the strokes that it touches.
const strokeElements = new WeakMap<Stroke, ReactNode>();

function strokeElement(stroke: Stroke): ReactNode {
  const element = strokeElements.get(stroke) ?? (
    <Path
      key={stroke.id}
      testID="stroke"
      d={stroke.path}
      stroke={stroke.color}
      strokeWidth={stroke.width}
      {...ROUND_LINE}
    />
  );
  strokeElements.set(stroke, element);
  return element;
}

function areSame(before: Stroke[], after: Stroke[]): boolean {
  return before.length === after.length && before.every((stroke, index) => stroke === after[index]);
}

/** The result gives the same element for a group until its strokes change. */
function createGroupRenderer(): (group: StrokeGroup) => ReactNode {
  const rendered = new Map<number, { strokes: Stroke[]; element: ReactNode }>();

  return function groupElement({ firstId, strokes }) {
    const last = rendered.get(firstId);
    if (last && areSame(last.strokes, strokes)) return last.element;
    const element = <G key={firstId}>{strokes.map(strokeElement)}</G>;
    rendered.set(firstId, { strokes, element });
    return element;
  };
}

export const FinishedStrokes = memo(function FinishedStrokes({
  ink,
}: {
  ink: InkStore;
}): ReactNode {
  const strokes = useStore(ink, (state) => state.strokes);
  const [groupElement] = useState(createGroupRenderer);
  return groupsOf(strokes).map(groupElement);
});
