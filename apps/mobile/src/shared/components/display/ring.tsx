import { durationsMs, space, typeScale } from '@ramak/tokens';
import { useEffect, useState, type ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import type { Progress } from '@/shared/core/question';
import { useTranslation } from '@/shared/i18n/use-translation';
import { useColors } from '@/shared/theme/colors';
import { easeOut, useReducedMotion } from '@/shared/theme/motion';
import { useLayout } from '@/shared/theme/use-layout';
import { Text } from './text';

const SIZE = 96;
const STROKE = 8;
const CENTER = SIZE / 2;
const RADIUS = (SIZE - STROKE) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CHARACTERS_THAT_FIT = 6;

interface RingProps extends Progress {
  /** Where the ring starts before it moves to `completed`. */
  completedBefore?: number;
}

export function Ring({ completed, total, completedBefore = completed }: RingProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { hasLargeText } = useLayout();
  const fractionOf = (count: number): number => (total === 0 ? 0 : count / total);
  const fraction = useAnimatedNumber(fractionOf(completed), fractionOf(completedBefore));
  const count = `${completed}/${total}`;
  const fontSize = typeScale.heading.fontSize * Math.min(1, CHARACTERS_THAT_FIT / count.length);
  const circle = { cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth: STROKE, fill: 'none' };

  return (
    <View
      accessible
      role="img"
      aria-label={t('common.closedOf', { completed, total })}
      style={styles.row}
    >
      <Svg width={SIZE} height={SIZE}>
        <Circle {...circle} stroke={colors.rule} />
        {fraction > 0 && (
          <Circle
            {...circle}
            stroke={colors.accent}
            strokeLinecap="round"
            strokeDasharray={[fraction * CIRCUMFERENCE, CIRCUMFERENCE]}
            transform={`rotate(-90 ${CENTER} ${CENTER})`}
          />
        )}
      </Svg>
      <View style={!hasLargeText && styles.inside}>
        <Text kind="heading" style={{ fontSize, lineHeight: 24 }}>
          {count}
        </Text>
        <Text kind="tag" color="textHint">
          {t('common.ringCaption')}
        </Text>
      </View>
    </View>
  );
}

function useAnimatedNumber(target: number, start: number): number {
  const reduceMotion = useReducedMotion();
  const [shown, setShown] = useState(start);
  const [animated] = useState(() => new Animated.Value(start));
  const isAtTarget = shown === target;

  useEffect(() => {
    if (isAtTarget) return;
    const listener = animated.addListener(({ value }) => setShown(value));
    const animation = Animated.timing(animated, {
      toValue: target,
      duration: durationsMs.ring,
      easing: easeOut,
      useNativeDriver: false,
    });
    animation.start();
    return () => {
      animation.stop();
      animated.removeListener(listener);
    };
  }, [animated, target, isAtTarget]);

  return reduceMotion ? target : shown;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.s12 },
  inside: { position: 'absolute', width: SIZE, alignItems: 'center' },
});
