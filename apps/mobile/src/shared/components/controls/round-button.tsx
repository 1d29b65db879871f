import { corners, sizes } from '@ramak/tokens';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useColors } from '@/shared/theme/colors';
import { Icon } from '../display/icon';
import type { IconName } from '../display/icon-names';
import { Touchable } from './touchable';

interface RoundButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  isActive?: boolean;
  disabled?: boolean;
  /** Drawn over the icon, such as the dot of the pen's colour. */
  children?: ReactNode;
}

export function RoundButton({
  icon,
  label,
  onPress,
  isActive,
  disabled,
  children,
}: RoundButtonProps): ReactNode {
  const colors = useColors();
  return (
    <Touchable
      label={label}
      aria-selected={isActive}
      disabled={disabled}
      onPress={onPress}
      style={[
        styles.button,
        isActive && { backgroundColor: colors.accentTint, borderColor: colors.accent },
      ]}
    >
      <Icon name={icon} color={isActive ? 'accent' : 'text'} />
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.target,
    height: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corners.round,
    borderWidth: 1,
    borderColor: 'transparent',
  },
});
