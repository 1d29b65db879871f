import { space } from '@ramak/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/shared/components/display/card';
import { ProgressTrack } from '@/shared/components/display/linear-progress';
import { SubjectDot } from '@/shared/components/display/subject-dot';
import { Text } from '@/shared/components/display/text';
import { Section } from '@/shared/components/layout/section';
import { useTranslation } from '@/shared/i18n/use-translation';
import { scoresBySubject } from '../quiz/quiz-results';
import type { QuizResult } from '../quiz/quiz-store';

export function SubjectScores({ results }: { results: QuizResult[] }): ReactNode {
  const { t } = useTranslation();

  return (
    <Section title={t('review.solvedBySubject')}>
      <Card>
        {scoresBySubject(results).map(({ subjectId, name, solved, total }) => (
          <View
            key={subjectId}
            accessible
            aria-label={t('review.subjectScore', { name, solved, total })}
            style={styles.subject}
          >
            <View style={styles.row}>
              <SubjectDot subjectId={subjectId} />
              <Text style={styles.name}>{name}</Text>
              <Text kind="count" color="textMuted">{`${solved} / ${total}`}</Text>
            </View>
            <ProgressTrack done={solved} total={total} />
          </View>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  subject: { gap: space.s4 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.s8 },
  name: { flex: 1 },
});
