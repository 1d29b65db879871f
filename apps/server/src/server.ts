import rateLimit from '@fastify/rate-limit';
import Fastify, { LogController, type FastifyInstance, type FastifyServerOptions } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { accountRoutes } from './accounts/account-routes';
import { requireSession } from './accounts/authenticate';
import { signInRoutes } from './accounts/sign-in-routes';
import { startBackgroundWork } from './background-work';
import { openDatabase } from './database/database';
import { migrate } from './database/migrate';
import { ApiError, sendError } from './errors';
import { notFoundPage } from './pages/home-page';
import { pageRoutes, sendPage, type PageSettings } from './pages/page-routes';
import { purchaseRoutes } from './purchases/purchase-routes';
import { appleNotificationRoute } from './purchases/refund-feeds';
import { RATE_LIMITS, type RateLimits } from './rate-limits';
import type { Settings } from './settings';
import type { Vendors } from './vendors';

const BODY_LIMIT_BYTES = 32 * 1024;
const UPLOAD_LIMIT_MS = 30_000;

type ServerSettings = PageSettings & Pick<Settings, 'DATABASE_URL' | 'TRUSTED_PROXY_HOPS'>;

interface ServerOptions {
  rateLimits?: RateLimits;
  logger?: FastifyServerOptions['logger'];
}

/** Brings the database up to date and returns a server that is ready to listen. */
export async function createServer(
  settings: ServerSettings,
  vendors: Vendors,
  { rateLimits = RATE_LIMITS, logger = true }: ServerOptions = {},
): Promise<FastifyInstance> {
  const server = Fastify({
    logger,
    // A line for each request would record the address of every student.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: UPLOAD_LIMIT_MS,
    // Counting hops is sound only while nothing but the proxy can reach the port.
    trustProxy: (_address, hop) => hop < settings.TRUSTED_PROXY_HOPS,
    routerOptions: { ignoreTrailingSlash: true },
    frameworkErrors: sendError,
  });

  await migrate(settings.DATABASE_URL, server.log);
  const database = openDatabase(settings.DATABASE_URL, server.log);
  const services = { database, vendors };
  const stopBackgroundWork = startBackgroundWork(services, server.log);
  server.addHook('onClose', async () => {
    await stopBackgroundWork();
    await database.close();
  });

  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);
  server.setErrorHandler(sendError);
  await server.register(rateLimit, {
    global: false,
    max: rateLimits.perAddress,
    timeWindow: '1 minute',
  });

  await server.register(async (open) => {
    open.addHook('onRequest', server.rateLimit());
    open.get('/health', async () => {
      await database.query('SELECT 1');
      return { status: 'ok' };
    });
    await open.register(signInRoutes, services);
    await open.register(appleNotificationRoute, services);
    await open.register(pageRoutes, { settings });
  });

  await server.register(async (signedIn) => {
    requireSession(signedIn, database, rateLimits);
    await signedIn.register(accountRoutes, services);
    await signedIn.register(purchaseRoutes, services);
  });

  server.setNotFoundHandler({ preHandler: server.rateLimit() }, (request, reply) => {
    if (!request.headers.accept?.includes('text/html')) throw new ApiError('not_found');
    return sendPage(reply.code(404), notFoundPage, settings);
  });
  return server;
}
