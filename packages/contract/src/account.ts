import { z } from 'zod';

export const nonceReply = z.object({ nonce: z.string().min(1) });
export type NonceReply = z.infer<typeof nonceReply>;

export const googleSignInRequest = z.object({ idToken: z.string().min(1) });
export type GoogleSignInRequest = z.infer<typeof googleSignInRequest>;

/** Apple's token holds no name. The phone learns it once, at the first sign-in. */
export const appleSignInRequest = googleSignInRequest.extend({
  displayName: z.string().optional(),
});
export type AppleSignInRequest = z.infer<typeof appleSignInRequest>;

export const accountReply = z.object({
  uid: z.string().min(1),
  displayName: z.string().nullable(),
  /** Present once the student has typed a name. The provider's then no longer replaces it. */
  isNameTyped: z.literal(true).optional(),
  isPro: z.boolean(),
});
export type AccountReply = z.infer<typeof accountReply>;

export const signInReply = accountReply.extend({ token: z.string().min(1) });
export type SignInReply = z.infer<typeof signInReply>;

export const nameRequest = accountReply.pick({ displayName: true });
export type NameRequest = z.infer<typeof nameRequest>;

/** `appleCode` is the authorization code of a fresh Apple sign-in, which revoking needs. */
export const deleteAccountRequest = z.object({ appleCode: z.string().min(1).optional() });
export type DeleteAccountRequest = z.infer<typeof deleteAccountRequest>;

export const deleteAccountReply = z.object({ appleRevoked: z.boolean() });
export type DeleteAccountReply = z.infer<typeof deleteAccountReply>;

export const deletionReply = z.object({ isDeleted: z.boolean() });
export type DeletionReply = z.infer<typeof deletionReply>;
