import { JWT } from 'google-auth-library';
import { z } from 'zod';
import type { PlaySettings } from '../settings';
import type { Refund } from './purchase';

const APPS_URL = 'https://androidpublisher.googleapis.com/androidpublisher/v3/applications';
const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const CALL_LIMIT_MS = 10_000;

const voidedPurchase = z
  .object({ purchaseToken: z.string(), voidedTimeMillis: z.string().regex(/^\d+$/) })
  .transform(({ purchaseToken, voidedTimeMillis }): Refund => {
    const voidedAt = new Date(Number(voidedTimeMillis));
    return { store: 'google', purchaseId: purchaseToken, revokedAt: voidedAt, signedAt: voidedAt };
  });

/** With nothing to list, Play answers `{}`. */
const listReply = z.object({
  voidedPurchases: z.array(voidedPurchase).default([]),
  tokenPagination: z.object({ nextPageToken: z.string().optional() }).optional(),
});

/**
 * Reads all 30 days that Play shows. It filters by when it noticed a refund, which no reply tells,
 * so resuming from the last refund seen could skip some.
 */
export async function* listVoidedPurchases(
  settings: PlaySettings,
  fetchFromGoogle: typeof fetch,
): AsyncIterable<Refund[]> {
  const client = new JWT({
    email: settings.PLAY_SERVICE_ACCOUNT_EMAIL,
    key: settings.PLAY_SERVICE_ACCOUNT_KEY.export({ type: 'pkcs8', format: 'pem' }).toString(),
    scopes: SCOPE,
    transporterOptions: { fetchImplementation: fetchFromGoogle, timeout: CALL_LIMIT_MS },
  });
  const url = `${APPS_URL}/${settings.ANDROID_PACKAGE}/purchases/voidedpurchases`;

  let token: string | undefined;
  do {
    const { data } = await client.request<unknown>({ url, params: token ? { token } : undefined });
    const page = listReply.parse(data);
    yield page.voidedPurchases;
    token = page.tokenPagination?.nextPageToken;
  } while (token);
}
