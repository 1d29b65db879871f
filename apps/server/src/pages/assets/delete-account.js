/** Runs in the browser on /delete-account: Google's button, a confirmation, then the deletion. */
const GOOGLE_SCRIPT = 'https://accounts.google.com/gsi/client';
const SERVER_ROOT = new URL('..', import.meta.url);

const googleButton = document.querySelector('#google-button');
const deleteButton = document.querySelector('#delete-button');
const chosenAccount = document.querySelector('#chosen-account');

function show(name) {
  for (const step of document.querySelectorAll('[data-step]')) {
    step.hidden = step.dataset.step !== name;
  }
}

function showFailure(error) {
  console.error(error);
  show('failed');
}

async function post(path, body = {}) {
  const response = await fetch(new URL(path, SERVER_ROOT), {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`${path} answered ${response.status}`);
  return response.json();
}

function loadScript(src) {
  return new Promise((onload, onerror) => {
    document.head.append(Object.assign(document.createElement('script'), { src, onload, onerror }));
  });
}

async function offerSignIn() {
  const [{ nonce }] = await Promise.all([post('auth/nonce'), loadScript(GOOGLE_SCRIPT)]);
  google.accounts.id.initialize({
    client_id: googleButton.dataset.clientId,
    nonce,
    callback: ({ credential }) => askToConfirm(credential),
  });
  google.accounts.id.renderButton(googleButton, {
    type: 'standard',
    size: 'large',
    text: 'continue_with',
    locale: document.documentElement.lang,
  });
}

/** Only for showing. The server checks the token itself. */
function claimsOf(idToken) {
  const base64 = idToken.split('.')[1].replaceAll('-', '+').replaceAll('_', '/');
  const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
  return JSON.parse(new TextDecoder().decode(bytes));
}

function askToConfirm(idToken) {
  const { name, email } = claimsOf(idToken);
  chosenAccount.textContent = [name, email].filter(Boolean).join(' · ');
  chosenAccount.hidden = false;
  deleteButton.onclick = () => deleteAccount(idToken).catch(showFailure);
  show('confirm');
}

async function deleteAccount(idToken) {
  show('deleting');
  const { isDeleted } = await post('auth/google/delete', { idToken });
  show(isDeleted ? 'deleted' : 'not-found');
}

offerSignIn().catch(showFailure);
