import { disabledOpacity, pressedScale } from '@ramak/tokens';
import { createContext, use, useState, type ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useColors } from '@/shared/theme/colors';

/** The pressed style for a control whose content covers its background. */
export const PRESSED_SCALE: ViewStyle = { transform: [{ scale: pressedScale }] };

/** Is told of a press on any control inside. */
export const PressListener = createContext<(() => void) | null>(null);

interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** What a screen reader says. */
  label: string;
  style?: StyleProp<ViewStyle>;
  /** The default fills the control with the `well` colour. */
  pressedStyle?: StyleProp<ViewStyle>;
}

/** The base of every control, with its spoken label and pressed, disabled and focused styles. */
export function Touchable({
  label,
  style,
  pressedStyle,
  disabled,
  onPress,
  ...rest
}: TouchableProps): ReactNode {
  const colors = useColors();
  const onAnyPress = use(PressListener);
  const [hasKeyboardFocus, setHasKeyboardFocus] = useState(false);

  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={(event) => {
        onAnyPress?.();
        onPress?.(event);
      }}
      onFocus={() => setHasKeyboardFocus(true)}
      onBlur={() => setHasKeyboardFocus(false)}
      style={({ pressed }) => [
        style,
        pressed && (pressedStyle ?? { backgroundColor: colors.well }),
        disabled && { opacity: disabledOpacity },
        hasKeyboardFocus && { outlineStyle: 'solid', outlineWidth: 2, outlineColor: colors.accent },
      ]}
      {...rest}
    />
  );
}
