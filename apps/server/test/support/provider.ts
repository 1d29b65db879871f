import { OAuth2Server } from 'oauth2-mock-server';
import { ENVIRONMENT } from './environment';

const DEFAULT_CLAIMS = {
  google: { iss: 'https://accounts.google.com', aud: ENVIRONMENT.GOOGLE_WEB_CLIENT_ID },
  apple: { iss: 'https://appleid.apple.com', aud: ENVIRONMENT.APPLE_BUNDLE_ID },
};

/** Simulates Google or Apple on loopback, with a key of its own. */
export async function startProvider(name) {
  const mock = new OAuth2Server();
  await mock.issuer.keys.generate('RS256');
  await mock.start(0, '127.0.0.1');

  return {
    url: `http://127.0.0.1:${mock.address().port}`,
    events: mock.service,
    /** A claim given as `undefined` is left out. */
    idToken: (claims) =>
      mock.issuer.buildToken({
        scopesOrTransform: (_header, payload) =>
          Object.assign(payload, DEFAULT_CLAIMS[name], { sub: 'ayse' }, claims),
      }),
    stop: () => mock.stop(),
  };
}
