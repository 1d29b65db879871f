import { useRef, useState } from 'react';
import type { StringKey } from '@/shared/i18n/translate';
import { useTranslation } from '@/shared/i18n/use-translation';
import { useApp } from '../app-context';
import { explain, type Failure } from '../errors/failure';

export interface Action<Inputs extends unknown[]> {
  /** Does nothing while an earlier run is under way, so a double tap does the thing once. */
  run: (...inputs: Inputs) => void;
  isBusy: boolean;
  /** Why the last run failed, in a sentence. */
  failure: string | null;
}

/** Work that a tap starts. `fallback` is the sentence for an error that has none of its own. */
export function useAction<Inputs extends unknown[]>(
  work: (...inputs: Inputs) => unknown,
  fallback: StringKey = 'failure.notSaved',
): Action<Inputs> {
  const { files } = useApp();
  const { t } = useTranslation();
  const isRunning = useRef(false);
  const [isBusy, setIsBusy] = useState(false);
  const [failure, setFailure] = useState<Failure | null>(null);

  async function runOnce(inputs: Inputs): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsBusy(true);
    setFailure(null);
    try {
      await work(...inputs);
    } catch (error) {
      setFailure(explain(error, fallback, files));
    } finally {
      isRunning.current = false;
      setIsBusy(false);
    }
  }

  return {
    run: (...inputs) => void runOnce(inputs),
    isBusy,
    failure: failure && t(failure.messageKey, failure.values),
  };
}
