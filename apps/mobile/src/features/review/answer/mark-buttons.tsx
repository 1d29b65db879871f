import { space } from '@ramak/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/shared/components/controls/button';
import type { Result } from '@/shared/core/question';
import { useTranslation } from '@/shared/i18n/use-translation';

const MARKS: Result[] = ['unsolved', 'solved'];

interface MarkButtonsProps {
  /** Its button is the solid one. With `null`, the two look alike. */
  mainResult: Result | null;
  onMark: (result: Result) => void;
}

export function MarkButtons({ mainResult, onMark }: MarkButtonsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      {MARKS.map((result) => (
        <View key={result} style={styles.half}>
          <Button
            kind={result === mainResult ? 'solid' : 'outline'}
            label={t(`common.${result}`)}
            onPress={() => onMark(result)}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.s12 },
  half: { flex: 1 },
});
