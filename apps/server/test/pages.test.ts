import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startServer } from './support/test-server';

for (const [url, browserLanguage, heading] of [
  ['/privacy', 'tr-TR,en;q=0.8', 'Gizlilik politikası'],
  ['/privacy', 'de', 'Privacy policy'],
  ['/privacy?lang=en', 'tr', 'Privacy policy'],
  ['/privacy?lang=xx', 'tr', 'Gizlilik politikası'],
  ['/delete-account', 'en-GB', 'Delete your account'],
  ['/delete-account?lang=tr', 'en-GB', 'Hesabını sil'],
]) {
  test(`${url} in a browser set to ${browserLanguage} is headed "${heading}"`, async (t) => {
    const { fastify } = await startServer(t);

    const { body } = await fastify.inject({ url, headers: { 'accept-language': browserLanguage } });

    assert.equal(body.match(/<h1>(.*)<\/h1>/)[1], heading);
  });
}

test('a page says where to write', async (t) => {
  const { fastify } = await startServer(t, { environment: { SUPPORT_EMAIL: 'help@ramak.test' } });

  assert.match((await fastify.inject('/privacy')).body, /href="mailto:help@ramak\.test"/);
});

test('a setting that looks like markup stays text', async (t) => {
  const { fastify } = await startServer(t, { environment: { GOOGLE_WEB_CLIENT_ID: '"><b>' } });

  assert.match((await fastify.inject('/delete-account')).body, /="&quot;&gt;&lt;b&gt;"/);
});
