import { space, textScaleLimits } from '@ramak/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { LeadCard } from '@/shared/components/display/card';
import { Legend } from '@/shared/components/display/legend';
import { Text, TextScaleLimit } from '@/shared/components/display/text';
import { formatDay } from '@/shared/i18n/dates';
import { useTranslation } from '@/shared/i18n/use-translation';
import { useColors } from '@/shared/theme/colors';
import type { ProgressOverview } from './progress-overview';

type Week = ProgressOverview['weeks'][number];

const HEIGHT = 96;
/** With more weeks than this, their figures and dates do not fit under the bars. */
const MAX_LABELLED_WEEKS = 4;

/** As shares of a week's width. */
const BAR_WIDTH = 0.36;
const SERIES = [
  { figure: 'added', color: 'wrongMark', left: 0.12 },
  { figure: 'closed', color: 'accent', left: 0.52 },
] as const;

/** Questions added against questions closed, as a pair of bars for each week. */
export function WeekChart({ weeks }: { weeks: Week[] }): ReactNode {
  const { t, language } = useTranslation();
  const largest = Math.max(1, ...weeks.flatMap(({ added, closed }) => [added, closed]));
  const isLabelled = weeks.length <= MAX_LABELLED_WEEKS;
  const spokenWeeks = weeks
    .toReversed()
    .map(({ first, added, closed }) =>
      t('progress.weekOf', { day: formatDay(first, 'long', language), added, closed }),
    );

  return (
    <LeadCard>
      <Text kind="overline" color="textHint" role="heading">
        {t('progress.byWeek')}
      </Text>
      <TextScaleLimit value={textScaleLimits.figure}>
        <View accessible role="img" aria-label={spokenWeeks.join('. ')} style={styles.chart}>
          {!isLabelled && <TopLine value={largest} />}
          <Bars weeks={weeks} largest={largest} />
          {isLabelled ? <WeekLabels weeks={weeks} /> : <EndLabels weeks={weeks} />}
        </View>
      </TextScaleLimit>
      <Legend
        entries={SERIES.map(({ figure, color }) => ({ label: t(`common.${figure}Figure`), color }))}
      />
    </LeadCard>
  );
}

/** Draws in units of one week across and one question down. */
function Bars({ weeks, largest }: { weeks: Week[]; largest: number }): ReactNode {
  const colors = useColors();
  const bar = (x: number, count: number): string =>
    `M${x} ${largest} v${-count} h${BAR_WIDTH} v${count} Z`;

  return (
    <View style={[styles.baseline, { borderBottomColor: colors.edge }]}>
      <Svg
        width="100%"
        height={HEIGHT}
        viewBox={`0 0 ${weeks.length} ${largest}`}
        preserveAspectRatio="none"
      >
        {SERIES.map(({ figure, color, left }) => (
          <Path
            key={figure}
            d={weeks.map((week, index) => bar(index + left, week[figure])).join(' ')}
            fill={colors[color]}
          />
        ))}
      </Svg>
    </View>
  );
}

/** Marks the height of the tallest bar. */
function TopLine({ value }: { value: number }): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.topLine, { borderBottomColor: colors.rule }]}>
      <Text kind="count" color="textHint">
        {value}
      </Text>
    </View>
  );
}

function WeekLabels({ weeks }: { weeks: Week[] }): ReactNode {
  const { language } = useTranslation();
  return (
    <View style={styles.row}>
      {weeks.map((week) => (
        <View key={week.first} style={styles.fill}>
          <View style={styles.figures}>
            {SERIES.map(({ figure }) => (
              <Text
                key={figure}
                kind="count"
                isCentered
                numberOfLines={1}
                adjustsFontSizeToFit
                style={styles.fill}
              >
                {week[figure]}
              </Text>
            ))}
          </View>
          <Text kind="tag" color="textHint" isCentered>
            {formatDay(week.first, 'short', language)}
          </Text>
        </View>
      ))}
    </View>
  );
}

function EndLabels({ weeks: [oldest] }: { weeks: Week[] }): ReactNode {
  const { t, language } = useTranslation();
  return (
    <View style={styles.row}>
      {oldest && (
        <Text kind="tag" color="textHint">
          {formatDay(oldest.first, 'withYear', language)}
        </Text>
      )}
      <Text kind="tag" color="textHint">
        {t('home.thisWeek')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: space.s4 },
  baseline: { borderBottomWidth: 1 },
  topLine: { borderBottomWidth: 1, marginBottom: -space.s4 },
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  fill: { flex: 1 },
  figures: { flexDirection: 'row', alignSelf: 'center', width: '80%' },
});
