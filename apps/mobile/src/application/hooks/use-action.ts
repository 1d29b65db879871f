import { useRef, useState } from 'react';
import type { StringKey } from '@/shared/i18n/translate';
import { useTranslation } from '@/shared/i18n/use-translation';
import { useApp } from '../app';
import { logAndExplain } from '../errors/failure';
import type { Notice } from '../errors/notice';

export interface Action<Inputs extends unknown[]> {
  /** Does nothing while an earlier run is in progress, so a double tap runs the work once. */
  run: (...inputs: Inputs) => void;
  isBusy: boolean;
  /** For a `Banner`: why the last run failed, or the notice that it resolved with. */
  message: string | null;
  messageKind: Notice['kind'];
  clearMessage: () => void;
}

type Work<Inputs extends unknown[]> =
  ((...inputs: Inputs) => Promise<Notice | null>) | ((...inputs: Inputs) => Promise<void> | void);

/**
 * Work that a tap starts. `operation` names it in the error log, and `fallback` is the message for
 * an error that has none of its own.
 */
export function useAction<Inputs extends unknown[]>(
  operation: string,
  work: Work<Inputs>,
  fallback: StringKey = 'failure.notSaved',
): Action<Inputs> {
  const app = useApp();
  const { t } = useTranslation();
  const isRunning = useRef(false);
  const [isBusy, setIsBusy] = useState(false);
  const [notice, setNotice] = useState<Notice | null>(null);

  async function runOnce(inputs: Inputs): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsBusy(true);
    setNotice(null);
    try {
      setNotice((await work(...inputs)) ?? null);
    } catch (error) {
      setNotice(await logAndExplain(app, operation, error, fallback));
    } finally {
      isRunning.current = false;
      setIsBusy(false);
    }
  }

  return {
    run: (...inputs) => void runOnce(inputs),
    isBusy,
    message: notice && t(notice.messageKey, notice.values),
    messageKind: notice?.kind ?? 'failure',
    clearMessage: () => setNotice(null),
  };
}
