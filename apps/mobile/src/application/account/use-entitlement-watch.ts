import { useEffect } from 'react';
import { logAs } from '@/infrastructure/ports/error-log';
import { useApp } from '../app';
import { useForeground } from '../hooks/use-foreground';
import { refreshEntitlementQuietly } from './entitlement';
import { endSession } from './session';

/** Refreshes Pro after changes outside the app: approvals, refunds and ended sessions. */
export function useEntitlementWatch(): void {
  const app = useApp();

  useForeground(() => refreshEntitlementQuietly(app));

  useEffect(() => {
    refreshEntitlementQuietly(app);
    return app.billing.onChange(() => refreshEntitlementQuietly(app));
  }, [app]);

  useEffect(() => {
    return app.signInProviders.apple?.onRevoked(() => {
      if (app.profile.getState().authProvider === 'apple')
        endSession(app).catch(logAs(app.errorLog, 'sign out'));
    });
  }, [app]);
}
