import { corners, space, textScaleLimits } from '@ramak/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DayCount } from '@/infrastructure/database/due-questions';
import { Card } from '@/shared/components/display/card';
import { Text, TextScaleLimit } from '@/shared/components/display/text';
import { Section } from '@/shared/components/layout/section';
import { formatDay } from '@/shared/i18n/dates';
import { useTranslation } from '@/shared/i18n/use-translation';
import { useColors } from '@/shared/theme/colors';

const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 44;

export function WeekAhead({ days }: { days: DayCount[] }): ReactNode {
  const { t, language } = useTranslation();
  const colors = useColors();
  const maxCount = Math.max(1, ...days.map(({ count }) => count));

  return (
    <Section title={t('review.weekAhead')}>
      <TextScaleLimit value={textScaleLimits.figure}>
        <Card style={styles.chart}>
          {days.map(({ day, count }) => (
            <View
              key={day}
              accessible
              aria-label={`${formatDay(day, 'withWeekday', language)}: ${t('common.questions', { count })}`}
              style={styles.day}
            >
              <Text kind="count" color={count > 0 ? 'text' : 'textHint'}>
                {count}
              </Text>
              <View
                style={[
                  styles.bar,
                  {
                    height: Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * count) / maxCount),
                    backgroundColor: count > 0 ? colors.accent : colors.rule,
                  },
                ]}
              />
              <Text kind="tag" color="textHint">
                {formatDay(day, 'weekday', language)}
              </Text>
            </View>
          ))}
        </Card>
      </TextScaleLimit>
    </Section>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', alignItems: 'flex-end', gap: 0 },
  day: { flex: 1, alignItems: 'center', gap: space.s4 },
  bar: { width: 20, borderRadius: corners.badge },
});
