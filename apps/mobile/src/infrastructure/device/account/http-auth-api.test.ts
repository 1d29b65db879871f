import { InjectedFault } from '@test/fakes/faults';
import { createHttpAuthApi } from './http-auth-api';

const api = createHttpAuthApi('https://ramak.test/');
const fetchMock = jest.spyOn(globalThis, 'fetch');

function serverAnswers(status, json) {
  fetchMock.mockResolvedValue({ status, ok: status < 300, json: async () => JSON.parse(json) });
}

/** Expo's fetch rejects an aborted call with a plain error, not an AbortError. */
function untilAborted(signal) {
  return new Promise((_, reject) => {
    signal.addEventListener('abort', () => reject(new InjectedFault('fetch failed')));
  });
}

beforeEach(() => jest.useFakeTimers());

test('an identity token is posted as JSON', async () => {
  serverAnswers(200, '{}');

  await api.signInWithApple({ idToken: 'a.b.c', displayName: 'Işıl' });

  expect(fetchMock).toHaveBeenCalledWith(
    'https://ramak.test/auth/apple',
    expect.objectContaining({
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: '{"idToken":"a.b.c","displayName":"Işıl"}',
    }),
  );
});

test('the session token travels as a bearer token', async () => {
  serverAnswers(200, '{}');

  await api.readAccount('secret');

  expect(fetchMock).toHaveBeenCalledWith(
    'https://ramak.test/me',
    expect.objectContaining({ method: 'GET', headers: { Authorization: 'Bearer secret' } }),
  );
});

test('a success carries the reply', async () => {
  serverAnswers(200, '{"nonce":"abc"}');

  expect(await api.requestNonce()).toEqual({ outcome: 'ok', reply: { nonce: 'abc' } });
});

test('signing out succeeds on an empty reply', async () => {
  serverAnswers(204, '');

  expect(await api.signOut('secret')).toEqual({ outcome: 'ok', reply: null });
});

test('a refusal carries its code', async () => {
  serverAnswers(401, '{"error":"invalid_session"}');

  expect(await api.readAccount('stale')).toEqual({ outcome: 'refused', code: 'invalid_session' });
});

test.each([
  ['a database outage', 503, '{"error":"database_unavailable"}'],
  ["a proxy's error page", 502, '<h1>Bad Gateway</h1>'],
  ['a Wi-Fi login page', 200, '<h1>Welcome</h1>'],
  ['a reply of the wrong shape', 200, '{"uid":7}'],
])('%s counts as offline', async (_, status, json) => {
  serverAnswers(status, json);

  expect(await api.readAccount('secret')).toEqual({ outcome: 'offline' });
});

test('an unreachable server counts as offline', async () => {
  fetchMock.mockRejectedValue(new InjectedFault('fetch failed'));

  expect(await api.requestNonce()).toEqual({ outcome: 'offline' });
});

test('a slow server is given the whole ten seconds', async () => {
  fetchMock.mockImplementation((_, { signal }) => untilAborted(signal));
  const onResult = jest.fn();

  api.requestNonce().then(onResult);
  await jest.advanceTimersByTimeAsync(9_999);

  expect(onResult).not.toHaveBeenCalled();
});

test.each([
  ['no answer', (_, { signal }) => untilAborted(signal)],
  ['a stalled body', async (_, { signal }) => ({ ok: true, json: () => untilAborted(signal) })],
])('%s counts as offline after ten seconds', async (_, server) => {
  fetchMock.mockImplementation(server);

  const result = api.requestNonce();
  await jest.advanceTimersByTimeAsync(10_000);

  expect(await result).toEqual({ outcome: 'offline' });
});
