import { space } from '@ramak/tokens';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToday } from '@/application/calendar/today';
import type { CountedLabel } from '@/application/labels/read-labels';
import { useDatabaseQuery } from '@/application/queries/use-database-query';
import { listExamQuestions, type ExamQuestion } from '@/infrastructure/database/study-order';
import { Button } from '@/shared/components/controls/button';
import { Chip, ChipWrap } from '@/shared/components/controls/chip';
import { Field } from '@/shared/components/controls/text-field';
import { Card } from '@/shared/components/display/card';
import { SubjectDot } from '@/shared/components/display/subject-dot';
import { Note, Text } from '@/shared/components/display/text';
import { Loaded } from '@/shared/components/status/loaded';
import type { Label } from '@/shared/core/labels';
import { sumOf } from '@/shared/core/lists';
import { useTranslation } from '@/shared/i18n/use-translation';
import { useLayout } from '@/shared/theme/use-layout';

const SIZES = [10, 20, 40];
const USUAL_SIZE = 20;

interface MockExamProps {
  subjects: CountedLabel[];
  onStart: (ids: number[]) => void;
}

/** The content of the mock exam's sheet. */
export function MockExam({ subjects, onStart }: MockExamProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const total = sumOf(subjects.map(({ count }) => count));
  const sizes = [...new Set(SIZES.map((size) => Math.min(size, total)))];
  const [chosenSize, setChosenSize] = useState(Math.min(USUAL_SIZE, total));
  const query = useDatabaseQuery('mock exam', listExamQuestions, [chosenSize, today], {
    keepsPreviousData: true,
  });

  return (
    <>
      <Note>{t('freeStudy.examRule')}</Note>
      <Loaded query={query} skeleton={[96]}>
        {(questions) => <SubjectShares subjects={subjects} questions={questions} />}
      </Loaded>
      {sizes.length > 1 ? (
        <Field label={t('freeStudy.size')}>
          <ChipWrap>
            {sizes.map((size) => (
              <Chip
                key={size}
                label={String(size)}
                isOn={size === chosenSize}
                onPress={() => setChosenSize(size)}
              />
            ))}
          </ChipWrap>
        </Field>
      ) : (
        <Note>{t('freeStudy.examTakesAll', { count: total })}</Note>
      )}
      <Button
        label={t('freeStudy.startExam')}
        isBusy={query.isFetching}
        disabled={query.isError}
        onPress={() => onStart(query.data?.map(({ id }) => id) ?? [])}
      />
    </>
  );
}

function SubjectShares({
  subjects,
  questions,
}: {
  subjects: Label[];
  questions: ExamQuestion[];
}): ReactNode {
  const { t } = useTranslation();
  const { hasLargeText } = useLayout();
  const shares = subjects
    .map(({ id, name }) => ({
      id,
      name,
      count: questions.filter(({ subjectId }) => subjectId === id).length,
    }))
    .filter(({ count }) => count > 0);

  return (
    <Card style={styles.shares}>
      {shares.map(({ id, name, count }) => (
        <View
          key={id}
          accessible
          aria-label={`${name}, ${t('common.questions', { count })}`}
          style={[styles.share, { width: hasLargeText ? '100%' : '47%' }]}
        >
          <SubjectDot subjectId={id} />
          <Text kind="small" numberOfLines={1} style={styles.name}>
            {name}
          </Text>
          <Text kind="count" color="textMuted">
            {count}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  shares: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: space.s8,
  },
  share: { flexDirection: 'row', alignItems: 'center', gap: space.s8 },
  name: { flex: 1 },
});
