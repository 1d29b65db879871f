import { space, type ColorName } from '@ramak/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '@/shared/theme/colors';
import { Text } from './text';

/** Names a chart's colours. A screen reader skips it, since the chart is spoken in words. */
export function Legend({ entries }: { entries: { label: string; color: ColorName }[] }): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.legend}>
      {entries.map(({ label, color }) => (
        <View key={label} style={styles.entry}>
          <View style={[styles.swatch, { backgroundColor: colors[color] }]} />
          <Text kind="tag" color="textMuted">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.s12, rowGap: space.s4 },
  entry: { flexDirection: 'row', alignItems: 'center', gap: space.s4 },
  swatch: { width: 12, height: 6, borderRadius: 2 },
});
