import { space, textScaleLimits } from '@ramak/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Polyline } from 'react-native-svg';
import { LeadCard } from '@/shared/components/display/card';
import { Legend } from '@/shared/components/display/legend';
import { Text, TextScaleLimit } from '@/shared/components/display/text';
import { formatDay } from '@/shared/i18n/dates';
import { useTranslation } from '@/shared/i18n/use-translation';
import { useColors } from '@/shared/theme/colors';
import type { ProgressOverview } from './progress-overview';

type Week = ProgressOverview['weeks'][number];

/** The plot stretches from this width to its card's. */
const WIDTH = 280;
const HEIGHT = 96;
const LINE_WIDTH = 2;
/** With more weeks than this, their figures and dates do not fit under the bars. */
const MAX_WEEKS_AS_BARS = 4;

/** As shares of a week's width. */
const BAR_WIDTH = 0.36;
const SERIES = [
  { figure: 'added', color: 'wrongMark', left: 0.12 },
  { figure: 'closed', color: 'accent', left: 0.52 },
] as const;

/** Questions added against questions closed: bars for a few weeks, and lines for many. */
export function WeekChart({ weeks }: { weeks: Week[] }): ReactNode {
  const { t, language } = useTranslation();
  const largest = Math.max(1, ...weeks.flatMap(({ added, closed }) => [added, closed]));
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
        <View accessible role="img" aria-label={spokenWeeks.join('. ')}>
          {weeks.length <= MAX_WEEKS_AS_BARS ? (
            <WeekBars weeks={weeks} largest={largest} />
          ) : (
            <WeekLines weeks={weeks} largest={largest} />
          )}
        </View>
      </TextScaleLimit>
      <Legend
        entries={SERIES.map(({ figure, color }) => ({ label: t(`common.${figure}Figure`), color }))}
      />
    </LeadCard>
  );
}

interface PlotProps {
  weeks: Week[];
  largest: number;
}

/** Draws in units of one week across and one question down. */
function WeekBars({ weeks, largest }: PlotProps): ReactNode {
  const { language } = useTranslation();
  const colors = useColors();
  const bar = (x: number, count: number): string =>
    `M${x} ${largest} v${-count} h${BAR_WIDTH} v${count} Z`;

  return (
    <>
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
      <View style={[styles.axis, { borderTopColor: colors.edge }]}>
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
    </>
  );
}

function WeekLines({ weeks, largest }: PlotProps): ReactNode {
  const { t, language } = useTranslation();
  const colors = useColors();
  const [oldest] = weeks;
  const xOf = (index: number): number => (WIDTH * index) / (weeks.length - 1);
  const yOf = (count: number): number =>
    LINE_WIDTH / 2 + (HEIGHT - LINE_WIDTH) * (1 - count / largest);

  return (
    <>
      <View style={[styles.topLine, { borderBottomColor: colors.rule }]}>
        <Text kind="count" color="textHint">
          {largest}
        </Text>
      </View>
      <Svg
        width="100%"
        height={HEIGHT}
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
        preserveAspectRatio="none"
      >
        {SERIES.map(({ figure, color }) => (
          <Polyline
            key={figure}
            points={weeks.map((week, index) => `${xOf(index)},${yOf(week[figure])}`).join(' ')}
            fill="none"
            stroke={colors[color]}
            strokeWidth={LINE_WIDTH}
            strokeLinejoin="round"
          />
        ))}
      </Svg>
      <View style={[styles.axis, { borderTopColor: colors.edge }]}>
        {oldest && (
          <Text kind="tag" color="textHint">
            {formatDay(oldest.first, 'withYear', language)}
          </Text>
        )}
        <Text kind="tag" color="textHint">
          {t('home.thisWeek')}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  topLine: { borderBottomWidth: 1 },
  axis: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingTop: space.s4,
    borderTopWidth: 1,
  },
  fill: { flex: 1 },
  figures: { flexDirection: 'row', alignSelf: 'center', width: '80%' },
});
