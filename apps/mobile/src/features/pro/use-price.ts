import { useCallback, useEffect, useState } from 'react';
import { useApp } from '@/application/app-context';
import type { PriceAnswer } from '@/infrastructure/ports/billing';
import type { StringKey } from '@/shared/i18n/translate';
import { askPrice } from './purchase';

export interface Price {
  /** `null` until the store has named it. */
  amount: string | null;
  /** Why the store named none. */
  problem: StringKey | null;
  retry: () => void;
}

export function usePrice(): Price {
  const app = useApp();
  const [answer, setAnswer] = useState<PriceAnswer | null>(null);
  const load = useCallback(() => void askPrice(app).then(setAnswer), [app]);
  const problem = answer && problemOf(answer);

  function retry(): void {
    setAnswer(null);
    load();
  }

  useEffect(load, [load]);

  return { amount: answer?.outcome === 'priced' ? answer.price : null, problem, retry };
}

function problemOf({ outcome }: PriceAnswer): StringKey | null {
  if (outcome === 'priced') return null;
  return outcome === 'offline' ? 'failure.needsInternet' : 'pro.unavailable';
}
