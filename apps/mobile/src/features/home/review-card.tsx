import { space } from '@ramak/tokens';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useComingExamDate } from '@/application/calendar/exam-date';
import { Button } from '@/shared/components/controls/button';
import { LeadCard } from '@/shared/components/display/card';
import { Ring } from '@/shared/components/display/ring';
import { Note, Text } from '@/shared/components/display/text';
import { SideBySide } from '@/shared/components/layout/side-by-side';
import type { Day } from '@/shared/core/days';
import { describeDay } from '@/shared/i18n/dates';
import { useTranslation } from '@/shared/i18n/use-translation';
import type { HomeSummary } from './home-summary';
import { offersMockExam } from './mock-exam-offer';

/** After a break that leaves more questions overdue than this, Home offers to start with this many. */
const PORTION = 10;

interface ReviewCardProps {
  summary: HomeSummary;
  today: Day;
}

export function ReviewCard({ summary, today }: ReviewCardProps): ReactNode {
  const { t } = useTranslation();
  const { dueCount, progress } = summary;
  const dueWords = t('home.due', { count: dueCount });

  return (
    <LeadCard hasWorkWaiting={dueCount > 0} style={styles.card}>
      <SideBySide aside={<Ring {...progress} />}>
        <Text kind="overline" color="textHint" role="heading">
          {t('home.todaysReview')}
        </Text>
        <View accessible aria-label={`${dueCount} ${dueWords}`}>
          <Text kind="figure">{dueCount}</Text>
          <Note>{dueWords}</Note>
        </View>
      </SideBySide>
      <NextStep summary={summary} today={today} />
    </LeadCard>
  );
}

function NextStep({ summary, today }: ReviewCardProps): ReactNode {
  const { t } = useTranslation();
  const { dueCount, progress } = summary;

  if (progress.total === 0) return <Text color="textMuted">{t('home.empty')}</Text>;
  if (dueCount > 0) return <StartButtons offersPortion={summary.overdueCount > PORTION} />;
  return <NothingDue summary={summary} today={today} />;
}

function NothingDue({ summary: { nextDueDay, progress }, today }: ReviewCardProps): ReactNode {
  const { t, language } = useTranslation();
  const examDate = useComingExamDate();

  return (
    <>
      <View>
        <Text kind="strong" color="accent">
          {t('home.allDone')}
        </Text>
        {nextDueDay && (
          <Note>{t('home.nextDue', { day: describeDay(nextDueDay, today, language) })}</Note>
        )}
      </View>
      {offersMockExam(progress, today, examDate) && (
        <Button
          kind="soft"
          label={t('home.takeMockExam')}
          onPress={() => router.navigate('/mock-exam')}
        />
      )}
    </>
  );
}

function StartButtons({ offersPortion }: { offersPortion: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.buttons}>
      <Button
        label={t('home.startReview')}
        onPress={() => router.navigate('/review')}
        style={styles.button}
      />
      {offersPortion && (
        <Button
          kind="soft"
          label={t('home.startPortion', { count: PORTION })}
          onPress={() => router.navigate({ pathname: '/review/quiz', params: { limit: PORTION } })}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.s16 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s8 },
  button: { flexGrow: 1 },
});
