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

/** Opens the page as a student who has an account. */
async function openPage(t, serveGoogle = (route) => route.fulfill({ body: GOOGLE_SCRIPT })) {
  const page = await browser.newPage();
  t.after(() => page.close());
  const server = await startServer(t);
  await server.signIn();

  await page.route(GOOGLE_SCRIPT_URL, serveGoogle);
  await page.exposeFunction('issueIdToken', providers.google.idToken);
  await page.goto(`${await server.listen()}/delete-account?lang=en`);
  return page;
}

const press = (page, name) => page.getByRole('button', { name }).click();
const noticeOn = (page) => page.locator('.notice:visible').innerText();

test('confirming on the page deletes the account', async (t) => {
  const page = await openPage(t);

  await press(page, 'Continue with Google');
  await press(page, 'Delete account');

  assert.match(await noticeOn(page), /^Done/);
  assert.equal(await database.count('users'), 0);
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
  const page = await openPage(t, (route) => route.abort());

  assert.match(await noticeOn(page), /^That did not go through/);
});
