import { corners, sizes, space, type ColorName } from '@ramak/tokens';
import { createContext, use, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useColors } from '@/shared/theme/colors';
import { Icon } from '../display/icon';
import type { IconName } from '../display/icon-names';
import { Text } from '../display/text';
import { PRESSED_SCALE, Touchable } from './touchable';

export type ButtonKind = 'solid' | 'soft' | 'outline' | 'plain' | 'destructive';

interface Look {
  text: ColorName;
  fill?: ColorName;
  pressedFill?: ColorName;
  border?: ColorName;
}

const looks: Record<ButtonKind, Look> = {
  solid: { text: 'onAccent', fill: 'accent', pressedFill: 'accentPressed' },
  soft: { text: 'accent', fill: 'accentTint' },
  outline: { text: 'text', border: 'edge' },
  plain: { text: 'accent' },
  destructive: { text: 'error', fill: 'errorTint' },
};

export const ButtonHeight = createContext(sizes.control);

interface ButtonProps {
  label: string;
  onPress: () => void;
  kind?: ButtonKind;
  icon?: IconName;
  /** For a label that repeats on a screen, such as "Remove". */
  spokenLabel?: string;
  isBusy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  kind = 'solid',
  icon,
  spokenLabel,
  isBusy,
  disabled,
  style,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const minHeight = use(ButtonHeight);
  const look = looks[kind];

  return (
    <Touchable
      label={spokenLabel ?? label}
      aria-busy={isBusy}
      disabled={disabled}
      onPress={() => {
        if (!isBusy) onPress();
      }}
      style={[
        styles.button,
        { minHeight },
        look.fill && { backgroundColor: colors[look.fill] },
        look.border && { borderWidth: 1, borderColor: colors[look.border] },
        style,
      ]}
      pressedStyle={[PRESSED_SCALE, { backgroundColor: colors[look.pressedFill ?? 'well'] }]}
    >
      {isBusy && (
        <View aria-hidden>
          <ActivityIndicator color={colors[look.text]} />
        </View>
      )}
      {!isBusy && icon && <Icon name={icon} color={look.text} />}
      <Text kind="strong" color={look.text} isCentered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s8,
    minWidth: sizes.target,
    paddingHorizontal: space.s12,
    paddingVertical: space.s4,
    borderRadius: corners.control,
  },
  label: { flexShrink: 1 },
});
