import { useEffect } from 'react';
import { logAs } from '@/infrastructure/ports/error-log';
import { useApp } from '../app';
import { useForeground } from '../hooks/use-foreground';
import { endAppleSession, endAppleSessionIfRevoked } from './apple-revocation';
import { refreshEntitlementQuietly } from './entitlement';
import { useSignOutToast } from './use-sign-out-toast';

/** Refreshes Pro after changes outside the app: approvals, refunds and ended sessions. */
export function useEntitlementWatch(): void {
  const app = useApp();
  useSignOutToast();

  useForeground(() => refreshEntitlementQuietly(app));
  useEffect(() => app.network.onOnline(() => refreshEntitlementQuietly(app)), [app]);

  useEffect(() => {
    refreshEntitlementQuietly(app);
    return app.billing.onChange(() => refreshEntitlementQuietly(app));
  }, [app]);

  useEffect(() => {
    const logFailure = logAs(app.errorLog, 'follow a revocation at Apple');
    endAppleSessionIfRevoked(app).catch(logFailure);
    return app.signInProviders.apple?.onRevoked(() => void endAppleSession(app).catch(logFailure));
  }, [app]);
}
