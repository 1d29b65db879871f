import {
  accountReply,
  deleteAccountReply,
  deletionReply,
  nonceReply,
  proReply,
  refusalReply,
  signInReply,
} from '@ramak/contract';
import { z } from 'zod';
import type { ApiResult, AuthApi } from '@/infrastructure/ports/auth-api';

const TIME_LIMIT_MS = 10_000;
const NO_CONTENT = 204;

interface CallOptions {
  method?: 'GET' | 'POST';
  token?: string;
  body?: object;
}

interface Answer {
  isSuccess: boolean;
  json: unknown;
}

export function createHttpAuthApi(baseUrl: string): AuthApi {
  const root = baseUrl.replace(/\/$/, '');

  async function call<Reply>(
    path: string,
    schema: z.ZodType<Reply>,
    options: CallOptions = {},
  ): Promise<ApiResult<Reply>> {
    const answer = await send(root + path, options);
    return answer ? interpret(answer, schema) : { outcome: 'offline' };
  }

  return {
    requestNonce: () => call('/auth/nonce', nonceReply),
    signInWithGoogle: (body) => call('/auth/google', signInReply, { body }),
    signInWithApple: (body) => call('/auth/apple', signInReply, { body }),
    signOut: (token) => call('/auth/signout', z.null(), { token }),
    readAccount: (token) => call('/me', accountReply, { method: 'GET', token }),
    saveName: (token, body) => call('/me/name', accountReply, { token, body }),
    linkPurchase: (token, body) => call('/purchases', proReply, { token, body }),
    movePurchase: (token, body) => call('/purchases/move', proReply, { token, body }),
    releasePurchase: (token, body) => call('/purchases/release', proReply, { token, body }),
    deleteAccount: (token, body) => call('/me/delete', deleteAccountReply, { token, body }),
    readDeletion: (token) => call('/auth/deletion', deletionReply, { method: 'GET', token }),
  };
}

/** `null` when no JSON arrives in time: no network, a slow server, or a Wi-Fi login page. */
async function send(url: string, options: CallOptions): Promise<Answer | null> {
  const { method = 'POST', token, body } = options;
  const headers: Record<string, string> = {};
  if (token) headers.Authorization = `Bearer ${token}`;
  if (body) headers['Content-Type'] = 'application/json';

  // Expo's fetch has no time limit of its own. This one also covers reading the body.
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), TIME_LIMIT_MS);
  try {
    const response = await fetch(url, {
      method,
      headers,
      body: body && JSON.stringify(body),
      signal: controller.signal,
    });
    const json: unknown = response.status === NO_CONTENT ? null : await response.json();
    return { isSuccess: response.ok, json };
    // eslint-disable-next-line no-restricted-syntax -- Being offline is an outcome, not an error.
  } catch {
    return null;
  } finally {
    clearTimeout(timer);
  }
}

function interpret<Reply>({ isSuccess, json }: Answer, schema: z.ZodType<Reply>): ApiResult<Reply> {
  if (isSuccess) {
    const reply = schema.safeParse(json);
    return reply.success ? { outcome: 'ok', reply: reply.data } : { outcome: 'offline' };
  }
  const refusal = refusalReply.safeParse(json);
  return refusal.success
    ? { outcome: 'refused', code: refusal.data.error, isRefunded: refusal.data.isRefunded }
    : { outcome: 'offline' };
}
