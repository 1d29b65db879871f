import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startServer } from './support/test-server';

for (const [url, browserLanguage, heading] of [
  ['/privacy', 'tr-TR,en;q=0.8', 'Gizlilik politikası'],
  ['/privacy', 'de', 'Privacy policy'],
  ['/privacy?lang=en', 'tr', 'Privacy policy'],
  ['/privacy?lang=xx', 'tr', 'Gizlilik politikası'],
  ['/privacy/', 'tr', 'Gizlilik politikası'],
  ['/', 'en', 'Learn from your mistakes'],
  ['/delete-account', 'en-GB', 'Delete your account'],
  ['/delete-account?lang=tr', 'en-GB', 'Hesabını sil'],
]) {
  test(`${url} in a browser set to ${browserLanguage} is headed "${heading}"`, async (t) => {
    const { fastify } = await startServer(t);

    const { body } = await fastify.inject({ url, headers: { 'accept-language': browserLanguage } });

    assert.equal(body.match(/<h1>(.*)<\/h1>/)[1], heading);
  });
}

test('a browser gets a page for an unknown address', async (t) => {
  const { fastify } = await startServer(t);

  const response = await fastify.inject({ url: '/gizlilik', headers: { accept: 'text/html,*/*' } });

  assert.equal(response.statusCode, 404);
  assert.match(response.body, /<h1>Sayfa bulunamadı/);
});

for (const url of ['/', '/privacy', '/privacy/?from=a/b', '/a/b/c']) {
  test(`${url} finds its stylesheet under a proxy's path`, async (t) => {
    const { fastify } = await startServer(t);

    const { body } = await fastify.inject({ url, headers: { accept: 'text/html' } });

    const [, href] = body.match(/rel="stylesheet" href="(.*?)"/);
    assert.equal(new URL(href, `https://ramak.test/api${url}`).pathname, '/api/assets/pages.css');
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
