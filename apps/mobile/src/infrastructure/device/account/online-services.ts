import { Platform } from 'react-native';
import { z } from 'zod';
import type { ErrorLog } from '@/infrastructure/ports/error-log';
import type { OnlineServices } from '@/infrastructure/ports/services';
import { storeBilling } from '../../../../modules/store-billing';
import { createAppleSignIn } from './apple-sign-in';
import { createBilling } from './billing';
import { createGoogleSignIn } from './google-sign-in';
import { createHttpAuthApi } from './http-auth-api';

const setting = z.string().catch('');
const settingsSchema = z.object({
  serverUrl: setting,
  proProductId: setting,
  googleWebClientId: setting,
  googleIosClientId: setting,
});

/** Takes `extra` from app.json. A service whose setting is empty is shown as unavailable. */
export function createOnlineServices(extra: unknown, errorLog: ErrorLog): OnlineServices {
  const settings = settingsSchema.parse(extra);
  const { googleWebClientId: webClientId, googleIosClientId: iosClientId } = settings;
  const isIos = Platform.OS === 'ios';
  const hasServer = settings.serverUrl !== '';
  const hasGoogleClient = webClientId !== '' && (!isIos || iosClientId !== '');

  return {
    billing: createBilling(storeBilling, settings.proProductId, errorLog),
    authApi: createHttpAuthApi(settings.serverUrl),
    serverUrl: hasServer ? settings.serverUrl.replace(/\/$/, '') : null,
    signInProviders: {
      google:
        hasServer && hasGoogleClient
          ? createGoogleSignIn({ webClientId, iosClientId }, errorLog)
          : null,
      apple: hasServer && isIos ? createAppleSignIn(errorLog) : null,
    },
  };
}
