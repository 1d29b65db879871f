import { space } from '@ramak/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/shared/components/controls/button';
import { DoubleTapGuard } from '@/shared/components/controls/double-tap-guard';
import type { Result } from '@/shared/core/question';
import { useTranslation } from '@/shared/i18n/use-translation';

interface MarkButtonsProps {
  position: number;
  onMark: (result: Result) => void;
}

export function MarkButtons({ position, onMark }: MarkButtonsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <DoubleTapGuard step={position} style={styles.row}>
      <View style={styles.half}>
        <Button kind="outline" label={t('common.unsolved')} onPress={() => onMark('unsolved')} />
      </View>
      <View style={styles.half}>
        <Button label={t('common.solved')} onPress={() => onMark('solved')} />
      </View>
    </DoubleTapGuard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.s12 },
  half: { flex: 1 },
});
