import type { AccountReply, PurchaseProof, SignInReply } from '@ramak/contract';
import { z } from 'zod';
import type { ApiResult, AuthApi } from '@/infrastructure/ports/auth-api';
import type { Network } from '@/infrastructure/ports/network';
import type { PersistedValue } from './persisted-value';

export const serverRecords = z.object({
  sessions: z.array(z.object({ token: z.string(), uid: z.string() })),
  purchases: z.array(z.object({ id: z.string(), uid: z.string() })),
  typedNames: z.array(z.object({ uid: z.string(), name: z.string().nullable() })).default([]),
});
type ServerRecords = z.infer<typeof serverRecords>;

export const EMPTY_SERVER: ServerRecords = { sessions: [], purchases: [], typedNames: [] };

type Answer<Reply> = Promise<ApiResult<Reply>>;

export interface FakeServer extends AuthApi {
  takeRefund: (purchaseId: string) => Promise<void>;
}

/**
 * A sign-in server with one test student per provider. It accepts any identity token, proof or
 * move, and keeps no receipts of deletions, since it loses no reply.
 */
export function createFakeServer(
  records: PersistedValue<ServerRecords>,
  network: Network,
): FakeServer {
  async function serve<Reply>(handle: () => Answer<Reply>): Answer<Reply> {
    return (await network.isOnline()) ? handle() : { outcome: 'offline' };
  }

  function serveSession<Reply>(
    token: string,
    handle: (uid: string) => Answer<Reply>,
  ): Answer<Reply> {
    return serve<Reply>(async () => {
      const session = records.get().sessions.find((known) => known.token === token);
      return session ? handle(session.uid) : { outcome: 'refused', code: 'invalid_session' };
    });
  }

  function change(edit: (before: ServerRecords) => Partial<ServerRecords>): Promise<void> {
    return records.set({ ...records.get(), ...edit(records.get()) });
  }

  function accountOf(uid: string): AccountReply {
    const isPro = records.get().purchases.some((purchase) => purchase.uid === uid);
    const typed = records.get().typedNames.find((row) => row.uid === uid);
    if (typed) return { uid, displayName: typed.name, isNameTyped: true, isPro };
    return { uid, displayName: 'Deniz Yılmaz', isPro };
  }

  async function signIn(uid: string): Answer<SignInReply> {
    const token = Math.random().toString(36);
    await change(({ sessions }) => ({ sessions: [...sessions, { token, uid }] }));
    return ok({ ...accountOf(uid), token });
  }

  return {
    requestNonce: () => serve(() => ok({ nonce: 'nonce' })),
    signInWithGoogle: () => serve(() => signIn('google-student')),
    signInWithApple: () => serve(() => signIn('apple-student')),
    readAccount: (token) => serveSession(token, (uid) => ok(accountOf(uid))),
    readDeletion: () => serve(() => ok({ isDeleted: false })),
    takeRefund: (id) =>
      change(({ purchases }) => ({ purchases: purchases.filter((row) => row.id !== id) })),

    saveName: (token, { displayName: name }) =>
      serveSession(token, async (uid) => {
        await change(({ typedNames }) => ({
          typedNames: [...typedNames.filter((row) => row.uid !== uid), { uid, name }],
        }));
        return ok(accountOf(uid));
      }),

    signOut: (token) =>
      serve(async () => {
        await change(({ sessions }) => ({
          sessions: sessions.filter((row) => row.token !== token),
        }));
        return ok(null);
      }),

    linkPurchase: (token, proof) =>
      serveSession(token, async (uid) => {
        const id = purchaseIdIn(proof);
        const link = records.get().purchases.find((purchase) => purchase.id === id);
        if (link && link.uid !== uid) return { outcome: 'refused', code: 'linked_elsewhere' };
        if (!link) await change(({ purchases }) => ({ purchases: [...purchases, { id, uid }] }));
        return ok(accountOf(uid));
      }),

    movePurchase: (token, proof) =>
      serveSession(token, async (uid) => {
        const id = purchaseIdIn(proof);
        await change(({ purchases }) => ({
          purchases: [...purchases.filter((row) => row.id !== id), { id, uid }],
        }));
        return ok(accountOf(uid));
      }),

    releasePurchase: (token, { purchaseId }) =>
      serveSession(token, async (uid) => {
        await change(({ purchases }) => ({
          purchases: purchases.filter((row) => row.id !== purchaseId || row.uid !== uid),
        }));
        return ok(accountOf(uid));
      }),

    deleteAccount: (token, { appleCode }) =>
      serveSession(token, async (uid) => {
        await change(({ sessions, purchases, typedNames }) => ({
          typedNames: typedNames.filter((row) => row.uid !== uid),
          sessions: sessions.filter((row) => row.uid !== uid),
          purchases: purchases.filter((row) => row.uid !== uid),
        }));
        return ok({ appleRevoked: appleCode !== undefined });
      }),
  };
}

function ok<Reply>(reply: Reply): Answer<Reply> {
  return Promise.resolve({ outcome: 'ok', reply });
}

/** The fake store signs nothing: its proof is the id of the purchase. */
function purchaseIdIn(proof: PurchaseProof): string {
  return proof.store === 'apple' ? proof.jws : proof.json;
}
