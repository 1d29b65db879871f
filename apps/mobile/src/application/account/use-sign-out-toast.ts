import { useEffect, useEffectEvent } from 'react';
import {
  readAccountStatus,
  type AccountNews,
} from '@/infrastructure/database/tables/account-status';
import { logAs } from '@/infrastructure/ports/error-log';
import { useToast } from '@/shared/components/overlays/toast';
import type { StringKey } from '@/shared/i18n/translate';
import { useTranslation } from '@/shared/i18n/use-translation';
import { useApp } from '../app';

/** Announces every sign-out on whichever screen is open, since the server can cause one at any time. */
export function useSignOutToast(): void {
  const app = useApp();
  const { t } = useTranslation();
  const showToast = useToast();

  const announce = useEffectEvent(async () => {
    const { news } = await readAccountStatus(app.database);
    showToast(t(messageKeyOf(news)));
  });

  useEffect(() => {
    return app.profile.subscribe((profile, before) => {
      if (profile.authUid === null && before.authUid !== null)
        announce().catch(logAs(app.errorLog, 'announce sign-out'));
    });
  }, [app]);
}

function messageKeyOf(news: AccountNews | null): StringKey {
  if (news === null) return 'account.signedOut';
  const isDeleted = news === 'deleted' || news === 'removeAtApple';
  return isDeleted ? 'account.deletedToast' : 'account.endedToast';
}
