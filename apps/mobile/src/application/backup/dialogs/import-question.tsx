import { space } from '@ramak/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ArchiveCounts } from '@/infrastructure/database/archive/whole-archive';
import type { ConfirmOptions } from '@/shared/components/dialogs/confirm-dialog';
import { Text } from '@/shared/components/display/text';
import type { Language } from '@/shared/core/profile';
import { translators } from '@/shared/i18n/translate';
import { useTranslation } from '@/shared/i18n/use-translation';
import { useColors } from '@/shared/theme/colors';
import { useLayout } from '@/shared/theme/use-layout';
import type { Backup } from '../format/read-backup';
import { COUNTED, formatMoment } from './wording';

interface Comparison {
  backup: Backup;
  current: ArchiveCounts;
}

/** What the student is asked before a backup takes the place of the archive. */
export function importQuestion(
  { backup, current, isBlank }: Comparison & { isBlank: boolean },
  language: Language,
): ConfirmOptions {
  const t = translators[language];
  const kind = isBlank ? 'load' : 'replace';
  return {
    title: t(`backup.${kind}Title`),
    message: t(`backup.${kind}Message`, { date: formatMoment(backup.exportedAt, language) }),
    confirmLabel: t(`backup.${kind}`),
    isHarmless: isBlank,
    details: (
      <>
        <CountTable backup={backup} current={current} />
        {backup.missingCount > 0 && (
          <Text kind="small" color="due">
            {t('backup.missingInBackup', { count: backup.missingCount })}
          </Text>
        )}
      </>
    ),
  };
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
    paddingVertical: space.s4,
  },
  label: { flex: 1 },
  cell: { width: '30%', textAlign: 'right' },
});
