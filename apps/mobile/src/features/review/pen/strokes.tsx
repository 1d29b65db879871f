import { memo, useState, type ReactNode } from 'react';
import { G, Path } from 'react-native-svg';
import { useStore } from 'zustand';
import type { Stroke } from '@/shared/core/canvas/ink';
import type { InkStore } from './ink-store';
import { createStrokeGrouper, type StrokeGrouper } from './stroke-groups';

export const ROUND_LINE = {
  fill: 'none',
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
} as const;

// React skips an element that it has rendered before. Keeping them costs less than a memoised
// component for each.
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

interface GroupProps {
  ink: InkStore;
  groupsOf: StrokeGrouper;
  id: number;
}

/** It reads the store from inside its `G`, because rendering a `G` costs more than removing a stroke. */
function GroupPaths({ ink, groupsOf, id }: GroupProps): ReactNode {
  const group = useStore(ink, (state) => groupsOf(state.strokes).byId.get(id));
  return group?.map(strokeElement);
}

/** The result always gives the same element for a group. */
function createGroupRenderer(ink: InkStore, groupsOf: StrokeGrouper): (id: number) => ReactNode {
  const elements = new Map<number, ReactNode>();

  return (id) => {
    const element = elements.get(id) ?? (
      <G key={id}>
        <GroupPaths ink={ink} groupsOf={groupsOf} id={id} />
      </G>
    );
    elements.set(id, element);
    return element;
  };
}

/** A change renders only the groups of strokes that it touches. */
export const FinishedStrokes = memo(function FinishedStrokes({
  ink,
}: {
  ink: InkStore;
}): ReactNode {
  const [groupsOf] = useState(createStrokeGrouper);
  const [groupElement] = useState(() => createGroupRenderer(ink, groupsOf));
  const ids = useStore(ink, (state) => groupsOf(state.strokes).ids);
  return ids.map(groupElement);
});
