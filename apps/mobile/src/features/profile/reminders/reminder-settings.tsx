import { useState, type ReactNode } from 'react';
import { useApp } from '@/application/app';
import { PermissionBanner } from '@/application/errors/permission-banner';
import { useAction } from '@/application/hooks/use-action';
import { useProfile } from '@/application/profile/profile';
import { changeReminders, type ReminderChanges } from '@/application/reminders/reminders';
import { Button } from '@/shared/components/controls/button';
import { LinkRow, RowGroup, SwitchRow } from '@/shared/components/controls/list-row';
import { Sheet } from '@/shared/components/overlays/sheet';
import { useOverlay } from '@/shared/components/overlays/use-overlay';
import { Banner } from '@/shared/components/status/banner';
import { useTranslation } from '@/shared/i18n/use-translation';
import { useReminderReport } from './reminder-watch';

export function ReminderSettings(): ReactNode {
  const app = useApp();
  const { t } = useTranslation();
  const { reminderOn, weeklyReminderOn, reminderTime } = useProfile();
  const { status, setStatus } = useReminderReport();
  const wheelSheet = useOverlay();
  const [wheelTime, setWheelTime] = useState(reminderTime);
  const { timePicker } = app;

  const change = useAction(
    'change reminders',
    async (changes: ReminderChanges) => {
      setStatus(await changeReminders(app, changes));
    },
    'profile.remindersFailed',
  );

  const pickTime = useAction(
    'pick reminder time',
    async () => {
      if (timePicker.kind === 'wheel') {
        setWheelTime(reminderTime);
        wheelSheet.open();
        return;
      }
      const time = await timePicker.ask(reminderTime);
      if (time !== null) change.run({ reminderTime: time });
    },
    'profile.remindersFailed',
  );

  const saveWheelTime = (): void =>
    wheelSheet.closeThen(() => change.run({ reminderTime: wheelTime }));

  return (
    <>
      <RowGroup>
        <SwitchRow
          icon="bell"
          label={t('profile.daily')}
          isOn={reminderOn}
          onChange={(isOn) => change.run({ reminderOn: isOn })}
        />
        <LinkRow
          icon="clock"
          label={t('profile.time')}
          value={reminderTime}
          onPress={pickTime.run}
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
      <Banner
        message={
          status === 'failed' ? t('profile.remindersFailed') : (change.message ?? pickTime.message)
        }
      />

      {timePicker.kind === 'wheel' && (
        <Sheet
          overlay={wheelSheet}
          title={t('profile.time')}
          action={<Button label={t('common.save')} onPress={saveWheelTime} />}
        >
          <timePicker.Wheel value={wheelTime} onChange={setWheelTime} />
        </Sheet>
      )}
    </>
  );
}
