import { useState } from 'react';
import type { StringKey } from '@/shared/i18n/translate';
import { useTranslation } from '@/shared/i18n/use-translation';
import { useAction } from '../hooks/use-action';
import type { Notice } from './notice';

type Request = () => Promise<Notice | null>;

export interface Requests<Name> {
  /** Does nothing while any request of the screen is under way. */
  run: (name: Name, request: Request) => void;
  running: Name | null;
  /** What the last request has to tell the student, as the props of a `Banner`. */
  banner: { kind: Notice['kind']; message: string | null };
  dismissNotice: () => void;
}

/** A screen's requests to the store or the server, one at a time. */
export function useRequests<Name extends string>(fallback?: StringKey): Requests<Name> {
  const { t } = useTranslation();
  const [lastName, setLastName] = useState<Name | null>(null);
  const [notice, setNotice] = useState<Notice | null>(null);

  const { run, isBusy, failure } = useAction(async (name: Name, request: Request) => {
    setLastName(name);
    setNotice(null);
    setNotice(await request());
  }, fallback);

  return {
    run,
    running: isBusy ? lastName : null,
    banner: notice
      ? { kind: notice.kind, message: t(notice.messageKey) }
      : { kind: 'failure', message: failure },
    dismissNotice: () => setNotice(null),
  };
}
