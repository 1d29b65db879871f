/** A problem that the operator can fix, so only its message is printed, without a stack. */
export class StartFailure extends Error {}

export function exitOnStartFailure(error: unknown): never {
  if (!(error instanceof StartFailure)) throw error;
  console.error(error.message);
  process.exit(1);
}

export function reasonOf(error: unknown): string {
  // A host with several addresses, such as localhost, fails with an error for each.
  if (error instanceof AggregateError) return reasonOf(error.errors[0]);
  return error instanceof Error ? error.message : String(error);
}
