import { corners, sizes, space } from '@ramak/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '@/shared/theme/colors';
import { Icon } from '../display/icon';
import type { IconName } from '../display/icon-names';
import { Text } from '../display/text';
import { Touchable } from './touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Omit it for a chip that is a button and not a toggle. */
  isOn?: boolean;
  count?: number;
  icon?: IconName;
  /** Stands before the label, as a subject's dot does. */
  marker?: ReactNode;
  disabled?: boolean;
}

export function Chip({
  label,
  onPress,
  isOn,
  count,
  icon,
  marker,
  disabled,
}: ChipProps): ReactNode {
  const colors = useColors();
  const shownIcon = isOn ? 'tick' : icon;

  return (
    <Touchable
      role={isOn === undefined ? 'button' : 'checkbox'}
      label={count === undefined ? label : `${label}, ${count}`}
      aria-checked={isOn}
      disabled={disabled}
      onPress={onPress}
      style={[
        styles.chip,
        isOn
          ? { backgroundColor: colors.accentTint, borderColor: colors.accent }
          : { backgroundColor: colors.card, borderColor: colors.rule },
      ]}
    >
      {shownIcon && <Icon name={shownIcon} color="accent" size={sizes.smallIcon} />}
      {marker}
      <Text kind="small" color={isOn ? 'accent' : 'text'} style={styles.label}>
        {label}
      </Text>
      {count !== undefined && (
        <Text kind="count" color={isOn ? 'accent' : 'textHint'}>
          {count}
        </Text>
      )}
    </Touchable>
  );
}

/** Chips that wrap, as in a form. */
export function ChipWrap({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.wrap}>{children}</View>;
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: sizes.target,
    minWidth: sizes.target,
    // What the gutters leave of a screen that is 320 wide.
    maxWidth: 280,
    paddingHorizontal: 14,
    borderRadius: corners.round,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s8 },
});
