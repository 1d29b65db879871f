/** Runs in the browser on /delete-account: Google's button, a confirmation, then the deletion. */
const GOOGLE_SCRIPT = 'https://accounts.google.com/gsi/client';

const googleButton = document.querySelector('#google-button');
const deleteButton = document.querySelector('#delete-button');

function show(name) {
  for (const step of document.querySelectorAll('[data-step]')) {
    step.hidden = step.dataset.step !== name;
  }
}

function showFailure(error) {
  console.error(error);
  show('failed');
}

async function post(path, body = {}, headers = {}) {
  const response = await fetch(path, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...headers },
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

// Signing in creates an account where there is none, so it waits for the confirmation too.
function askToConfirm(idToken) {
  deleteButton.onclick = () => deleteAccount(idToken).catch(showFailure);
  show('confirm');
}

async function deleteAccount(idToken) {
  show('deleting');
  const { token } = await post('auth/google', { idToken });
  await post('me/delete', {}, { Authorization: `Bearer ${token}` });
  show('deleted');
}

offerSignIn().catch(showFailure);
