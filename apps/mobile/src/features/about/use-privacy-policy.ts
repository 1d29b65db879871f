import { router } from 'expo-router';
import { useApp } from '@/application/app';
import { useAction, type Action } from '@/application/hooks/use-action';
import { useTranslation } from '@/shared/i18n/use-translation';

/** Opens the server's policy in the browser, or the app's own summary in a build without a server. */
export function usePrivacyPolicy(): Action<[]> {
  const { serverUrl, system } = useApp();
  const { language } = useTranslation();

  return useAction(
    'open the privacy policy',
    async () => {
      if (serverUrl === null) router.navigate('/privacy');
      else await system.openInBrowser(`${serverUrl}/privacy?lang=${language}`);
    },
    'about.noBrowser',
  );
}
