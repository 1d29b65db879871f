import { createFakeServer, EMPTY_SERVER } from '../../dev/stand-ins/server';
import { inMemory } from './in-memory';

/** Signs in with a fixed uid per provider, or fails on demand. */
export function createFakeAuthApi(network) {
  const server = createFakeServer(inMemory(EMPTY_SERVER), network);
  let problem = null;

  const calls = Object.entries(server).map(([name, call]) => [
    name,
    async (...args) => problem ?? call(...args),
  ]);

  return {
    ...Object.fromEntries(calls),
    /** Every call gets this answer, until it is set back to `null`. */
    failWith: (next) => void (problem = next),
  };
}
