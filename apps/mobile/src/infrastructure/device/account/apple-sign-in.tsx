import { corners } from '@ramak/tokens';
import * as Apple from 'expo-apple-authentication';
import type { ReactNode } from 'react';
import type { ErrorLog } from '@/infrastructure/ports/error-log';
import {
  SIGN_IN_BUTTON_SIZES,
  type AppleSignIn,
  type SignInButtonProps,
} from '@/infrastructure/ports/sign-in';
import { useScheme } from '@/shared/theme/colors';
import { errorCodeOf } from '../error-code';

function Button({ size, onPress }: SignInButtonProps): ReactNode {
  const { BLACK, WHITE } = Apple.AppleAuthenticationButtonStyle;
  const scheme = useScheme();
  return (
    <Apple.AppleAuthenticationButton
      buttonType={Apple.AppleAuthenticationButtonType.SIGN_IN}
      buttonStyle={scheme === 'dark' ? WHITE : BLACK}
      cornerRadius={corners.badge}
      onPress={onPress}
      style={SIGN_IN_BUTTON_SIZES[size]}
    />
  );
}

export function createAppleSignIn(errorLog: ErrorLog): AppleSignIn {
  // Apple gives a name only the first time, so it is kept in case the server then fails.
  const namesByUser = new Map<string, string>();

  return {
    Button,

    async identify(nonce) {
      try {
        const { identityToken, user, fullName } = await Apple.signInAsync({
          nonce,
          requestedScopes: [Apple.AppleAuthenticationScope.FULL_NAME],
        });
        if (identityToken === null) return { outcome: 'failed' };

        const name = fullName && Apple.formatFullName(fullName);
        if (name) namesByUser.set(user, name);
        const credential = { idToken: identityToken, displayName: namesByUser.get(user) };
        return { outcome: 'identified', credential, appleUser: user };
      } catch (error) {
        if (isCancel(error)) return { outcome: 'cancelled' };
        errorLog.record('sign in with Apple', error);
        return { outcome: 'failed' };
      }
    },

    async authorizeRevoking() {
      try {
        const { authorizationCode } = await Apple.signInAsync();
        return { appleCode: authorizationCode ?? undefined };
      } catch (error) {
        if (isCancel(error)) return 'cancelled';
        errorLog.record('ask Apple for a revocation code', error);
        return {};
      }
    },

    // NOT_FOUND proves nothing: it is also the answer when the check itself fails.
    isRevoked: async (appleUser) =>
      (await Apple.getCredentialStateAsync(appleUser)) ===
      Apple.AppleAuthenticationCredentialState.REVOKED,

    onRevoked(listener) {
      const subscription = Apple.addRevokeListener(listener);
      return () => subscription.remove();
    },
  };
}

function isCancel(error: unknown): boolean {
  return errorCodeOf(error) === 'ERR_REQUEST_CANCELED';
}
