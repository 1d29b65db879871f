import { durationsMs, sizes, space } from '@ramak/tokens';
import { useIsFocused } from 'expo-router';
import { createContext, use, useCallback, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { raisedSurface, useColors } from '@/shared/theme/colors';
import { FadeIn } from '../display/fade-in';
import { Text } from '../display/text';
import { useAnnouncement } from '../status/use-announcement';

type ShowToast = (message: string) => void;

const MessageContext = createContext<string | null>(null);
const ShowContext = createContext<ShowToast | null>(null);

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  // An object, so that showing the same message again restarts the timer.
  const [toast, setToast] = useState<{ message: string } | null>(null);
  const show = useCallback((message: string) => setToast({ message }), []);
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(null), durationsMs.toast);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ShowContext value={show}>
      <MessageContext value={toast?.message ?? null}>{children}</MessageContext>
    </ShowContext>
  );
}

export function useToast(): ShowToast {
  const show = use(ShowContext);
  if (!show) throw new Error('useToast needs a ToastProvider above it.');
  return show;
}

/** Each screen draws the toast itself, since on iOS a modal screen hides whatever the root draws. */
export function ToastOutlet(): ReactNode {
  const colors = useColors();
  const message = use(MessageContext);
  const isFocused = useIsFocused();
  if (message === null || !isFocused) return null;

  return (
    <FadeIn key={message} style={styles.layer}>
      <View style={[raisedSurface(colors), styles.toast, { backgroundColor: colors.text }]}>
        <Text kind="small" color="page" isCentered>
          {message}
        </Text>
      </View>
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    left: space.s20,
    right: space.s20,
    bottom: space.s12,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    justifyContent: 'center',
    minHeight: sizes.target,
    paddingHorizontal: space.s20,
    paddingVertical: space.s8,
    borderRadius: sizes.target / 2,
    borderWidth: 0,
  },
});
