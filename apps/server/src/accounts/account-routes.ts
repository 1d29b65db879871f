import {
  accountReply,
  appleSignInRequest,
  deleteAccountReply,
  deleteAccountRequest,
  googleSignInRequest,
  nonceReply,
  signInReply,
} from '@ramak/contract';
import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { issueNonce } from '../database/nonces';
import { endSession } from '../database/sessions';
import { deleteUser } from '../database/users';
import type { Services } from '../services';
import { authenticate, sessionTokenOf } from './authenticate';
import { signIn } from './sign-in';

export const accountRoutes: FastifyPluginCallbackZod<Services> = (server, services, done) => {
  const { database, vendors } = services;

  server.post('/auth/nonce', {
    schema: { response: { 200: nonceReply } },
    handler: async () => ({ nonce: await issueNonce(database) }),
  });

  server.post('/auth/google', {
    schema: { body: googleSignInRequest, response: { 200: signInReply } },
    handler: (request) => signIn(services, 'google', request.body),
  });

  server.post('/auth/apple', {
    schema: { body: appleSignInRequest, response: { 200: signInReply } },
    handler: (request) => signIn(services, 'apple', request.body),
  });

  server.post('/auth/signout', async (request, reply) => {
    const token = sessionTokenOf(request);
    if (token) await endSession(database, token);
    return reply.code(204).send();
  });

  server.get('/me', {
    schema: { response: { 200: accountReply } },
    handler: async (request, reply) => {
      const { uid, displayName, isPro } = await authenticate(database, request);
      reply.header('Cache-Control', 'no-store');
      return { uid, displayName, isPro };
    },
  });

  server.post('/me/delete', {
    schema: { body: deleteAccountRequest.nullish(), response: { 200: deleteAccountReply } },
    handler: async (request) => {
      const user = await authenticate(database, request);
      await deleteUser(database, user.uid);

      const appleCode = request.body?.appleCode;
      if (user.provider !== 'apple' || !appleCode) return { appleRevoked: false };
      try {
        await vendors.revokeAppleSignIn(appleCode, user.subject);
        return { appleRevoked: true };
      } catch (error) {
        request.log.warn(error, 'Apple did not revoke a deleted account');
        return { appleRevoked: false };
      }
    },
  });

  done();
};
