import { sizes, space, textScaleLimits } from '@ramak/tokens';
import { useIsFocused, useScrollToTop } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useRef, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors, useScheme } from '@/shared/theme/colors';
import { useLayout } from '@/shared/theme/use-layout';
import { ButtonHeight } from '../controls/button';
import { DoubleTapGuard } from '../controls/double-tap-guard';
import { DialogHost } from '../dialogs/dialog-host';
import { TextScaleLimit } from '../display/text';
import { ToastOutlet } from '../overlays/toast';

const ACTION_HEIGHT = 52;

interface ScreenProps {
  /** Omit it for a tab screen, whose bottom safe area is handled by the tab bar. */
  topBar?: ReactNode;
  /** The primary action, pinned above the tab bar, the home bar or the keyboard. */
  actions?: ReactNode;
  children: ReactNode;
}

export function Screen({ topBar, actions, children }: ScreenProps): ReactNode {
  const colors = useColors();
  const scheme = useScheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const safeArea = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: topBar ? insets.bottom : 0,
  };

  return (
    <View style={[styles.fill, safeArea, { backgroundColor: colors.page }]}>
      {isFocused && <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />}
      {/* Android draws edge to edge, so its window no longer shrinks for the keyboard either. */}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {topBar}
        <View style={styles.fill}>
          {children}
          <ToastOutlet />
        </View>
        {actions && <ActionBar>{actions}</ActionBar>}
      </KeyboardAvoidingView>
      <DialogHost />
    </View>
  );
}

function ActionBar({ children }: { children: ReactNode }): ReactNode {
  const column = useColumnStyle();
  return (
    <TextScaleLimit value={textScaleLimits.bar}>
      <ButtonHeight value={ACTION_HEIGHT}>
        <DoubleTapGuard style={[column, styles.actions]}>{children}</DoubleTapGuard>
      </ButtonHeight>
    </TextScaleLimit>
  );
}

interface ColumnProps {
  /** Takes the whole width of a wide tablet, for two panes. */
  hasPanes?: boolean;
  children: ReactNode;
}

/** A screen's scrolling content, centred on a tablet. */
export function Column({ hasPanes, children }: ColumnProps): ReactNode {
  const column = useColumnStyle();
  const { hasTwoPanes } = useLayout();
  const scrollView = useRef<ScrollView>(null);
  useScrollToTop(scrollView);

  return (
    <ScrollView
      ref={scrollView}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[column, styles.content, hasPanes && hasTwoPanes && styles.wide]}
    >
      {children}
    </ScrollView>
  );
}

/** The style of a `Column`, for a list that scrolls by itself. */
export function useColumnStyle(): ViewStyle {
  const { gutter } = useLayout();
  return {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.column,
    gap: space.s12,
    paddingHorizontal: gutter,
    paddingVertical: space.s12,
  };
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  actions: { gap: space.s8 },
  content: { flexGrow: 1 },
  wide: { maxWidth: '100%' },
});
