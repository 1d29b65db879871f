import { createPrivateKey, createPublicKey, type KeyObject } from 'node:crypto';
import { z } from 'zod';
import { StartFailure } from './start-failure';

export const settingsSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'a postgres:// address'),
  PORT: wholeNumber(65_535).default(3000),
  TRUSTED_PROXY_HOPS: wholeNumber(10),
  SUPPORT_EMAIL: z.email('an e-mail address'),
  GOOGLE_WEB_CLIENT_ID: z.string(),
  GOOGLE_IOS_CLIENT_ID: z.string(),
  APPLE_BUNDLE_ID: z.string(),
  APPLE_TEAM_ID: z.string(),
  APPLE_KEY_ID: z.string(),
  APPLE_PRIVATE_KEY: key('the text of a Sign in with Apple .p8 file', 'ec', readApplePrivateKey),
  APPLE_ENVIRONMENT: z
    .enum(['Production', 'Sandbox'], 'Production or Sandbox')
    .default('Production'),
  ANDROID_PACKAGE: z.string(),
  PLAY_LICENSE_KEY: key('the base64 licence key from Play Console', 'rsa', readPlayLicenseKey),
  PRO_PRODUCT_ID: z.string(),
});

export type Settings = z.infer<typeof settingsSchema>;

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
    const name = String(path[0]);
    return given[name] ? `${name} must be ${message}.` : `${name} is not set.`;
  });
  throw new StartFailure(problems.join('\n'));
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
function readApplePrivateKey(pem: string): KeyObject {
  return createPrivateKey(pem.replaceAll('\\n', '\n'));
}

function readPlayLicenseKey(base64: string): KeyObject {
  return createPublicKey({ key: Buffer.from(base64, 'base64'), format: 'der', type: 'spki' });
}
