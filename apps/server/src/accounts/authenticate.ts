import type { FastifyRequest } from 'fastify';
import type { Database } from '../database/database';
import { resumeSession } from '../database/sessions';
import type { User } from '../database/users';
import { ApiError } from '../errors';

export function sessionTokenOf(request: FastifyRequest): string | undefined {
  return request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
}

export async function authenticate(database: Database, request: FastifyRequest): Promise<User> {
  const token = sessionTokenOf(request);
  const user = token ? await resumeSession(database, token) : null;
  if (!user) throw new ApiError('invalid_session');
  return user;
}
