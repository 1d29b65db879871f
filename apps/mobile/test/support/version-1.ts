import { readFileSync } from 'node:fs';
import { createFaults } from '../fakes/faults';
import { openSqlite } from '../fakes/sqlite';

/** A copy of the database as version 1.0 left it. */
export function openVersion1Database() {
  return openSqlite(createFaults(), Uint8Array.from(readFileSync('test/fixtures/database-v1.db')));
}
