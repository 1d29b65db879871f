import { durationsMs } from '@ramak/tokens';
import { useEffect, useState, type ReactNode } from 'react';
import { Animated, type ViewProps } from 'react-native';
import { easeOut } from '@/shared/theme/motion';

export function FadeIn({
  delayMs = 0,
  style,
  ...rest
}: ViewProps & { delayMs?: number }): ReactNode {
  const [opacity] = useState(() => new Animated.Value(0));

  useEffect(() => {
    const fade = Animated.timing(opacity, {
      toValue: 1,
      delay: delayMs,
      duration: durationsMs.fade,
      easing: easeOut,
      useNativeDriver: true,
    });
    fade.start();
    return () => fade.stop();
  }, [opacity, delayMs]);

  return <Animated.View style={[style, { opacity }]} {...rest} />;
}
