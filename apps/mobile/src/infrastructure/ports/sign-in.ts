import type { ComponentType } from 'react';

/** Google's button comes in these fixed sizes, and Apple's must be no smaller. */
export const SIGN_IN_BUTTON_SIZES = {
  wide: { width: 312, height: 48 },
  standard: { width: 230, height: 48 },
};

export interface SignInButtonProps {
  size: keyof typeof SIGN_IN_BUTTON_SIZES;
  onPress: () => void;
}

export interface Credential {
  idToken: string;
  /** Only from Apple, whose token holds no name. */
  displayName?: string;
}

export type ProviderAnswer =
  | { outcome: 'identified'; credential: Credential; appleUser?: string }
  | { outcome: 'cancelled' }
  | { outcome: 'failed' };

export interface SignInProvider {
  /** The provider's own button, as its brand rules ask. */
  Button: ComponentType<SignInButtonProps>;
  /** Opens the provider's sheet. The token that it gives carries the nonce. */
  identify: (nonce: string) => Promise<ProviderAnswer>;
}

export interface GoogleSignIn extends SignInProvider {
  signOut: () => Promise<void>;
  /** Removes Ramak from the Google account, and the e-mail address from this phone. */
  revokeAccess: () => Promise<void>;
}

export interface AppleSignIn extends SignInProvider {
  /** Opens Apple's sheet for a code with which the server removes Ramak from the Apple account. */
  authorizeRevoking: () => Promise<{ appleCode?: string } | 'cancelled'>;
  /** Whether this user has removed Ramak in Apple's settings, also while the app was closed. */
  isRevoked: (appleUser: string) => Promise<boolean>;
  /** Reports that the student removed Ramak in Apple's settings. Returns an unsubscribe function. */
  onRevoked: (listener: () => void) => () => void;
}

/** A provider is `null` where the platform lacks it, or the build's settings leave it out. */
export interface SignInProviders {
  google: GoogleSignIn | null;
  apple: AppleSignIn | null;
}

/** Keeps the session token in the phone's secure storage. */
export interface SessionToken {
  /** A token that cannot be read counts as none. */
  read: () => Promise<string | null>;
  save: (token: string) => Promise<void>;
  erase: () => Promise<void>;
}
