import rateLimit from '@fastify/rate-limit';
import Fastify, { LogController, type FastifyInstance, type FastifyServerOptions } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { accountRoutes } from './accounts/account-routes';
import { openDatabase } from './database/database';
import { migrate } from './database/migrate';
import { sweepHourly } from './database/sweep';
import { ApiError, sendError } from './errors';
import { pageRoutes, type PageSettings } from './pages/page-routes';
import { purchaseRoutes } from './purchases/purchase-routes';
import type { Settings } from './settings';
import type { Vendors } from './vendors';

const BODY_LIMIT_BYTES = 32 * 1024;
const UPLOAD_LIMIT_MS = 30_000;
const REQUESTS_PER_MINUTE = 120;

type ServerSettings = PageSettings & Pick<Settings, 'DATABASE_URL' | 'TRUSTED_PROXY_HOPS'>;

interface ServerOptions {
  /** From one address, counted by each copy of the server. */
  requestsPerMinute?: number;
  logger?: FastifyServerOptions['logger'];
}

/** Brings the database up to date and returns a server that is ready to listen. */
export async function createServer(
  settings: ServerSettings,
  vendors: Vendors,
  { requestsPerMinute = REQUESTS_PER_MINUTE, logger = true }: ServerOptions = {},
): Promise<FastifyInstance> {
  const server = Fastify({
    logger,
    // A line for each request would record the address of every student.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: UPLOAD_LIMIT_MS,
    // Counting hops is sound only while nothing but the proxy can reach the port.
    trustProxy: (_address, hop) => hop < settings.TRUSTED_PROXY_HOPS,
    frameworkErrors: sendError,
  });

  await migrate(settings.DATABASE_URL, server.log);
  const database = openDatabase(settings.DATABASE_URL, server.log);
  const stopSweeping = sweepHourly(database, server.log);
  server.addHook('onClose', async () => {
    await stopSweeping();
    await database.close();
  });

  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);
  server.setErrorHandler(sendError);
  await server.register(rateLimit, { max: requestsPerMinute, timeWindow: '1 minute' });
  server.setNotFoundHandler({ preHandler: server.rateLimit() }, () => {
    throw new ApiError('not_found');
  });

  server.get('/health', async () => {
    await database.query('SELECT 1');
    return { status: 'ok' };
  });
  await server.register(accountRoutes, { database, vendors });
  await server.register(purchaseRoutes, { database, vendors });
  await server.register(pageRoutes, { settings });
  return server;
}
