import type { RefusalCode } from '@ramak/contract';
import type { ApiResult } from '@/infrastructure/ports/auth-api';
import type { StringKey } from '@/shared/i18n/translate';
import type { Notice } from '../errors/notice';

export type ApiProblem = Exclude<ApiResult<unknown>, { outcome: 'ok' }>;

export const NEEDS_INTERNET: Notice = { kind: 'info', messageKey: 'failure.needsInternet' };

const REFUSALS: Partial<Record<RefusalCode, StringKey>> = {
  invalid_token: 'account.notVerified',
  moved_recently: 'account.movedRecently',
  invalid_proof: 'account.nothingToMove',
  rate_limited: 'account.tooManyTries',
};

export function noticeOf(result: ApiProblem): Notice {
  if (result.outcome === 'offline') return NEEDS_INTERNET;
  return { kind: 'failure', messageKey: REFUSALS[result.code] ?? 'account.refused' };
}
