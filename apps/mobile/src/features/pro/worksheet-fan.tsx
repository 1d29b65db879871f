import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PageDrawing } from '@/shared/components/display/page-drawing';

/** Three printed worksheets, fanned out. */
export function WorksheetFan(): ReactNode {
  return (
    <View aria-hidden style={styles.fan}>
      <View style={styles.left}>
        <PageDrawing width={62} />
      </View>
      <View style={styles.right}>
        <PageDrawing width={62} />
      </View>
      <View>
        <PageDrawing width={70} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fan: { width: 180, height: 104, alignItems: 'center' },
  left: { position: 'absolute', top: 11, left: 9, transform: [{ rotate: '-12deg' }] },
  right: { position: 'absolute', top: 11, right: 9, transform: [{ rotate: '12deg' }] },
});
