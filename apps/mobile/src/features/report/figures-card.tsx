import { space } from '@ramak/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DayBars } from '@/application/calendar/day-bars';
import { Button } from '@/shared/components/controls/button';
import { RoundButton } from '@/shared/components/controls/round-button';
import { LeadCard } from '@/shared/components/display/card';
import { Figures } from '@/shared/components/display/figures';
import { Note, Text } from '@/shared/components/display/text';
import { DAYS_IN_WEEK, daysAfter, mondayOf, type Day } from '@/shared/core/days';
import { formatDay } from '@/shared/i18n/dates';
import { useTranslation } from '@/shared/i18n/use-translation';
import { headlineFigures } from './week-figures';
import type { WeekReport } from './week-report';

interface FiguresCardProps {
  report: WeekReport;
  today: Day;
  /** The Monday that was last asked for, whose report may still be on its way. */
  monday: Day;
  onShowWeek: (monday: Day) => void;
}

export function FiguresCard({ report, today, monday, onShowWeek }: FiguresCardProps): ReactNode {
  const { t } = useTranslation();
  const { dates, change, figures, days } = report;

  return (
    <LeadCard>
      <View style={styles.dates}>
        <Text kind="strong" role="heading" style={styles.fill}>
          {dates}
        </Text>
        <RoundButton
          icon="back"
          label={t('report.previousWeek')}
          onPress={() => onShowWeek(daysAfter(monday, -DAYS_IN_WEEK))}
        />
        <RoundButton
          icon="forward"
          label={t('report.nextWeek')}
          disabled={monday === mondayOf(today)}
          onPress={() => onShowWeek(daysAfter(monday, DAYS_IN_WEEK))}
        />
      </View>
      {change === null ? (
        <QuietWeek report={report} today={today} onShowWeek={onShowWeek} />
      ) : (
        <>
          <Text>{change}</Text>
          <Figures figures={headlineFigures(figures, t)} />
          {figures.freeAttempts > 0 && (
            <Note>{t('report.freeAttempts', { count: figures.freeAttempts })}</Note>
          )}
          <Text kind="overline" color="textHint" role="heading">
            {t('report.byDay')}
          </Text>
          <DayBars days={days} />
        </>
      )}
    </LeadCard>
  );
}

function QuietWeek({
  report: { lastActiveMonday },
  today,
  onShowWeek,
}: Omit<FiguresCardProps, 'monday'>): ReactNode {
  const { t, language } = useTranslation();
  const isLastWeek = lastActiveMonday === daysAfter(mondayOf(today), -DAYS_IN_WEEK);

  return (
    <>
      <Text color="textMuted">{t('report.quiet')}</Text>
      {lastActiveMonday && (
        <Button
          kind="soft"
          label={
            isLastWeek
              ? t('report.seeLastWeek')
              : t('report.seeWeekOf', { day: formatDay(lastActiveMonday, 'long', language) })
          }
          onPress={() => onShowWeek(lastActiveMonday)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  dates: {
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: -space.s8,
    marginRight: -space.s12,
  },
});
