import { useState, type ReactNode } from 'react';
import { useApp } from '@/application/app';
import { PermissionBanner } from '@/application/errors/permission-banner';
import { useAction } from '@/application/hooks/use-action';
import { changeReminders, declineReminders } from '@/application/reminders/reminders';
import { useToast } from '@/shared/components/overlays/toast';
import { Banner } from '@/shared/components/status/banner';
import { useTranslation } from '@/shared/i18n/use-translation';
import { QuietNotice } from './quiet-notice';

export function ReminderOffer(): ReactNode {
  const app = useApp();
  const { t } = useTranslation();
  const toast = useToast();
  const [isDenied, setIsDenied] = useState(false);
  const decline = useAction('decline reminders', () => declineReminders(app));

  const accept = useAction(
    'accept reminders',
    async () => {
      const outcome = await changeReminders(app, { reminderOn: true });
      setIsDenied(outcome === 'denied');
      if (outcome === 'done') toast(t('home.reminderIsOn'));
    },
    'profile.remindersFailed',
  );

  return (
    <>
      {isDenied && <PermissionBanner message={t('profile.remindersDenied')} />}
      <Banner message={accept.message ?? decline.message} />
      <QuietNotice
        icon="bell"
        message={t('home.reminderOffer')}
        accept={{ label: t('home.remindMe'), onPress: accept.run }}
        decline={{ label: t('home.noThanks'), onPress: decline.run }}
      />
    </>
  );
}
