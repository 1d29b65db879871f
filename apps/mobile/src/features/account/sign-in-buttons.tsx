import { disabledOpacity, space } from '@ramak/tokens';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useApp } from '@/application/app';
import { SIGN_IN_BUTTON_SIZES } from '@/infrastructure/ports/sign-in';
import { Banner } from '@/shared/components/status/banner';
import type { AuthProvider } from '@/shared/core/profile';
import { useTranslation } from '@/shared/i18n/use-translation';
import { useColors } from '@/shared/theme/colors';
import { useLayout } from '@/shared/theme/use-layout';

interface SignInButtonsProps {
  isBusy: boolean;
  onPress: (provider: AuthProvider) => void;
}

export function SignInButtons({ isBusy, onPress }: SignInButtonsProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { google, apple } = useApp().signInProviders;
  const columnWidth = useWindowDimensions().width - 2 * useLayout().gutter;
  const size = columnWidth >= SIGN_IN_BUTTON_SIZES.wide.width ? 'wide' : 'standard';

  if (!google && !apple) return <Banner kind="info" message={t('account.unavailable')} />;
  return (
    <>
      {!google && <Banner kind="info" message={t('account.googleUnavailable')} />}
      {isBusy && <ActivityIndicator aria-label={t('account.signingIn')} color={colors.accent} />}
      <View style={[styles.buttons, isBusy && styles.busy]}>
        {apple && <apple.Button size={size} onPress={() => onPress('apple')} />}
        {google && <google.Button size={size} onPress={() => onPress('google')} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { alignItems: 'center', gap: space.s8 },
  busy: { opacity: disabledOpacity },
});
