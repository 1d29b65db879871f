import type { FastifyInstance, FastifyReply } from 'fastify';
import { ApiError } from './errors';

/** Requests a minute, counted by each copy of the server. */
export interface RateLimits {
  perAddress: number;
  perSession: number;
}

/** A whole school can share one address, and each sign-in takes two requests. */
export const RATE_LIMITS: RateLimits = { perAddress: 1200, perSession: 60 };

type Count = Awaited<ReturnType<ReturnType<FastifyInstance['createRateLimit']>>>;

export function refuseIfExceeded(count: Count, reply: FastifyReply): void {
  if (count.isAllowed || !count.isExceeded) return;
  reply.header('Retry-After', count.ttlInSeconds);
  throw new ApiError('rate_limited');
}
