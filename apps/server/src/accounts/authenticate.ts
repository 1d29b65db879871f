import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Database } from '../database/database';
import { resumeSession } from '../database/sessions';
import type { User } from '../database/users';
import { ApiError } from '../errors';
import { refuseIfExceeded, type RateLimits } from '../rate-limits';

export function sessionTokenOf(request: FastifyRequest): string | undefined {
  return request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
}

/**
 * Makes every route of the scope need a session. Only a session that the database knows has a rate
 * limit of its own. Any other token counts against the address that sent it.
 */
export function requireSession(
  scope: FastifyInstance,
  database: Database,
  limits: RateLimits,
): void {
  const countUnknownTokens = scope.createRateLimit({ max: limits.perAddress });
  const countSession = scope.createRateLimit({
    max: limits.perSession,
    keyGenerator: (request) => sessionTokenOf(request) ?? '',
  });

  scope.decorateRequest('user', null);
  scope.addHook('preParsing', async (request, reply) => {
    // Before the lookup, so that made-up tokens cannot keep the database busy.
    refuseIfExceeded(await countUnknownTokens(request, { increment: false }), reply);

    const token = sessionTokenOf(request);
    const user = token ? await resumeSession(database, token) : null;
    if (!user) {
      refuseIfExceeded(await countUnknownTokens(request), reply);
      throw new ApiError('invalid_session');
    }
    refuseIfExceeded(await countSession(request), reply);
    request.setDecorator('user', user);
  });
}

/** The student behind a request to a route that needs a session. */
export function userOf(request: FastifyRequest): User {
  return request.getDecorator<User>('user');
}
