import {
  appleSignInRequest,
  deletionReply,
  googleSignInRequest,
  nonceReply,
  signInReply,
} from '@ramak/contract';
import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { issueNonce } from '../database/nonces';
import { endSession, hasDeletionReceipt } from '../database/sessions';
import { deleteUser, findUid } from '../database/users';
import type { Services } from '../services';
import { sessionTokenOf } from './authenticate';
import { identify, signIn } from './sign-in';

/** The account routes that work without a session. */
export const signInRoutes: FastifyPluginCallbackZod<Services> = (server, services, done) => {
  const { database } = services;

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

  server.get('/auth/deletion', {
    schema: { response: { 200: deletionReply } },
    handler: async (request, reply) => {
      const token = sessionTokenOf(request);
      reply.header('Cache-Control', 'no-store');
      return { isDeleted: token !== undefined && (await hasDeletionReceipt(database, token)) };
    },
  });

  // For the web page, where signing in would create the account that was to be looked for.
  server.post('/auth/google/delete', {
    schema: { body: googleSignInRequest, response: { 200: deletionReply } },
    handler: async (request) => {
      const { sub } = await identify(services, 'google', request.body.idToken);
      const uid = await findUid(database, 'google', sub);
      if (uid !== null) await deleteUser(database, uid);
      return { isDeleted: uid !== null };
    },
  });

  done();
};
