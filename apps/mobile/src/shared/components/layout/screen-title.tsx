import { space } from '@ramak/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '@/shared/theme/use-layout';
import { Text } from '../display/text';

interface ScreenTitleProps {
  overline: string;
  title: string;
  action?: ReactNode;
}

/** The header of a tab screen. */
export function ScreenTitle({ overline, title, action }: ScreenTitleProps): ReactNode {
  const { hasLargeText } = useLayout();
  return (
    <View style={[styles.head, !hasLargeText && styles.row]}>
      <View style={!hasLargeText && styles.text}>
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
  head: { gap: space.s8, paddingTop: space.s4 },
  row: { flexDirection: 'row', alignItems: 'flex-end' },
  text: { flex: 1 },
});
