import { palettes } from '@ramak/tokens';
import type { ReactNode } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

/** The app's icon, which is the same in both themes. */
export function Logo({ size }: { size: number }): ReactNode {
  const colors = palettes.light;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 1024 1024">
      <Rect width={1024} height={1024} rx={230} fill={colors.accent} />
      <Path
        d="M512 233a279 279 0 1 0 279 279M396 512l77 77 132-155"
        fill="none"
        stroke={colors.card}
        strokeWidth={74}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle cx={710} cy={314} r={50} fill={colors.dueMark} />
    </Svg>
  );
}
