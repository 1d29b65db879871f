import { corners, durationsMs, sizes, space } from '@ramak/tokens';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { raisedSurface, useColors } from '@/shared/theme/colors';
import { IconDisc } from '../display/icon';
import type { IconName } from '../display/icon-names';
import { Text } from '../display/text';
import { OverlayFrame } from '../overlays/overlay-frame';
import type { Overlay } from '../overlays/use-overlay';

interface DialogProps {
  overlay: Overlay;
  icon: IconName;
  title: string;
  isDestructive?: boolean;
  actions: ReactNode;
  /** Without it, a tap beside the dialog and Android's Back do nothing. */
  onRequestClose?: () => void;
  children: ReactNode;
}

/** The frame that `ConfirmDialog` and `ProgressDialog` share. */
export function Dialog({
  overlay,
  icon,
  title,
  isDestructive,
  actions,
  onRequestClose = () => undefined,
  children,
}: DialogProps): ReactNode {
  const colors = useColors();

  return (
    <OverlayFrame
      overlay={overlay}
      durationMs={durationsMs.fade}
      rise={0}
      onRequestClose={onRequestClose}
      style={styles.frame}
    >
      <View aria-modal style={[raisedSurface(colors), styles.dialog]}>
        <IconDisc
          name={icon}
          size={40}
          color={isDestructive ? 'error' : 'accent'}
          fill={isDestructive ? 'errorTint' : 'accentTint'}
        />
        <Text kind="heading" role="heading">
          {title}
        </Text>
        <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
        {actions}
      </View>
    </OverlayFrame>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', padding: space.s20 },
  dialog: {
    width: '100%',
    maxWidth: sizes.dialog,
    maxHeight: '90%',
    gap: space.s12,
    padding: space.s20,
    borderRadius: corners.sheet,
  },
  content: { gap: space.s12, paddingBottom: space.s4 },
});
