import { palettes, paperColors } from '@ramak/tokens';
import type { ReactNode } from 'react';
import Svg, { G, Path, Rect } from 'react-native-svg';

const PAGE = { width: 40, height: 56 };

/** A small picture of a worksheet: a title, and two numbered questions. */
export function PageDrawing({ width }: { width: number }): ReactNode {
  const { accent, edge } = palettes.light;
  return (
    <Svg
      width={width}
      height={(width * PAGE.height) / PAGE.width}
      viewBox={`0 0 ${PAGE.width} ${PAGE.height}`}
    >
      <Rect
        transform="translate(0.4 0.4)"
        width={39.2}
        height={55.2}
        rx={2}
        fill={paperColors.photoGround}
        stroke={paperColors.dot}
        strokeWidth={0.7}
      />
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path d="M6 7h16" stroke={accent} strokeWidth={2} />
        <Path
          d="M5.5 13h4v4h-4zM5.5 35h4v4h-4zM14 28l5-7 7 7zM14 50q5-14 11 0"
          stroke={edge}
          strokeWidth={0.7}
        />
        <Path
          d="M13 13.6h21M13 16.6h15M13 35.6h21M13 38.6h11"
          stroke={paperColors.dot}
          strokeWidth={1.2}
        />
        <Path d="M5.5 31.5h29" stroke={paperColors.dot} strokeWidth={0.4} />
      </G>
    </Svg>
  );
}
