import { penColors } from '@ramak/tokens';
import { memo, type ReactNode } from 'react';
import { Path } from 'react-native-svg';
import { useStore } from 'zustand';
import type { Stroke } from '@/shared/core/canvas/ink';
import type { InkStore } from './ink-store';

const ROUND_LINE = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

const FinishedStroke = memo(function FinishedStroke({ stroke }: { stroke: Stroke }): ReactNode {
  return (
    <Path
      testID="stroke"
      d={stroke.path}
      stroke={stroke.color}
      strokeWidth={stroke.width}
      {...ROUND_LINE}
    />
  );
});

export const FinishedStrokes = memo(function FinishedStrokes({
  ink,
}: {
  ink: InkStore;
}): ReactNode {
  const strokes = useStore(ink, (state) => state.strokes);
  return strokes.map((stroke) => <FinishedStroke key={stroke.id} stroke={stroke} />);
});

export function StrokeInProgress({ ink, width }: { ink: InkStore; width: number }): ReactNode {
  const path = useStore(ink, (state) => state.livePath);
  const color = useStore(ink, (state) => state.color);
  if (path === '') return null;
  return <Path d={path} stroke={penColors[color]} strokeWidth={width} {...ROUND_LINE} />;
}
