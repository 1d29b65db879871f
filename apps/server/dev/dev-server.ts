import cors from '@fastify/cors';
import type { FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { createServer } from '../src/server';
import { commonSettings, readSettings } from '../src/settings';
import { issueIdToken, standInVendors } from './stand-in-vendors';

const idTokenRequest = z.object({ provider: z.enum(['google', 'apple']), nonce: z.string() });

/** The real server, plus a route that simulates the providers' sign-in sheets. */
export async function createDevServer(
  environment: NodeJS.ProcessEnv,
  previewOrigins: string[],
): Promise<FastifyInstance> {
  const settings = {
    ...readSettings(commonSettings.pick({ DATABASE_URL: true }), environment),
    TRUSTED_PROXY_HOPS: 0,
    SUPPORT_EMAIL: 'support@ramak.test',
    google: null,
  };
  const server = await createServer(settings, standInVendors, { logger: { level: 'warn' } });

  await server.register(cors, { origin: previewOrigins });
  server.withTypeProvider<ZodTypeProvider>().post('/dev/id-token', {
    schema: { body: idTokenRequest },
    handler: async ({ body }) => ({ idToken: await issueIdToken(body.provider, body.nonce) }),
  });
  return server;
}
