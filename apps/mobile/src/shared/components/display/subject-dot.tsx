import { corners, subjectColors } from '@ramak/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '@/shared/theme/colors';

/** A subject's colour, to stand beside its name. A subject that is not saved yet has a hollow dot. */
export function SubjectDot({ subjectId }: { subjectId: number | null }): ReactNode {
  const colors = useColors();
  const look =
    subjectId === null
      ? { borderWidth: 1, borderColor: colors.edge }
      : { backgroundColor: subjectColors[(subjectId - 1) % subjectColors.length] };

  return <View style={[styles.dot, look]} />;
}

const styles = StyleSheet.create({
  dot: { width: 10, height: 10, borderRadius: corners.round },
});
