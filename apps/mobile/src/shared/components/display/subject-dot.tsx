import { corners, subjectColors } from '@ramak/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** A subject's colour, to stand beside its name. */
export function SubjectDot({ subjectId }: { subjectId: number }): ReactNode {
  const backgroundColor = subjectColors[(subjectId - 1) % subjectColors.length];

  return <View style={[styles.dot, { backgroundColor }]} />;
}

const styles = StyleSheet.create({
  dot: { width: 10, height: 10, borderRadius: corners.round },
});
