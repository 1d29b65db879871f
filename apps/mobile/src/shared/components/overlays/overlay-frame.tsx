import { useEffect, useState, type ReactNode } from 'react';
import {
  Animated,
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Platform,
  Pressable,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { useColors } from '@/shared/theme/colors';
import { easeOut, useReducedMotion } from '@/shared/theme/motion';
import { CanShowKeyboard } from '../controls/text-field';
import type { Overlay } from './use-overlay';

interface OverlayFrameProps {
  overlay: Overlay;
  durationMs: number;
  /** How far the content rises as it fades in. */
  rise: number;
  /** The scrim was tapped, or Android's back button pressed. */
  onRequestClose: () => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** What sheets and dialogs share: the modal window, the scrim, the fade and the room for the keyboard. */
export function OverlayFrame(props: OverlayFrameProps): ReactNode {
  const { overlay, onRequestClose } = props;
  const phase = useStore(overlay.phase);
  // A modal that is unmounted reports no dismissal.
  useEffect(() => overlay.onDismissed, [overlay]);

  function onDismiss(): void {
    // The overlay may have been opened again since the dismissal began.
    if (overlay.phase.getState() === 'dismissing') overlay.onDismissed();
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={phase === 'open' || phase === 'fading'}
      onRequestClose={onRequestClose}
      onDismiss={onDismiss}
    >
      {/* A modal is a window of its own on Android, outside the app's gesture root. */}
      <GestureHandlerRootView onAccessibilityEscape={onRequestClose}>
        <FadingContent {...props} />
      </GestureHandlerRootView>
    </Modal>
  );
}

function FadingContent({
  overlay,
  durationMs,
  rise,
  onRequestClose,
  style,
  children,
}: OverlayFrameProps): ReactNode {
  const colors = useColors();
  const reduceMotion = useReducedMotion();
  const [visibility] = useState(() => new Animated.Value(0));
  // Android shows no keyboard for a field that takes focus before its modal's window has.
  const [canShowKeyboard, setCanShowKeyboard] = useState(Platform.OS !== 'android');
  const phase = useStore(overlay.phase);

  useEffect(() => {
    if (phase === 'dismissing' || phase === 'closed') return;
    const toValue = phase === 'open' ? 1 : 0;
    const fade = Animated.timing(visibility, {
      toValue,
      duration: durationMs,
      easing: easeOut,
      useNativeDriver: true,
    });
    fade.start(({ finished }) => {
      if (finished && phase === 'open') setCanShowKeyboard(true);
      if (finished && phase === 'fading') overlay.onFadedOut();
    });
  }, [phase, visibility, durationMs, overlay]);

  // A tap that was meant to dismiss the keyboard must not also discard what was typed.
  function tapScrim(): void {
    if (Keyboard.isVisible()) Keyboard.dismiss();
    else onRequestClose();
  }

  const translateY = visibility.interpolate({
    inputRange: [0, 1],
    outputRange: [reduceMotion ? 0 : rise, 0],
  });

  return (
    <Animated.View
      // Android would fade each view by itself, and a photo would show through its covers.
      needsOffscreenAlphaCompositing
      style={[
        styles.fill,
        { opacity: visibility, backgroundColor: colors.scrim },
        phase !== 'open' && styles.ignoresTouches,
      ]}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <Animated.View style={[styles.fill, style, { transform: [{ translateY }] }]}>
          <Pressable aria-hidden onPress={tapScrim} style={StyleSheet.absoluteFill} />
          <CanShowKeyboard value={canShowKeyboard}>{children}</CanShowKeyboard>
        </Animated.View>
      </KeyboardAvoidingView>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  ignoresTouches: { pointerEvents: 'none' },
});
