import { breakpoints, space, stackingTextScale } from '@ramak/tokens';
import { useWindowDimensions } from 'react-native';

export interface Layout {
  gutter: number;
  hasTwoPanes: boolean;
  hasLargeText: boolean;
  gridColumns: number;
}

export function useLayout(): Layout {
  const { width, fontScale } = useWindowDimensions();
  const hasLargeText = fontScale > stackingTextScale;
  return {
    gutter: width >= breakpoints.tablet ? space.s28 : space.s20,
    hasTwoPanes: width >= breakpoints.twoPane,
    hasLargeText,
    gridColumns: columnsAt(width) - (hasLargeText ? 1 : 0),
  };
}

function columnsAt(width: number): number {
  if (width >= breakpoints.twoPane) return 4;
  if (width >= breakpoints.tablet) return 3;
  return 2;
}
