import { z } from 'zod';

const appleProof = z.object({ store: z.literal('apple'), jws: z.string().min(1) });

const googleProof = z.object({
  store: z.literal('google'),
  /** Play's `originalJson`, untouched: the signature covers every byte. */
  json: z.string().min(1),
  signature: z.string().min(1),
});

/** A purchase as its store signed it. */
export const purchaseProof = z.discriminatedUnion('store', [appleProof, googleProof]);
export type PurchaseProof = z.infer<typeof purchaseProof>;

export const purchaseKey = z.object({
  store: z.enum(['apple', 'google']),
  /** Apple's original transaction id, or Play's purchase token. Both are printable ASCII. */
  purchaseId: z.string().regex(/^[!-~]{1,1024}$/),
});
export type PurchaseKey = z.infer<typeof purchaseKey>;

export const proReply = z.object({ isPro: z.boolean() });
export type ProReply = z.infer<typeof proReply>;
