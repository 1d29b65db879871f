import { once } from 'node:events';
import { createServer as createHttpServer } from 'node:http';
import { connect, createServer as createTcpServer } from 'node:net';

/** Listens until the test ends. `stop` also cuts open connections, and `start` takes the same port. */
async function listen(t, server) {
  const sockets = new Set();
  server.on('connection', (socket) => sockets.add(socket));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address();

  function stop() {
    server.close();
    for (const socket of sockets) socket.destroy();
  }

  t.after(stop);
  return { port, sockets, stop, start: () => once(server.listen(port, '127.0.0.1'), 'listening') };
}

export async function startWebsite(t, handler) {
  const { port, stop } = await listen(t, createHttpServer(handler));
  return { url: `http://127.0.0.1:${port}`, stop };
}

/** A proxy between the server and PostgreSQL, so that a test can simulate an outage. */
export async function startDatabaseProxy(t, databaseUrl) {
  const { hostname, port } = new URL(databaseUrl);
  const relay = createTcpServer((client) => {
    const upstream = connect(Number(port || 5432), hostname);
    client.pipe(upstream).pipe(client);
    client.on('error', () => upstream.destroy()).on('close', () => upstream.destroy());
    upstream.on('error', () => client.destroy());
  });
  const proxy = await listen(t, relay);

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${proxy.port}`;
  return {
    url: url.href,
    stop: proxy.stop,
    start: proxy.start,
    /** The open connections stay open, and nothing sent on them arrives. */
    goSilent: () => proxy.sockets.forEach((socket) => socket.unpipe()),
  };
}
