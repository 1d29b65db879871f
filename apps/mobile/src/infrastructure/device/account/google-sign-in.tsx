import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { GoogleOneTapSignIn, GoogleSignInButton } from 'react-native-nitro-google-signin';
import type { ErrorLog } from '@/infrastructure/ports/error-log';
import type { GoogleSignIn, SignInButtonProps } from '@/infrastructure/ports/sign-in';
import { useScheme } from '@/shared/theme/colors';

interface ClientIds {
  webClientId: string;
  iosClientId: string;
}

function Button({ size, onPress }: SignInButtonProps): ReactNode {
  const scheme = useScheme();
  return (
    <GoogleSignInButton
      size={size}
      colorScheme={scheme}
      disabled={false}
      // By default, the button would sign in without the server's nonce.
      signInBehavior="none"
      onPress={onPress}
    />
  );
}

export function createGoogleSignIn(clientIds: ClientIds, errorLog: ErrorLog): GoogleSignIn {
  return {
    Button,

    async identify(nonce) {
      try {
        GoogleOneTapSignIn.configure({ ...clientIds, nonce });
        await GoogleOneTapSignIn.checkPlayServices();
        const { type, data } = await GoogleOneTapSignIn.presentExplicitSignIn();
        if (data) return { outcome: 'identified', credential: { idToken: data.idToken } };
        return { outcome: type === 'cancelled' ? 'cancelled' : 'failed' };
      } catch (error) {
        errorLog.record('sign in with Google', error);
        // The library's native errors arrive without a code that tells them apart.
        return { outcome: 'failed' };
      }
    },

    signOut: () => GoogleOneTapSignIn.signOut(),

    async revokeAccess() {
      // After a launch, iOS has no current user until `signIn` restores one. It shows no sheet.
      if (Platform.OS === 'ios') {
        GoogleOneTapSignIn.configure(clientIds);
        await GoogleOneTapSignIn.signIn();
      }
      const current = GoogleOneTapSignIn.getCurrentUser();
      if (current) await GoogleOneTapSignIn.revokeAccess(current.user.id);
    },
  };
}
