import { paperColors } from '@ramak/tokens';
import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';
import type { Scene } from '@/shared/core/canvas/viewport';

const DOT_SPACING = 20;
const DOT_SIZE = 2;
const DASH_LENGTH = 0.1;

/** Dots from `top` to the bottom of the page. Each row is one line of tiny dashes with round caps. */
export function DottedPaper({
  scene: { page, fitScale },
  top,
}: {
  scene: Scene;
  top: number;
}): ReactNode {
  const spacing = DOT_SPACING / fitScale;
  let rows = '';
  for (let y = top + spacing; y < page.y + page.height; y += spacing) {
    rows += `M${page.x + spacing / 2} ${y}h${page.width}`;
  }

  return (
    <Path
      d={rows}
      fill="none"
      stroke={paperColors.dot}
      strokeWidth={DOT_SIZE / fitScale}
      strokeLinecap="round"
      strokeDasharray={[DASH_LENGTH, spacing - DASH_LENGTH]}
    />
  );
}
