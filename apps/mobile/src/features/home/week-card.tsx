import { space } from '@ramak/tokens';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { headlineFigures } from '@/application/calendar/week-figures';
import type { WeekFigures } from '@/infrastructure/database/weekly-report';
import { Touchable } from '@/shared/components/controls/touchable';
import { cardSurface } from '@/shared/components/display/card';
import { Figures } from '@/shared/components/display/figures';
import { Icon } from '@/shared/components/display/icon';
import { Text } from '@/shared/components/display/text';
import { useTranslation } from '@/shared/i18n/use-translation';
import { useColors } from '@/shared/theme/colors';

export function WeekCard({ week }: { week: WeekFigures }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const figures = headlineFigures(week, t);

  return (
    <Touchable
      label={t('home.weeklyReport')}
      aria-valuetext={figures.map(({ label, value }) => `${label}: ${value}`).join(', ')}
      onPress={() => router.navigate('/report')}
      style={[cardSurface(colors), styles.card]}
    >
      <View style={styles.head}>
        <Text kind="overline" color="textHint">
          {t('home.thisWeek')}
        </Text>
        <Icon name="forward" color="textHint" size={18} />
      </View>
      <Figures figures={figures} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.s4, padding: space.s16 },
  head: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
