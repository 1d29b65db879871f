import { InjectedFault } from './faults';

const unexpected = [];
const allowedOperations = new Set();

export function createFakeErrorLog() {
  let operations = [];
  return {
    record(operation, error) {
      operations.push(operation);
      if (!(error instanceof InjectedFault)) unexpected.push({ operation, error });
    },
    read: async () => operations,
    fileUri: () => 'file:///documents/log/errors.txt',
    clear: async () => void (operations = []),
  };
}

/** For a test whose bad input makes real code throw. It holds until the end of that test. */
export function allowLoggedErrors(...operations) {
  for (const operation of operations) allowedOperations.add(operation);
}

/** Runs after every test. */
export function failOnUnexpectedErrors() {
  const first = unexpected.splice(0).find(({ operation }) => !allowedOperations.has(operation));
  allowedOperations.clear();
  if (first) throw new Error(`"${first.operation}" logged an error.`, { cause: first.error });
}
