import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { jwtVerify } from 'jose';
import { PLAY_ENVIRONMENT, serviceAccountKeys } from './environment';

const TOKEN_URL = 'https://oauth2.googleapis.com/token';
const LIST_URL = `https://androidpublisher.googleapis.com/androidpublisher/v3/applications/${PLAY_ENVIRONMENT.ANDROID_PACKAGE}/purchases/voidedpurchases`;
const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const GRANT_TYPE = 'urn:ietf:params:oauth:grant-type:jwt-bearer';
const ACCESS_TOKEN = 'play-access-token';
const PAGE_SIZE = 1000;

/** Stands in, on loopback, for Google's token endpoint and Play's list of voided purchases. */
export async function startPlayApi() {
  let voided, listRequests, pagesBeforeOutage;

  function reset() {
    voided = [];
    listRequests = 0;
    pagesBeforeOutage = Infinity;
  }

  function listPage(url, authorization) {
    if (authorization !== `Bearer ${ACCESS_TOKEN}`) return [401, { error: { code: 401 } }];
    listRequests += 1;
    const page = Number(url.searchParams.get('token'));
    if (page >= pagesBeforeOutage) return [503, { error: { code: 503, message: 'Unavailable' } }];
    if (voided.length === 0) return [200, {}];

    const end = (page + 1) * PAGE_SIZE;
    const tokenPagination = end < voided.length ? { nextPageToken: String(page + 1) } : undefined;
    return [200, { tokenPagination, voidedPurchases: voided.slice(end - PAGE_SIZE, end) }];
  }

  async function answer(request) {
    const url = new URL(decodeURIComponent(request.url.slice(1)));
    if (url.href === TOKEN_URL) return grantToken(new URLSearchParams(await text(request)));
    if (url.origin + url.pathname === LIST_URL) return listPage(url, request.headers.authorization);
    return [404, { error: { code: 404 } }];
  }

  const server = createServer(async (request, response) => {
    const [status, body] = await answer(request);
    response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  reset();

  return {
    /** Sends every request to the stand-in, whichever host it names. */
    fetch: (url, init) =>
      fetch(`http://127.0.0.1:${server.address().port}/${encodeURIComponent(url)}`, init),
    refund: (purchaseToken) => voided.push(aVoidedPurchase(purchaseToken)),
    refundOthers(count) {
      for (let number = 0; number < count; number += 1)
        voided.push(aVoidedPurchase(`other-${number}`));
    },
    failAfterPages: (count) => (pagesBeforeOutage = count),
    listRequests: () => listRequests,
    reset,
    stop: () => server.close().closeAllConnections(),
  };
}

async function grantToken(form) {
  const assertion = await jwtVerify(form.get('assertion'), serviceAccountKeys.publicKey, {
    algorithms: ['RS256'],
    issuer: PLAY_ENVIRONMENT.PLAY_SERVICE_ACCOUNT_EMAIL,
    audience: TOKEN_URL,
    requiredClaims: ['iat', 'exp'],
  }).catch(() => null);
  return form.get('grant_type') === GRANT_TYPE && assertion?.payload.scope === SCOPE
    ? [200, { access_token: ACCESS_TOKEN, expires_in: 3599, token_type: 'Bearer' }]
    : [400, { error: 'invalid_grant' }];
}

function aVoidedPurchase(purchaseToken) {
  return {
    kind: 'androidpublisher#voidedPurchase',
    purchaseToken,
    orderId: 'GPA.1234-5678-9012-34567',
    purchaseTimeMillis: String(Date.parse('2024-04-01')),
    voidedTimeMillis: String(Date.parse('2024-07-01')),
    voidedSource: 0,
    voidedReason: 1,
  };
}
