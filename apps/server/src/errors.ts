import type { ErrorCode } from '@ramak/contract';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

const STATUSES: Record<ErrorCode, number> = {
  invalid_request: 400,
  invalid_token: 401,
  invalid_session: 401,
  not_found: 404,
  linked_elsewhere: 409,
  moved_recently: 409,
  too_large: 413,
  invalid_proof: 422,
  rate_limited: 429,
  internal_error: 500,
  provider_unavailable: 503,
  database_unavailable: 503,
};

/** Ends a request with `{ error: code }`. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly statusCode: number;
  readonly isRefunded?: true;

  constructor(code: ErrorCode, options?: ErrorOptions & { isRefunded?: true }) {
    super(code, options);
    this.code = code;
    this.isRefunded = options?.isRefunded;
    this.statusCode = STATUSES[code];
  }
}

/** For a promise's `catch`: ends the request with this code. */
export function refuseAs(code: ErrorCode): (cause: unknown) => never {
  return (cause) => {
    throw new ApiError(code, { cause });
  };
}

export function sendError(
  thrown: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const error =
    thrown instanceof ApiError ? thrown : new ApiError(codeOf(thrown), { cause: thrown });
  // The logger keeps only a cause's message and stack. Its other fields may quote a row.
  if (error.statusCode >= STATUSES.internal_error) request.log.error(error);
  reply.code(error.statusCode).send({ error: error.code, isRefunded: error.isRefunded });
}

function codeOf({ statusCode = STATUSES.internal_error }: FastifyError): ErrorCode {
  if (statusCode === STATUSES.too_large) return 'too_large';
  if (statusCode === STATUSES.rate_limited) return 'rate_limited';
  return statusCode < STATUSES.internal_error ? 'invalid_request' : 'internal_error';
}
