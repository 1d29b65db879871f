export type Provider = 'google' | 'apple';

export const GOOGLE_ISSUERS = ['https://accounts.google.com', 'accounts.google.com'];
export const APPLE_ISSUER = 'https://appleid.apple.com';

const NAME_LIMIT_CODE_POINTS = 80;

/** A name as it is stored, or `null` if nothing is left of it. */
export function toDisplayName(name = ''): string | null {
  const oneLine = name.replace(/[\s\p{Cc}]+/gu, ' ').trim();
  const shortened = Array.from(oneLine).slice(0, NAME_LIMIT_CODE_POINTS).join('').trimEnd();
  return shortened === '' ? null : shortened;
}
