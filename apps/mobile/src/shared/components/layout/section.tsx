import { space } from '@ramak/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../display/text';

interface SectionProps {
  title: string;
  children?: ReactNode;
}

/** A part of a screen under a small monospaced title. */
export function Section({ title, children }: SectionProps): ReactNode {
  return (
    <View style={styles.section}>
      <Text kind="overline" color="textHint" role="heading">
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  // The column that holds a section already leaves one gap above it.
  section: { marginTop: space.s28 - space.s12, gap: space.s8 },
});
