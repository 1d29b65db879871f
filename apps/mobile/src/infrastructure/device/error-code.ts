/** The code that a native module gave its error, such as ERR_REQUEST_CANCELED. */
export function errorCodeOf(error: unknown): string | null {
  return error instanceof Error && 'code' in error ? String(error.code) : null;
}
