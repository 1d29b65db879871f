import { space } from '@ramak/tokens';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ArchiveCounts } from '@/infrastructure/database/whole-archive';
import { Button } from '@/shared/components/button';
import { Dialog } from '@/shared/components/dialog';
import { Text } from '@/shared/components/text';
import { useOverlay, type Overlay } from '@/shared/components/use-overlay';
import { useTranslation } from '@/shared/i18n/use-translation';
import { useColors } from '@/shared/theme/colors';
import { useLayout } from '@/shared/theme/use-layout';
import type { Backup } from './read-backup';
import { COUNTED, formatMoment } from './wording';

interface Comparison {
  backup: Backup;
  current: ArchiveCounts;
}

interface ReplacePrompt {
  /** Resolves with whether to replace the archive, once the dialog has left the screen. */
  ask: (comparison: Comparison) => Promise<boolean>;
  asked: (Comparison & { answer: (isConfirmed: boolean) => void }) | null;
  overlay: Overlay;
}

export function useReplacePrompt(): ReplacePrompt {
  const overlay = useOverlay();
  const [asked, setAsked] = useState<ReplacePrompt['asked']>(null);

  async function ask(comparison: Comparison): Promise<boolean> {
    overlay.open();
    const isConfirmed = await new Promise<boolean>((answer) => setAsked({ ...comparison, answer }));
    await overlay.close();
    return isConfirmed;
  }

  return { ask, asked, overlay };
}

export function ReplaceDialog({ prompt }: { prompt: ReplacePrompt }): ReactNode {
  const { t, language } = useTranslation();
  if (!prompt.asked) return null;
  const { backup, current, answer } = prompt.asked;

  return (
    <Dialog
      overlay={prompt.overlay}
      icon="warning"
      title={t('backup.replaceTitle')}
      isDestructive
      actions={
        <Button kind="destructive" label={t('backup.replace')} onPress={() => answer(true)} />
      }
      onCancel={() => answer(false)}
    >
      <Text color="textMuted">
        {t('backup.replaceMessage', { date: formatMoment(backup.exportedAt, language) })}
      </Text>
      <CountTable backup={backup} current={current} />
      {backup.missingCount > 0 && (
        <Text kind="small" color="due">
          {t('backup.missingInBackup', { count: backup.missingCount })}
        </Text>
      )}
    </Dialog>
  );
}

function CountTable({ backup, current }: Comparison): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { hasLargeText } = useLayout();
  const rows = COUNTED.map((kind) => ({
    label: t(`backup.${kind}`),
    now: current[kind],
    inBackup: backup.archive[kind].length,
  }));

  if (hasLargeText)
    return rows.map((row) => <Text key={row.label}>{t('backup.counts', row)}</Text>);
  return (
    <View>
      <View aria-hidden style={styles.row}>
        <Text kind="tag" color="textHint" style={styles.cell}>
          {t('backup.now')}
        </Text>
        <Text kind="tag" color="textHint" style={styles.cell}>
          {t('backup.inBackup')}
        </Text>
      </View>
      {rows.map((row) => (
        <View
          key={row.label}
          accessible
          aria-label={t('backup.counts', row)}
          style={[styles.row, { borderTopWidth: 1, borderTopColor: colors.rule }]}
        >
          <Text kind="small" style={styles.label}>
            {row.label}
          </Text>
          <Text kind="heading" color="textMuted" style={styles.cell}>
            {row.now}
          </Text>
          <Text kind="heading" style={styles.cell}>
            {row.inBackup}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingVertical: space.hair,
  },
  label: { flex: 1 },
  cell: { width: '30%', textAlign: 'right' },
});
