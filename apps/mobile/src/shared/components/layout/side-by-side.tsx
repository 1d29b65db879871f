import { space } from '@ramak/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '@/shared/theme/use-layout';

interface SideBySideProps {
  /** Keeps its own width, at the right. */
  aside: ReactNode;
  children: ReactNode;
}

/** Content with something beside it, stacked when the text is large. */
export function SideBySide({ aside, children }: SideBySideProps): ReactNode {
  const { hasLargeText } = useLayout();
  return (
    <View style={[styles.pair, !hasLargeText && styles.row]}>
      <View style={!hasLargeText && styles.rest}>{children}</View>
      {aside}
    </View>
  );
}

/** Two equal panes on a wide tablet, and one column anywhere else. */
export function Panes({ left, children }: { left: ReactNode; children: ReactNode }): ReactNode {
  const { hasTwoPanes } = useLayout();
  return (
    <View style={hasTwoPanes ? styles.panes : styles.pair}>
      <View style={hasTwoPanes && styles.rest}>{left}</View>
      <View style={[styles.pair, hasTwoPanes && styles.rest]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { gap: space.s12 },
  row: { flexDirection: 'row', alignItems: 'center' },
  panes: { flexDirection: 'row', gap: space.s20 },
  rest: { flex: 1 },
});
