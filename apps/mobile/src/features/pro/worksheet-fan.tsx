import { palettes, paperColors } from '@ramak/tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

// Paper is white in both themes, so what is printed on it keeps its light colours.
const INK = palettes.light.accent;
const TRIANGLE = 'M21 41h36L43 24z';
const GRAPH = 'M23 68v21h34M23 86q22 0 30-17';

/** Three printed worksheets, fanned out. */
export function WorksheetFan(): ReactNode {
  return (
    <View aria-hidden>
      <Svg width={177} height={100} viewBox="0 0 200 113">
        <Page transform="translate(12 22) rotate(-12) scale(0.9)" />
        <Page transform="translate(126 9) rotate(12) scale(0.9)" />
        <Page transform="translate(65 2)" />
      </Svg>
    </View>
  );
}

function Page({ transform }: { transform: string }): ReactNode {
  return (
    <G transform={transform} fill="none" strokeLinecap="round" strokeLinejoin="round">
      <Rect width={70} height={99} rx={3} fill={paperColors.photoGround} stroke={paperColors.dot} />
      <Question top={10} figure={TRIANGLE} />
      <Question top={54} figure={GRAPH} />
    </G>
  );
}

function Question({ top, figure }: { top: number; figure: string }): ReactNode {
  return (
    <>
      <Path d={`M8 ${top}h8v8h-8z`} fill={INK} />
      <Path d={`M21 ${top + 1}h40m-40 6h28`} stroke={paperColors.dot} strokeWidth={2} />
      <Path d={figure} stroke={INK} strokeWidth={1.2} />
    </>
  );
}
