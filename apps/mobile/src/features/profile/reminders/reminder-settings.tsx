import type { ReactNode } from 'react';
import { useApp } from '@/application/app';
import { PermissionBanner } from '@/application/errors/permission-banner';
import { useAction } from '@/application/hooks/use-action';
import { useProfile } from '@/application/profile/profile';
import { changeReminders, type ReminderChanges } from '@/application/reminders/reminders';
import { RowGroup, SwitchRow } from '@/shared/components/controls/list-row';
import { Banner } from '@/shared/components/status/banner';
import { useTranslation } from '@/shared/i18n/use-translation';
import { PickerRow } from '../picker-row';
import { useReminderReport } from './reminder-watch';

export function ReminderSettings(): ReactNode {
  const app = useApp();
  const { t } = useTranslation();
  const { reminderOn, weeklyReminderOn, reminderTime } = useProfile();
  const { status, setStatus } = useReminderReport();

  const change = useAction(
    'change reminders',
    async (changes: ReminderChanges) => {
      setStatus(await changeReminders(app, changes));
    },
    'profile.remindersFailed',
  );

  return (
    <>
      <RowGroup>
        <SwitchRow
          icon="bell"
          label={t('profile.daily')}
          detail={t('profile.dailyDetail')}
          isOn={reminderOn}
          onChange={(isOn) => change.run({ reminderOn: isOn })}
        />
        <PickerRow
          icon="clock"
          label={t('profile.time')}
          text={
            app.notifications.mayBeLate ? t('profile.around', { time: reminderTime }) : reminderTime
          }
          picker={app.timePicker}
          initialValue={reminderTime}
          onPick={(time) => change.run({ reminderTime: time })}
        />
        <SwitchRow
          icon="chart"
          label={t('profile.weekly')}
          detail={t('profile.weeklyDetail')}
          isOn={weeklyReminderOn}
          onChange={(isOn) => change.run({ weeklyReminderOn: isOn })}
        />
      </RowGroup>
      {status === 'denied' && <PermissionBanner message={t('profile.remindersDenied')} />}
      <Banner message={status === 'failed' ? t('profile.remindersFailed') : change.message} />
    </>
  );
}
