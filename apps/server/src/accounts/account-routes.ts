import {
  accountReply,
  deleteAccountReply,
  deleteAccountRequest,
  nameRequest,
} from '@ramak/contract';
import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { deleteUser, saveTypedName } from '../database/users';
import type { Services } from '../services';
import { userOf } from './authenticate';
import { toDisplayName } from './identity';
import { accountOf } from './sign-in';

export const accountRoutes: FastifyPluginCallbackZod<Services> = (server, services, done) => {
  const { database, vendors } = services;

  server.get('/me', {
    schema: { response: { 200: accountReply } },
    handler: (request, reply) => {
      reply.header('Cache-Control', 'no-store');
      return accountOf(userOf(request));
    },
  });

  server.post('/me/name', {
    schema: { body: nameRequest, response: { 200: accountReply } },
    handler: async (request) => {
      const user = userOf(request);
      const displayName = toDisplayName(request.body.displayName ?? '');
      await saveTypedName(database, user.uid, displayName);
      return accountOf({ ...user, displayName, isNameTyped: true });
    },
  });

  server.post('/me/delete', {
    schema: { body: deleteAccountRequest.nullish(), response: { 200: deleteAccountReply } },
    handler: async (request) => {
      const user = userOf(request);
      await deleteUser(database, user.uid);

      const appleCode = request.body?.appleCode;
      if (user.provider !== 'apple' || !appleCode || !vendors.revokeAppleSignIn)
        return { appleRevoked: false };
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
