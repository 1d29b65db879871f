import { Redirect } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useApp } from '@/application/app';
import { useProfile } from '@/application/profile/profile';
import { useInterruptedPick } from '@/features/add-question/draft/interrupted-pick';
import { ReminderWatch } from '@/features/profile/reminders/reminder-watch';
import { TabBar } from '@/shared/components/navigation/tab-bar';

export default function TabsLayout(): ReactNode {
  const { hasLostArchive } = useApp();
  const { onboardingSeen } = useProfile();
  useInterruptedPick();

  if (!onboardingSeen) return <Redirect href={hasLostArchive ? '/recovery' : '/guide'} />;
  return (
    <ReminderWatch>
      <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />} />
    </ReminderWatch>
  );
}
