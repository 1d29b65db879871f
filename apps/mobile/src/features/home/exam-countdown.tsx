import { space } from '@ramak/tokens';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Note } from '@/shared/components/display/text';
import { daysBetween, type Day } from '@/shared/core/days';
import { useTranslation } from '@/shared/i18n/use-translation';

export function ExamCountdown({ today, examDate }: { today: Day; examDate: Day }): ReactNode {
  const { t } = useTranslation();
  const count = daysBetween(today, examDate);
  return (
    <Note style={styles.countdown}>
      {count === 0 ? t('home.examToday') : t('home.daysToExam', { count })}
    </Note>
  );
}

const styles = StyleSheet.create({
  countdown: { paddingBottom: space.s4 },
});
