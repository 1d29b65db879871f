import { corners, sizes } from '@ramak/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { raisedSurface, useColors } from '@/shared/theme/colors';

/** A floating pill of round buttons. */
export function ToolTray({ children }: { children: ReactNode }): ReactNode {
  const colors = useColors();
  return (
    <View role="toolbar" style={[raisedSurface(colors), styles.tray]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  tray: {
    flexDirection: 'row',
    alignItems: 'center',
    height: sizes.bar,
    paddingHorizontal: 5,
    borderRadius: corners.round,
  },
});
