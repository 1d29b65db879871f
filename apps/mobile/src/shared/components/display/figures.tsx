import { space } from '@ramak/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '@/shared/theme/use-layout';
import { Note, Text } from './text';

export interface Figure {
  label: string;
  value: number;
}

export function Figures({ figures }: { figures: Figure[] }): ReactNode {
  const { hasLargeText } = useLayout();
  return (
    <View style={[styles.figures, !hasLargeText && styles.row]}>
      {figures.map(({ label, value }) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${value}`}
          style={!hasLargeText && styles.column}
        >
          <Text kind="heading">{value}</Text>
          <Note>{label}</Note>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { gap: space.s8 },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
