import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { Agent, request } from 'node:http';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { test } from 'node:test';
import { ENVIRONMENT } from './support/environment';
import { startDatabaseProxy } from './support/loopback';
import { database } from './support/test-server';

/** Runs what `npm start` runs. Play's settings are left out, or it would call the real Google. */
function launch(t, environment) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'src/main.ts'], {
    cwd: join(import.meta.dirname, '..'),
    env: { ...ENVIRONMENT, DATABASE_URL: database.url, PORT: '0', ...environment },
  });
  t.after(() => child.kill());
  const log = createInterface(child.stdout);

  function logs(pattern) {
    return new Promise((resolve, reject) => {
      log.on('line', (line) => pattern.test(line) && resolve(line.match(pattern)[0]));
      log.on('close', () => reject(new Error(`The server never logged ${pattern}`)));
    });
  }

  return {
    logs,
    listening: () => logs(/http:\/\/127\.0\.0\.1:\d+/),
    kill: (signal) => child.kill(signal),
    exit: Promise.all([once(child, 'exit'), text(child.stderr)]).then(([[code], stderr]) => ({
      code,
      stderr,
    })),
  };
}

test('the server serves from an empty database', async (t) => {
  const url = await launch(t).listening();

  const response = await fetch(`${url}/auth/nonce`, { method: 'POST' });

  assert.equal(response.status, 200);
});

test('the shipped server has no test login', async (t) => {
  const url = await launch(t).listening();

  const response = await fetch(`${url}/dev/id-token`, { method: 'POST' });

  assert.deepEqual(await response.json(), { error: 'not_found' });
});

test('a blank client id stops the start with its name', async (t) => {
  const { exit } = launch(t, { GOOGLE_WEB_CLIENT_ID: ' ' });

  assert.deepEqual(await exit, { code: 1, stderr: 'GOOGLE_WEB_CLIENT_ID is not set.\n' });
});

test('an unreachable database stops the start with one sentence', async (t) => {
  const postgres = await startDatabaseProxy(t, database.url);
  postgres.stop();

  const { code, stderr } = await launch(t, { DATABASE_URL: postgres.url }).exit;

  assert.equal(code, 1);
  assert.match(stderr, /^Cannot connect to PostgreSQL .* set DATABASE_URL .*\n$/);
});

test('a port that is taken stops the start with one sentence', async (t) => {
  const { port } = new URL(await launch(t).listening());

  const { code, stderr } = await launch(t, { PORT: port }).exit;

  assert.equal(code, 1);
  assert.match(stderr, /^Cannot listen .*EADDRINUSE.* set PORT .*\n$/);
});

for (const signal of ['SIGINT', 'SIGTERM']) {
  test(`${signal} ends the server after the request under way`, { timeout: 30_000 }, async (t) => {
    const server = launch(t);
    const upload = request(`${await server.listening()}/auth/nonce`, {
      method: 'POST',
      headers: { 'content-type': 'application/json', expect: '100-continue' },
      agent: new Agent({ keepAlive: true }),
    });
    await once(upload, 'continue');

    server.kill(signal);
    await server.logs(/Shutting down/);
    const [response] = await once(upload.end('{}'), 'response');

    assert.equal(response.statusCode, 200);
    assert.deepEqual(await server.exit, { code: 0, stderr: '' });
  });
}
