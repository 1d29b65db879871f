import { corners, space } from '@ramak/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { StepCount } from '@/shared/core/async/job';
import { useColors } from '@/shared/theme/colors';
import { Text } from './text';

/** A progress bar without a label, for where the numbers are already shown. */
export function ProgressTrack({
  done,
  total,
  height = 4,
}: StepCount & { height?: number }): ReactNode {
  const colors = useColors();
  const percent = total === 0 ? 0 : (100 * done) / total;
  return (
    <View style={[styles.round, { height, backgroundColor: colors.rule }]}>
      <View
        style={[styles.round, { height, width: `${percent}%`, backgroundColor: colors.accent }]}
      />
    </View>
  );
}

export function LinearProgress({ done, total }: StepCount): ReactNode {
  const count = `${done} / ${total}`;
  return (
    <View accessible role="progressbar" aria-label={count} style={styles.row}>
      <View style={styles.bar}>
        <ProgressTrack done={done} total={total} height={8} />
      </View>
      <Text kind="count" color="textMuted">
        {count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  round: { borderRadius: corners.round },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.s12 },
  bar: { flex: 1 },
});
