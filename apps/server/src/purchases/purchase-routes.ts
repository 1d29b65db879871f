import { proReply, purchaseKey, purchaseProof, type PurchaseProof } from '@ramak/contract';
import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { userOf } from '../accounts/authenticate';
import { claimPurchase, hasPurchase, movePurchase, releasePurchase } from '../database/purchases';
import { isRefunded } from '../database/refunds';
import { ApiError, refuseAs } from '../errors';
import type { Services } from '../services';
import type { Vendors } from '../vendors';
import type { Purchase } from './purchase';

export const purchaseRoutes: FastifyPluginCallbackZod<Services> = (server, services, done) => {
  const { database, vendors } = services;

  async function paidPurchaseOf(proof: PurchaseProof): Promise<Purchase> {
    const purchase = await verifyProof(vendors, proof).catch(refuseAs('invalid_proof'));
    if (!purchase) throw new ApiError('invalid_proof');
    if (await isRefunded(database, purchase))
      throw new ApiError('invalid_proof', { isRefunded: true });
    return purchase;
  }

  server.post('/purchases', {
    schema: { body: purchaseProof, response: { 200: proReply } },
    handler: async (request) => {
      const { uid } = userOf(request);
      const isOwner = await claimPurchase(database, uid, await paidPurchaseOf(request.body));
      if (!isOwner) throw new ApiError('linked_elsewhere');
      return { isPro: await hasPurchase(database, uid) };
    },
  });

  server.post('/purchases/move', {
    schema: { body: purchaseProof, response: { 200: proReply } },
    handler: async (request) => {
      const { uid } = userOf(request);
      const purchase = await paidPurchaseOf(request.body);
      await movePurchase(database, uid, purchase);
      const isOwner = await claimPurchase(database, uid, purchase);
      if (!isOwner) throw new ApiError('moved_recently');
      return { isPro: await hasPurchase(database, uid) };
    },
  });

  server.post('/purchases/release', {
    schema: { body: purchaseKey, response: { 200: proReply } },
    handler: async (request) => {
      const { uid } = userOf(request);
      await releasePurchase(database, uid, request.body);
      return { isPro: await hasPurchase(database, uid) };
    },
  });

  done();
};

/** `undefined` if the proof's store has no settings. */
async function verifyProof(
  { appStore, playStore }: Vendors,
  proof: PurchaseProof,
): Promise<Purchase | undefined> {
  return proof.store === 'apple'
    ? appStore?.verifyPurchase(proof.jws)
    : playStore?.verifyPurchase(proof.json, proof.signature);
}
