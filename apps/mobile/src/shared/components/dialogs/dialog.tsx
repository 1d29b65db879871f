import { corners, durationsMs, sizes, space } from '@ramak/tokens';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useTranslation } from '@/shared/i18n/use-translation';
import { raisedSurface, useColors } from '@/shared/theme/colors';
import { Button } from '../controls/button';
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
  /** Buttons above Cancel. */
  actions?: ReactNode;
  /** Without it the dialog has no Cancel, and stays until the app closes it. */
  onCancel?: () => void;
  children: ReactNode;
}

/** Stops the student: `ConfirmDialog` and `ProgressDialog` are its two kinds. */
export function Dialog({
  overlay,
  icon,
  title,
  isDestructive,
  actions,
  onCancel,
  children,
}: DialogProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();

  // A stray tap beside the dialog answers a question with no, but never cancels a running job.
  function dismiss(): void {
    if (actions) onCancel?.();
  }

  return (
    <OverlayFrame
      overlay={overlay}
      durationMs={durationsMs.fade}
      rise={0}
      onRequestClose={dismiss}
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
        {onCancel && <Button kind="outline" label={t('common.cancel')} onPress={onCancel} />}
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
