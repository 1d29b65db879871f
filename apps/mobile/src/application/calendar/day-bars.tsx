import { corners, space, textScaleLimits } from '@ramak/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import type { DayCount } from '@/infrastructure/database/queries/due-questions';
import { Text, TextScaleLimit } from '@/shared/components/display/text';
import { formatDay } from '@/shared/i18n/dates';
import { useTranslation } from '@/shared/i18n/use-translation';
import { useColors } from '@/shared/theme/colors';

const BAR_WIDTH = 20;
const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 44;

/** A bar for each day of a week, under its number of questions. */
export function DayBars({ days }: { days: DayCount[] }): ReactNode {
  const { t, language } = useTranslation();
  const colors = useColors();
  const maxCount = Math.max(1, ...days.map(({ count }) => count));

  return (
    <TextScaleLimit value={textScaleLimits.figure}>
      <View style={styles.chart}>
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
            <Svg
              width={BAR_WIDTH}
              height={Math.max(MIN_BAR_HEIGHT, Math.round((MAX_BAR_HEIGHT * count) / maxCount))}
            >
              <Rect
                width="100%"
                height="100%"
                rx={corners.badge / 2}
                fill={count > 0 ? colors.accent : colors.rule}
              />
            </Svg>
            <Text kind="tag" color="textHint">
              {formatDay(day, 'weekday', language)}
            </Text>
          </View>
        ))}
      </View>
    </TextScaleLimit>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', alignItems: 'flex-end' },
  day: { flex: 1, alignItems: 'center', gap: space.s4 },
});
