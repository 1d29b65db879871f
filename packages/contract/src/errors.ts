import { z } from 'zod';

/** The server understood and said no: a 4xx reply. */
export const refusalReply = z.object({
  error: z.enum([
    'invalid_request',
    'invalid_token',
    'invalid_session',
    'not_found',
    'linked_elsewhere',
    'moved_recently',
    'too_large',
    'invalid_proof',
    'rate_limited',
  ]),
  /** Beside `invalid_proof`: the proof is genuine, but its store has refunded the purchase. */
  isRefunded: z.literal(true).optional(),
});
export type RefusalCode = z.infer<typeof refusalReply>['error'];

/** The server could not decide: a 5xx reply. */
export type OutageCode = 'provider_unavailable' | 'database_unavailable' | 'internal_error';

export type ErrorCode = RefusalCode | OutageCode;
