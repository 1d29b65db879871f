import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { launchChromium } from '../../../tools/chromium.mts';
import { database, providers, startServer } from './support/test-server';

const GOOGLE_SCRIPT_URL = 'https://accounts.google.com/gsi/client';

/** Stands in for Google's script: its button signs the student in at once. */
const GOOGLE_SCRIPT = `
  window.google = { accounts: { id: {
    initialize(options) { this.options = options; },
    renderButton(parent) {
      const { client_id: aud, nonce, callback } = this.options;
      const button = parent.appendChild(document.createElement('button'));
      button.textContent = 'Continue with Google';
      button.onclick = async () => callback({ credential: await issueIdToken({ aud, nonce }) });
    },
  } } };`;

const browser = await launchChromium();
after(() => browser.close());

const serveScript = (route) => route.fulfill({ body: GOOGLE_SCRIPT });

/** Opens the page as a student who has an account, unless `claims` name someone else. */
async function openPage(t, { serveGoogle = serveScript, claims, path = '/delete-account' } = {}) {
  const page = await browser.newPage();
  t.after(() => page.close());
  const server = await startServer(t);
  await server.signIn();

  await page.route(GOOGLE_SCRIPT_URL, serveGoogle);
  await page.exposeFunction('issueIdToken', (request) =>
    providers.google.idToken({ ...request, ...claims }),
  );
  await page.goto(`${await server.listen()}${path}?lang=en`);
  return page;
}

const press = (page, name) => page.getByRole('button', { name }).click();
const noticeOn = (page) => page.locator('.notice:visible').innerText();

for (const path of ['/delete-account', '/delete-account/']) {
  test(`confirming on ${path} deletes the account`, async (t) => {
    const page = await openPage(t, { path });

    await press(page, 'Continue with Google');
    await press(page, 'Delete account');

    assert.match(await noticeOn(page), /^Done/);
    assert.equal(await database.count('users'), 0);
  });
}

test('a Google account that never used Ramak is told so by name', async (t) => {
  const page = await openPage(t, {
    claims: { sub: 'cagri', name: 'Çağrı Şen', email: 'cagri@school.test' },
  });

  await press(page, 'Continue with Google');
  await press(page, 'Delete account');

  assert.match(await noticeOn(page), /^No Ramak account was found/);
  assert.ok(await page.getByText('Çağrı Şen · cagri@school.test').isVisible());
});

test('backing out keeps the account', async (t) => {
  const page = await openPage(t);

  await press(page, 'Continue with Google');
  await page.getByRole('link', { name: 'Keep account' }).click();
  await page.getByRole('button', { name: 'Continue with Google' }).waitFor();

  assert.equal(await database.count('users'), 1);
});

test('a refused deletion is not shown as done', async (t) => {
  const page = await openPage(t);
  await press(page, 'Continue with Google');
  await database.query('UPDATE nonces SET expires_at = now()');

  await press(page, 'Delete account');

  assert.match(await noticeOn(page), /^That did not go through/);
});

test("the page says so when Google's button cannot load", async (t) => {
  const page = await openPage(t, { serveGoogle: (route) => route.abort() });

  assert.match(await noticeOn(page), /^That did not go through/);
});
