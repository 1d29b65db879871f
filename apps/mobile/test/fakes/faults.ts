/** An error that a test causes on purpose. Any other error in the log fails the test. */
export class InjectedFault extends Error {}

/** Counts the writes to the files and the database together, so that a test can fail any one. */
export function createFaults() {
  let writesLeft = Infinity;
  let staysBroken = false;

  return {
    /** Fails the nth write from now. With `killed`, nothing after it is written either. */
    failWrite(nth, { killed = false } = {}) {
      writesLeft = nth;
      staysBroken = killed;
    },
    hasStruck: () => writesLeft <= 0,
    heal() {
      writesLeft = Infinity;
    },
    countWrite() {
      writesLeft -= 1;
      if (writesLeft === 0 || (writesLeft < 0 && staysBroken))
        throw new InjectedFault('The write failed.');
    },
  };
}
