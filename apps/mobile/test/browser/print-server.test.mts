import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { startPrintServer } from '../../dev/print-server.mts';
import { readPdf } from './pdf.mts';

const PREVIEW = 'http://localhost:8081';
const JOB = { method: 'POST', body: '<p>Triangles</p>' };

async function send(t, request) {
  const server = startPrintServer(0, [PREVIEW]);
  t.after(() => server.close());
  await once(server, 'listening');
  return fetch(`http://127.0.0.1:${server.address().port}`, request);
}

test('a script, which sends no origin, gets its PDF', async (t) => {
  const response = await send(t, JOB);

  const [page] = await readPdf(await response.arrayBuffer());
  assert.equal(page.text, 'Triangles');
});

for (const origin of ['https://elsewhere.example', 'http://localhost:8082', 'null', '']) {
  test(`the origin "${origin}" is refused`, async (t) => {
    const response = await send(t, { ...JOB, headers: { origin } });

    assert.equal(response.status, 403);
  });
}

test('a GET without an origin, as from an image on any page, is refused', async (t) => {
  const response = await send(t, { method: 'GET' });

  assert.equal(response.status, 405);
});
