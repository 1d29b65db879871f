import { space } from '@ramak/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SubjectMatches } from '@/infrastructure/database/queries/question-search';
import { SubjectDot } from '@/shared/components/display/subject-dot';
import { Text } from '@/shared/components/display/text';
import { sumOf } from '@/shared/core/lists';
import { useTranslation } from '@/shared/i18n/use-translation';

/** A line for each selected subject with its count, and one for the questions that the filter hides. */
export function SelectionSummary({ subjects }: { subjects: SubjectMatches[] }): ReactNode {
  const { t } = useTranslation();
  const hiddenCount = sumOf(subjects.map(({ count, matchCount }) => count - matchCount));

  return (
    <View style={styles.lines}>
      {subjects.map(({ id, name, count }) => (
        <View key={id} style={styles.line}>
          <SubjectDot subjectId={id} />
          <Text style={styles.text}>{`${name}: ${t('common.questions', { count })}`}</Text>
        </View>
      ))}
      {hiddenCount > 0 && <Text>{t('archive.hiddenByFilter', { count: hiddenCount })}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { gap: space.s4 },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.s8 },
  text: { flexShrink: 1 },
});
