import { createPrivateKey, createPublicKey, type KeyObject } from 'node:crypto';
import { z } from 'zod';
import { StartFailure } from './start-failure';

export const commonSettings = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'a postgres:// address'),
  PORT: wholeNumber(65_535).default(3000),
  TRUSTED_PROXY_HOPS: wholeNumber(10),
  SUPPORT_EMAIL: z.email('an e-mail address'),
  PRO_PRODUCT_ID: z.string(),
});

/** The App Store, and Sign in with Apple. */
const appleSettings = z.object({
  APPLE_BUNDLE_ID: z.string(),
  APPLE_TEAM_ID: z.string(),
  APPLE_KEY_ID: z.string(),
  APPLE_PRIVATE_KEY: key('the text of a Sign in with Apple .p8 file', 'ec', readPrivateKey),
  APPLE_ENVIRONMENT: z
    .enum(['Production', 'Sandbox'], 'Production or Sandbox')
    .default('Production'),
});

const playSettings = z.object({
  ANDROID_PACKAGE: z.string(),
  PLAY_LICENSE_KEY: key('the base64 licence key from Play Console', 'rsa', readPlayLicenseKey),
  PLAY_SERVICE_ACCOUNT_EMAIL: z.email("the client_email of a service account's key file"),
  PLAY_SERVICE_ACCOUNT_KEY: key(
    "the private_key of a service account's key file",
    'rsa',
    readPrivateKey,
  ),
});

/** Google sign-in. Android needs only the web client. */
const googleSettings = z.object({
  GOOGLE_WEB_CLIENT_ID: z.string(),
  GOOGLE_IOS_CLIENT_ID: z.string().optional(),
});

export const settingsSchema = z.preprocess(
  (given: NodeJS.ProcessEnv) => ({ ...given, apple: given, play: given, google: given }),
  commonSettings
    .extend({
      apple: allOrNone(appleSettings),
      play: allOrNone(playSettings),
      google: allOrNone(googleSettings),
    })
    .refine(
      ({ apple, play }) => apple !== null || play !== null,
      'Neither store is set up. Start with APPLE_BUNDLE_ID or ANDROID_PACKAGE.',
    ),
);

export type Settings = z.infer<typeof settingsSchema>;
export type AppleSettings = z.infer<typeof appleSettings>;
export type PlaySettings = z.infer<typeof playSettings>;

/** Fails with a line for each bad setting. No line repeats a value, since some are secrets. */
export function readSettings<Values>(
  schema: z.ZodType<Values>,
  environment: NodeJS.ProcessEnv,
): Values {
  const given = Object.fromEntries(
    Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]),
  );
  const settings = schema.safeParse(given);
  if (settings.success) return settings.data;

  const problems = settings.error.issues.map(({ path, message }) => {
    if (path.length === 0) return message;
    const name = String(path.at(-1));
    return given[name] ? `${name} must be ${message}.` : `${name} is not set.`;
  });
  throw new StartFailure(problems.join('\n'));
}

/** A group is `null` when none of its settings is given. */
function allOrNone<Group extends z.ZodObject>(group: Group): z.ZodType<z.infer<Group> | null> {
  const names = Object.keys(group.shape);
  return z.preprocess(
    (given: NodeJS.ProcessEnv) => (names.some((name) => given[name]) ? given : null),
    group.nullable(),
  );
}

function wholeNumber(max: number): z.ZodType<number> {
  return z.coerce.number(`a whole number from 0 to ${max}`).int().min(0).max(max);
}

function key(
  description: string,
  type: 'ec' | 'rsa',
  read: (text: string) => KeyObject,
): z.ZodType<KeyObject> {
  function isKey(text: string): boolean {
    try {
      return read(text).asymmetricKeyType === type;
    } catch {
      return false;
    }
  }

  return z.string().refine(isKey, description).transform(read);
}

/** Some hosts allow a setting only one line, so a line break may be written as `\n`. */
function readPrivateKey(pem: string): KeyObject {
  return createPrivateKey(pem.replaceAll('\\n', '\n'));
}

function readPlayLicenseKey(base64: string): KeyObject {
  return createPublicKey({ key: Buffer.from(base64, 'base64'), format: 'der', type: 'spki' });
}
