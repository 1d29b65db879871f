import type {
  AccountReply,
  AppleSignInRequest,
  DeleteAccountReply,
  DeleteAccountRequest,
  DeletionReply,
  GoogleSignInRequest,
  NameRequest,
  NonceReply,
  ProReply,
  PurchaseKey,
  PurchaseProof,
  RefusalCode,
  SignInReply,
} from '@ramak/contract';

/** `offline` also stands for a server that is slow, unreachable or failing. */
export type ApiResult<Reply> =
  | { outcome: 'ok'; reply: Reply }
  | { outcome: 'refused'; code: RefusalCode; isRefunded?: true }
  | { outcome: 'offline' };

/** Ramak's own server. No call rejects. `token` is the session token that signing in gives. */
export interface AuthApi {
  /** For the provider to put in its identity token. It can be used once, within ten minutes. */
  requestNonce: () => Promise<ApiResult<NonceReply>>;
  signInWithGoogle: (request: GoogleSignInRequest) => Promise<ApiResult<SignInReply>>;
  signInWithApple: (request: AppleSignInRequest) => Promise<ApiResult<SignInReply>>;
  signOut: (token: string) => Promise<ApiResult<null>>;
  readAccount: (token: string) => Promise<ApiResult<AccountReply>>;
  saveName: (token: string, request: NameRequest) => Promise<ApiResult<AccountReply>>;
  /** Makes the account Pro. Sending the same proof again is harmless. */
  linkPurchase: (token: string, proof: PurchaseProof) => Promise<ApiResult<ProReply>>;
  /** Takes the purchase from the account that has it. */
  movePurchase: (token: string, proof: PurchaseProof) => Promise<ApiResult<ProReply>>;
  releasePurchase: (token: string, purchase: PurchaseKey) => Promise<ApiResult<ProReply>>;
  deleteAccount: (
    token: string,
    request: DeleteAccountRequest,
  ) => Promise<ApiResult<DeleteAccountReply>>;
  /** Whether a session that the server refuses ended because its account was deleted. */
  readDeletion: (token: string) => Promise<ApiResult<DeletionReply>>;
}
