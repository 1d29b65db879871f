import type { FastifyInstance } from 'fastify';
import { reasonOf, StartFailure } from './start-failure';

/** Listens until SIGINT or SIGTERM, then finishes the requests under way. */
export async function serve(server: FastifyInstance, port: number): Promise<void> {
  let isStopping = false;
  // Closing waits for every connection, and a client would keep its own open for another minute.
  server.addHook('onSend', (_request, reply, _payload, done) => {
    if (isStopping) reply.header('Connection', 'close');
    done();
  });

  try {
    await server.listen({ host: '0.0.0.0', port });
  } catch (cause) {
    throw new StartFailure(`Cannot listen (${reasonOf(cause)}): set PORT to a free port.`);
  }

  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      server.log.info(`Shutting down on ${signal}`);
      isStopping = true;
      void server.close();
    });
  }
}
