import { request as send } from 'node:http';
import { startWebsite } from '../../apps/server/test/support/loopback';

/** One phone's way to the server, through a relay on loopback that a test can disturb. */
export async function startNetwork(t, serverUrl) {
  let condition = 'working';
  let onHang;

  const relay = await startWebsite(t, (request, response) => {
    if (condition === 'hanging') return onHang();
    if (condition === 'offline' || condition === 'losing requests') return response.destroy();

    const { method, headers } = request;
    const upstream = send(serverUrl + request.url, { method, headers }, (reply) => {
      if (condition === 'losing replies') return reply.resume().on('end', () => response.destroy());
      reply.pipe(response.writeHead(reply.statusCode, reply.headers));
    });
    upstream.setHeader('connection', 'close').on('error', () => response.destroy());
    request.pipe(upstream);
  });

  return {
    serverUrl: relay.url,
    isOnline: async () => condition !== 'offline',
    /** Takes `working`, `offline`, `losing requests` or `losing replies`. */
    set: (next) => (condition = next),
    /** No request is answered from now on. Resolves when the first one arrives. */
    hang() {
      condition = 'hanging';
      return new Promise((resolve) => (onHang = resolve));
    },
  };
}
