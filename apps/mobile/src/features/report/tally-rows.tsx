import { space } from '@ramak/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tally } from '@/infrastructure/database/weekly-report';
import { ProgressTrack } from '@/shared/components/display/linear-progress';
import { Text } from '@/shared/components/display/text';

export function TallyRows({
  tallies,
  nameLines,
}: {
  tallies: Tally[];
  nameLines?: number;
}): ReactNode {
  const largest = Math.max(...tallies.map(({ count }) => count));

  return tallies.map(({ name, count }, index) => (
    <View key={index} accessible aria-label={`${name}: ${count}`} style={styles.tally}>
      <View style={styles.words}>
        <Text kind="small" numberOfLines={nameLines} style={styles.name}>
          {name}
        </Text>
        <Text kind="count" color="textMuted">
          {count}
        </Text>
      </View>
      <ProgressTrack done={count} total={largest} />
    </View>
  ));
}

const styles = StyleSheet.create({
  tally: { gap: space.s4 },
  words: { flexDirection: 'row', gap: space.s12 },
  name: { flex: 1 },
});
