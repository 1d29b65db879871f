import { Platform } from 'react-native';
import { z } from 'zod';
import type { ProviderAnswer, SignInProviders } from '@/infrastructure/ports/sign-in';
import type { AuthProvider } from '@/shared/core/profile';
import { postJson } from './post-json';
import { AppleButton, GoogleButton } from './provider-buttons';

const issuerReply = z.object({ idToken: z.string() });

/** Providers that open no sheet. Their tokens come from the dev server's issuer, if it is running. */
export function createTestLogins(devServerUrl: string | null): SignInProviders {
  async function identify(provider: AuthProvider, nonce: string): Promise<ProviderAnswer> {
    if (devServerUrl === null) return { outcome: 'identified', credential: { idToken: nonce } };
    try {
      const reply = await postJson(`${devServerUrl}/dev/id-token`, { provider, nonce });
      return { outcome: 'identified', credential: issuerReply.parse(reply) };
    } catch (error) {
      console.warn('The dev server gave no identity token.', error);
      return { outcome: 'failed' };
    }
  }

  const google: SignInProviders['google'] = {
    Button: GoogleButton,
    identify: (nonce) => identify('google', nonce),
    signOut: () => Promise.resolve(),
    revokeAccess: () => Promise.resolve(),
  };
  const apple: SignInProviders['apple'] = {
    Button: AppleButton,
    identify: (nonce) => identify('apple', nonce),
    authorizeRevoking: () => Promise.resolve({}),
    isRevoked: () => Promise.resolve(false),
    onRevoked: () => () => undefined,
  };
  return { google, apple: Platform.OS === 'android' ? null : apple };
}
