import { corners, sizes, space, textScaleLimits } from '@ramak/tokens';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useColors } from '@/shared/theme/colors';
import { Icon } from '../display/icon';
import type { IconName } from '../display/icon-names';
import { Text, TextScaleLimit } from '../display/text';
import { Touchable } from './touchable';

interface ToolButtonProps {
  icon: IconName;
  caption: string;
  /** For a caption that says too little without the screen. */
  spokenLabel?: string;
  onPress: () => void;
  isActive?: boolean;
  isBusy?: boolean;
  disabled?: boolean;
}

/** An icon over its caption. */
export function ToolButton({
  icon,
  caption,
  spokenLabel,
  onPress,
  isActive,
  isBusy,
  disabled,
}: ToolButtonProps): ReactNode {
  const colors = useColors();
  return (
    <Touchable
      label={spokenLabel ?? caption}
      aria-selected={isActive}
      aria-busy={isBusy}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, isActive && { backgroundColor: colors.accentTint }]}
    >
      {isBusy ? (
        <ActivityIndicator color={colors.accent} style={styles.spinner} />
      ) : (
        <Icon name={icon} color={isActive ? 'accent' : 'text'} />
      )}
      <TextScaleLimit value={textScaleLimits.figure}>
        <Text kind="tag" color={isActive ? 'accent' : 'textMuted'}>
          {caption}
        </Text>
      </TextScaleLimit>
    </Touchable>
  );
}

export function ToolRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <View role="toolbar" style={styles.row}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  // No `flexGrow`: on a phone it would stretch a parent that has no width of its own.
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: sizes.control,
    minHeight: sizes.control,
    padding: space.s4,
    borderRadius: corners.control,
  },
  spinner: { height: sizes.icon },
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-around' },
});
