import { useRef, type ReactNode } from 'react';
import {
  ScrollView,
  View,
  type FocusEvent,
  type LayoutChangeEvent,
  type ViewStyle,
} from 'react-native';

interface FieldScrollViewProps {
  contentStyle: ViewStyle;
  children: ReactNode;
}

/** Keeps the focused field in view when the keyboard shrinks it, which iOS does not do itself. */
export function FieldScrollView({ contentStyle, children }: FieldScrollViewProps): ReactNode {
  const scrollView = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const focusedField = useRef<FocusEvent['target']>(null);

  function showFocusedField({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (!content.current) return;
    focusedField.current?.measureLayout(content.current, (_left, top, _width, height) => {
      const y = Math.min(top, top + height - layout.height);
      if (y > 0) scrollView.current?.scrollTo({ y });
    });
  }

  return (
    <ScrollView
      ref={scrollView}
      onLayout={showFocusedField}
      keyboardShouldPersistTaps="handled"
      // iOS animates the shrinking, and would limit the offset by the old height.
      scrollToOverflowEnabled
    >
      <View
        ref={content}
        onFocus={({ target }) => (focusedField.current = target)}
        onBlur={() => (focusedField.current = null)}
        style={contentStyle}
      >
        {children}
      </View>
    </ScrollView>
  );
}
