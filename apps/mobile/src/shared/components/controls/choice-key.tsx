import { corners, sizes, space } from '@ramak/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useColors } from '@/shared/theme/colors';
import { useLayout } from '@/shared/theme/use-layout';
import { Text } from '../display/text';
import { Touchable } from './touchable';

interface ChoiceKeyProps {
  label: string;
  onPress: () => void;
  /** Omit it for a key that is a button and not a toggle. */
  isOn?: boolean;
  /** Stands before the label, as a subject's dot does. */
  marker?: ReactNode;
  textKind?: 'tag' | 'small' | 'heading';
  style?: StyleProp<ViewStyle>;
}

/** Unlike a chip, a key keeps its size when it is on, so its neighbours stay under the thumb. */
export function ChoiceKey({
  label,
  onPress,
  isOn,
  marker,
  textKind = 'small',
  style,
}: ChoiceKeyProps): ReactNode {
  const colors = useColors();
  const { hasLargeText } = useLayout();
  return (
    <Touchable
      role={isOn === undefined ? 'button' : 'checkbox'}
      label={label}
      aria-checked={isOn}
      onPress={onPress}
      style={[
        styles.key,
        isOn
          ? [styles.on, { backgroundColor: colors.accentTint, borderColor: colors.accent }]
          : { backgroundColor: colors.card, borderColor: colors.rule },
        style ?? (!hasLargeText && styles.third),
      ]}
    >
      {marker}
      <Text kind={textKind} color={isOn ? 'accent' : 'text'} isCentered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

/** Three keys to a row, or as many as fit in large text. */
export function KeyGrid({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.grid}>{children}</View>;
}

const styles = StyleSheet.create({
  key: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s4,
    minHeight: sizes.target,
    minWidth: sizes.target,
    maxWidth: '100%',
    paddingHorizontal: space.s4,
    borderRadius: corners.control,
    borderWidth: 1,
  },
  // The thicker border tells it apart without colour.
  on: { borderWidth: 2, paddingHorizontal: space.s4 - 1 },
  third: { flexBasis: '30%' },
  label: { flexShrink: 1 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s4 },
});
