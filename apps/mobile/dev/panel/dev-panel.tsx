import { reloadAppAsync } from 'expo';
import { useState, type ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, Text } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import type { App } from '@/application/app';
import { refreshToday } from '@/application/calendar/today';
import { loadSampleArchive } from '../sample-archive/load';
import { openSamplePages } from '../sample-pages/open';
import { BILLING_MODES, type FakeBilling } from '../stand-ins/billing';
import type { MovableClock } from '../stand-ins/clock';
import { eraseApp } from './erase-app';

interface DevPanelProps {
  app: App;
  clock: MovableClock;
  billing: FakeBilling;
}

/** A strip under the app, so that it covers none of the app's controls. */
export function DevPanel({ app, clock, billing }: DevPanelProps): ReactNode {
  const [billingMode, setBillingMode] = useState(billing.mode);

  async function advance(days: number): Promise<void> {
    await clock.advance(days);
    refreshToday(app);
  }

  async function changeBillingMode(): Promise<void> {
    const next = BILLING_MODES[BILLING_MODES.indexOf(billingMode) + 1] ?? BILLING_MODES[0];
    await billing.setMode(next);
    setBillingMode(next);
  }

  async function reset(): Promise<void> {
    await eraseApp(app);
    await clock.reset();
    await billing.simulateReinstall();
    await reloadAppAsync();
  }

  return (
    <SafeAreaView testID="dev-panel" edges={['bottom']} style={styles.panel}>
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        <PanelButton label="Sample archive" onPress={() => loadSampleArchive(app)} />
        <PanelButton label="Sample pages" onPress={() => openSamplePages(app)} />
        <PanelButton label="+1 day" onPress={() => advance(1)} />
        <PanelButton label="+1 week" onPress={() => advance(7)} />
        <PanelButton label="Reset app" onPress={reset} />
        <PanelButton label={`Store: ${billingMode}`} onPress={changeBillingMode} />
        <PanelButton label="Approve payment" onPress={billing.approve} />
        <PanelButton label="Refund" onPress={billing.refund} />
      </ScrollView>
    </SafeAreaView>
  );
}

function PanelButton({
  label,
  onPress,
}: {
  label: string;
  onPress: () => Promise<void>;
}): ReactNode {
  const [isBusy, setIsBusy] = useState(false);

  function press(): void {
    setIsBusy(true);
    void onPress().finally(() => setIsBusy(false));
  }

  return (
    <Pressable role="button" disabled={isBusy} onPress={press} style={isBusy && styles.busy}>
      <Text style={styles.label}>{label}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  panel: { backgroundColor: '#2B2B33' },
  label: { color: '#FFFFFF', fontSize: 12, paddingHorizontal: 8, paddingVertical: 6 },
  busy: { opacity: 0.4 },
});
