import { space, textScaleLimits } from '@ramak/tokens';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useLayout } from '@/shared/theme/use-layout';
import { TextScaleLimit } from '../display/text';

/** A row that scrolls sideways from edge to edge of the screen, through its parent's gutters. */
export function HorizontalList({ children }: { children: ReactNode }): ReactNode {
  const { gutter } = useLayout();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ flexGrow: 0, flexShrink: 0, marginHorizontal: -gutter }}
      contentContainerStyle={{ gap: space.s8, paddingHorizontal: gutter }}
    >
      <TextScaleLimit value={textScaleLimits.bar}>{children}</TextScaleLimit>
    </ScrollView>
  );
}
