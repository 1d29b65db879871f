import { proReply, purchaseKey, purchaseProof } from '@ramak/contract';
import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { authenticate } from '../accounts/authenticate';
import { claimPurchase, hasPurchase, releasePurchase } from '../database/purchases';
import { ApiError } from '../errors';
import type { Services } from '../services';

export const purchaseRoutes: FastifyPluginCallbackZod<Services> = (server, services, done) => {
  const { database, vendors } = services;

  server.post('/purchases', {
    schema: { body: purchaseProof, response: { 200: proReply } },
    handler: async (request) => {
      const { uid } = await authenticate(database, request);
      const proof = request.body;
      const purchaseId = await vendors.verifyPurchase(proof).catch((cause: unknown) => {
        throw new ApiError('invalid_proof', { cause });
      });
      const isOwner = await claimPurchase(database, uid, { store: proof.store, purchaseId });
      if (!isOwner) throw new ApiError('linked_elsewhere');
      return { isPro: true };
    },
  });

  server.post('/purchases/release', {
    schema: { body: purchaseKey, response: { 200: proReply } },
    handler: async (request) => {
      const { uid } = await authenticate(database, request);
      await releasePurchase(database, uid, request.body);
      return { isPro: await hasPurchase(database, uid) };
    },
  });

  done();
};
