import { space } from '@ramak/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/shared/components/controls/button';
import type { NamedAction } from '@/shared/components/status/banner';

type PairedButton = NamedAction & { disabled?: boolean };

/** The main action, with another at its left. The longer label gets the wider button. */
export function ButtonPair({
  main,
  other,
}: {
  main: PairedButton;
  other: PairedButton;
}): ReactNode {
  return (
    <View style={styles.row}>
      <Button kind="outline" {...other} style={styles.button} />
      <Button {...main} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.s8 },
  button: { flexGrow: 1, flexShrink: 1 },
});
