/** Imitations of the providers' native buttons, which neither a browser nor Expo Go can draw. */
import { corners, space } from '@ramak/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { SIGN_IN_BUTTON_SIZES, type SignInButtonProps } from '@/infrastructure/ports/sign-in';
import { Touchable } from '@/shared/components/controls/touchable';
import { useTranslation } from '@/shared/i18n/use-translation';
import { useScheme } from '@/shared/theme/colors';

interface Look {
  fill: string;
  border: string;
  text: string;
}

const GOOGLE_LOOKS = {
  light: { fill: '#FFFFFF', border: '#747775', text: '#1F1F1F' },
  dark: { fill: '#131314', border: '#8E918F', text: '#E3E3E3' },
};
const APPLE_LOOKS = {
  light: { fill: '#000000', border: '#000000', text: '#FFFFFF' },
  dark: { fill: '#FFFFFF', border: '#FFFFFF', text: '#000000' },
};

export function GoogleButton(props: SignInButtonProps): ReactNode {
  return (
    <ProviderButton name="Google" look={GOOGLE_LOOKS[useScheme()]} {...props}>
      <G fill="none" strokeWidth={4}>
        <Path d="M18.2 5.5A9 9 0 0 0 3.9 8" stroke="#EA4335" />
        <Path d="M3.9 8a9 9 0 0 0 0 8" stroke="#FBBC05" />
        <Path d="M3.9 16a9 9 0 0 0 14 2.8" stroke="#34A853" />
        <Path d="M17.9 18.8A9 9 0 0 0 21 12.2h-9" stroke="#4285F4" />
      </G>
    </ProviderButton>
  );
}

export function AppleButton(props: SignInButtonProps): ReactNode {
  const look = APPLE_LOOKS[useScheme()];
  return (
    <ProviderButton name="Apple" look={look} {...props}>
      <G fill={look.text}>
        <Path d="M12 5.5C11.8 3 14 .6 16.5.5 16.8 3 14.6 5.6 12 5.5z" />
        <Path d="M12.2 7C10.5 7 9.5 6 7.8 6 5 6 2.8 8.5 2.8 12.4 2.8 17 6 22.5 8.4 22.5c1.5 0 2.2-1 3.9-1s2.2 1 3.9 1c2.2 0 4.2-3.6 5-5.8-3.6-1.5-4-6.3-.6-8.5C19.5 6.8 18 6 16.4 6 14.6 6 13.5 7 12.2 7z" />
      </G>
    </ProviderButton>
  );
}

interface ProviderButtonProps extends SignInButtonProps {
  name: string;
  look: Look;
  /** The provider's logo, in a 24 × 24 view box. */
  children: ReactNode;
}

function ProviderButton({ name, look, size, onPress, children }: ProviderButtonProps): ReactNode {
  const { language } = useTranslation();
  const label = language === 'tr' ? `${name} ile giriş yap` : `Sign in with ${name}`;
  return (
    <Touchable
      label={label}
      onPress={onPress}
      style={[
        styles.button,
        SIGN_IN_BUTTON_SIZES[size],
        { backgroundColor: look.fill, borderColor: look.border },
      ]}
      pressedStyle={styles.pressed}
    >
      <Svg width={20} height={20} viewBox="0 0 24 24">
        {children}
      </Svg>
      <Text allowFontScaling={false} style={[styles.label, { color: look.text }]}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s12,
    borderWidth: 1,
    borderRadius: corners.badge,
  },
  pressed: { opacity: 0.7 },
  label: { fontSize: 16, fontWeight: '600' },
});
