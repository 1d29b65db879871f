import { corners, durationsMs, sizes, space, textScaleLimits } from '@ramak/tokens';
import { useState, type ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslation } from '@/shared/i18n/use-translation';
import { raisedSurface, useColors } from '@/shared/theme/colors';
import { RoundButton } from '../controls/round-button';
import { Text, TextScaleLimit } from '../display/text';
import { FieldScrollView } from './field-scroll-view';
import { OverlayFrame } from './overlay-frame';
import type { Overlay } from './use-overlay';

const RISE = 96;
const DRAG_TO_CLOSE = 80;

interface SheetProps {
  overlay: Overlay;
  title: string;
  /** Pinned under the scrolling content. */
  action?: ReactNode;
  /** Replaces plain closing when the student dismisses the sheet. It must close the overlay itself. */
  onClose?: () => void;
  /** Mounted only while the sheet shows, so a form inside starts afresh each time. */
  children: ReactNode;
}

export function Sheet({ overlay, onClose, ...panel }: SheetProps): ReactNode {
  const close = onClose ?? ((): void => void overlay.close());
  return (
    <OverlayFrame
      overlay={overlay}
      durationMs={durationsMs.sheet}
      rise={RISE}
      onRequestClose={close}
      style={styles.frame}
    >
      <Panel onClose={close} {...panel} />
    </OverlayFrame>
  );
}

function Panel({
  title,
  action,
  onClose,
  children,
}: Omit<SheetProps, 'overlay'> & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const [dragged] = useState(() => new Animated.Value(0));

  const drag = Gesture.Pan()
    .runOnJS(true)
    .onUpdate(({ translationY }) => dragged.setValue(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > DRAG_TO_CLOSE) onClose();
      else dragged.setValue(0);
    });

  return (
    <Animated.View
      aria-modal
      style={[
        raisedSurface(colors),
        styles.panel,
        { paddingBottom: insets.bottom + space.s12, transform: [{ translateY: dragged }] },
      ]}
    >
      <GestureDetector gesture={drag}>
        <View collapsable={false} style={styles.handle}>
          <View style={[styles.grip, { backgroundColor: colors.edge }]} />
          <TextScaleLimit value={textScaleLimits.bar}>
            <Text kind="heading" role="heading" numberOfLines={2} style={styles.title}>
              {title}
            </Text>
          </TextScaleLimit>
        </View>
      </GestureDetector>
      <View style={styles.close}>
        <RoundButton icon="close" label={t('common.close')} onPress={onClose} />
      </View>

      <FieldScrollView contentStyle={styles.content}>{children}</FieldScrollView>
      {action && (
        <TextScaleLimit value={textScaleLimits.bar}>
          <View style={styles.content}>{action}</View>
        </TextScaleLimit>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'flex-end' },
  panel: {
    width: '100%',
    maxWidth: sizes.sheet,
    maxHeight: '90%',
    borderBottomWidth: 0,
    borderTopLeftRadius: corners.sheet,
    borderTopRightRadius: corners.sheet,
  },
  handle: { gap: space.s12, paddingHorizontal: space.s20, paddingVertical: space.s8 },
  grip: { alignSelf: 'center', width: 38, height: 4, borderRadius: 2, opacity: 0.5 },
  title: { marginRight: sizes.target },
  close: { position: 'absolute', top: space.s16, right: space.s8 },
  content: { gap: space.s12, paddingHorizontal: space.s20, paddingVertical: space.s8 },
});
