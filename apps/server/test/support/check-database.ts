/** Runs before the tests, so that a missing database is one sentence and not a failure per file. */
import { connect } from '../../src/database/database';
import { exitOnStartFailure } from '../../src/start-failure';
import { ADMIN_URL } from './postgres';

const client = await connect(ADMIN_URL).catch(exitOnStartFailure);
await client.end();
