import { Redirect } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useProfile } from '@/application/profile/profile';
import { useInterruptedPick } from '@/features/add-question/draft/interrupted-pick';
import { ReminderWatch } from '@/features/profile/reminders/reminder-watch';
import { TabBar } from '@/shared/components/navigation/tab-bar';

export default function TabsLayout(): ReactNode {
  const { onboardingSeen } = useProfile();
  useInterruptedPick();

  if (!onboardingSeen) return <Redirect href="/guide" />;
  return (
    <ReminderWatch>
      <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />} />
    </ReminderWatch>
  );
}
