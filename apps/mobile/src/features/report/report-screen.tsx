import { sizes, space } from '@ramak/tokens';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToday } from '@/application/calendar/today';
import { useDatabaseQuery } from '@/application/queries/use-database-query';
import { QuestionGrid } from '@/application/questions/question-grid';
import { QuestionTile } from '@/application/questions/question-tile';
import { Button } from '@/shared/components/controls/button';
import { SubjectFilter } from '@/shared/components/controls/subject-filter';
import { Card } from '@/shared/components/display/card';
import { Text } from '@/shared/components/display/text';
import { Column, Screen } from '@/shared/components/layout/screen';
import { Section } from '@/shared/components/layout/section';
import { TopBar } from '@/shared/components/navigation/top-bar';
import { useOverlay } from '@/shared/components/overlays/use-overlay';
import { NotLoaded } from '@/shared/components/status/loaded';
import {
  DAYS_IN_WEEK,
  daysAfter,
  daysBetween,
  mondayOf,
  weekFrom,
  type Day,
} from '@/shared/core/days';
import { nameOf } from '@/shared/core/labels';
import { EVERY_QUESTION } from '@/shared/core/question-filter';
import { useTranslation } from '@/shared/i18n/use-translation';
import { FiguresCard } from './figures-card';
import { ShareSheet } from './share/share-sheet';
import { TallyRows, TopicRows } from './tally-rows';
import { listsOf, readWeekReport, type WeekReport } from './week-report';

export function ReportScreen(): ReactNode {
  const { t, language } = useTranslation();
  const today = useToday();
  const shareSheet = useOverlay();
  const [subjectId, setSubjectId] = useState<number | null>(null);
  const [weeksBack, setWeeksBack] = useState(0);

  const monday = daysAfter(mondayOf(today), -weeksBack * DAYS_IN_WEEK);
  const filter = useMemo(
    () => ({ ...EVERY_QUESTION, period: weekFrom(monday), subjectId }),
    [monday, subjectId],
  );
  const query = useDatabaseQuery(
    'weekly report',
    readWeekReport,
    [{ monday, subjectId }, today, language],
    { keepsPreviousData: true },
  );
  const report = query.data;
  const hasQuestions = Boolean(report?.bySubject.length);

  function showWeek(nextMonday: Day): void {
    setWeeksBack(daysBetween(nextMonday, mondayOf(today)) / DAYS_IN_WEEK);
  }

  return (
    <Screen
      topBar={<TopBar title={t('home.weeklyReport')} />}
      actions={
        <Button
          icon="share"
          label={t('common.share')}
          disabled={!hasQuestions}
          onPress={shareSheet.open}
        />
      }
    >
      {report && !query.isError ? (
        <QuestionGrid
          filter={filter}
          renderTile={(question) => (
            <QuestionTile
              question={question}
              subject={nameOf(report.subjects, question.subjectId)}
            />
          )}
          header={
            <>
              <SubjectFilter
                subjects={report.subjects}
                subjectId={subjectId}
                onChange={setSubjectId}
              />
              <FiguresCard report={report} today={today} monday={monday} onShowWeek={showWeek} />
              {hasQuestions && <TallyCards report={report} />}
              {hasQuestions && <Section title={t('report.questions')} />}
            </>
          }
        />
      ) : (
        <Column>
          <NotLoaded query={query} skeleton={[44, 320, 160]} />
        </Column>
      )}
      {report && <ShareSheet overlay={shareSheet} report={report} />}
    </Screen>
  );
}

function TallyCards({ report }: { report: WeekReport }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.cards}>
      {listsOf(report).map(({ title, tallies }) => (
        <Card key={title} style={styles.card}>
          <Text kind="overline" color="textHint" role="heading">
            {t(title)}
          </Text>
          {title === 'report.topics' ? (
            <TopicRows topics={report.topics} />
          ) : (
            <TallyRows tallies={tallies} />
          )}
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s12 },
  card: { flexGrow: 1, flexShrink: 1, flexBasis: sizes.column / 2 - space.s20 },
});
