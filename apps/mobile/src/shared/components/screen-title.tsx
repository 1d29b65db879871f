import { space } from '@ramak/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './text';

interface ScreenTitleProps {
  overline: string;
  title: string;
  action?: ReactNode;
}

/** The head of a tab. */
export function ScreenTitle({ overline, title, action }: ScreenTitleProps): ReactNode {
  return (
    <View style={styles.row}>
      <View style={styles.words}>
        <Text kind="overline" color="accent">
          {overline}
        </Text>
        <Text kind="headline" role="heading">
          {title}
        </Text>
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: space.tight, paddingTop: space.hair },
  words: { flex: 1 },
});
