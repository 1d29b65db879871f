import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

const DOUBLE_TAP_MS = 300;

/**
 * Controls that have just appeared under a finger ignore the second half of a double tap. They
 * count as new when the screen gains focus, and whenever `step` changes.
 */
export function DoubleTapGuard({
  step = 0,
  style,
  ...rest
}: ViewProps & { step?: number }): ReactNode {
  const [settledStep, setSettledStep] = useState<number | null>(null);

  useFocusEffect(
    useCallback(() => {
      const timer = setTimeout(() => setSettledStep(step), DOUBLE_TAP_MS);
      return () => {
        clearTimeout(timer);
        setSettledStep(null);
      };
    }, [step]),
  );

  return (
    <View
      // Otherwise it has a native view only while it ignores taps. Each change would then move its
      // children to another native parent, which closes an open sheet among them.
      collapsable={false}
      style={[style, { pointerEvents: settledStep === step ? 'auto' : 'none' }]}
      {...rest}
    />
  );
}
