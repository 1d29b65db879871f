import { space } from '@ramak/tokens';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToday } from '@/application/calendar/today';
import type { CountedLabel } from '@/application/labels/read-labels';
import { useDatabaseQuery } from '@/application/queries/use-database-query';
import { quizHref } from '@/application/questions/links';
import { Button } from '@/shared/components/controls/button';
import { Chip, ChipWrap } from '@/shared/components/controls/chip';
import { Field } from '@/shared/components/controls/text-field';
import { Card } from '@/shared/components/display/card';
import { SubjectDot } from '@/shared/components/display/subject-dot';
import { Note, Text } from '@/shared/components/display/text';
import { Column, Screen } from '@/shared/components/layout/screen';
import { HomeRedirect } from '@/shared/components/navigation/home-redirect';
import { TopBar } from '@/shared/components/navigation/top-bar';
import { Loaded } from '@/shared/components/status/loaded';
import { useTranslation } from '@/shared/i18n/use-translation';
import { readMockExam, type MockExam } from './mock-exam';

const SIZES = [10, 20, 40];
const USUAL_SIZE = 20;

export function MockExamScreen(): ReactNode {
  const { t, language } = useTranslation();
  const today = useToday();
  const [size, setSize] = useState(USUAL_SIZE);
  const query = useDatabaseQuery('mock exam', readMockExam, [size, today, language], {
    keepsPreviousData: true,
  });
  const ids = query.data?.questionIds ?? [];

  return (
    <Screen
      topBar={<TopBar title={t('freeStudy.examTitle')} />}
      actions={
        ids.length > 0 && (
          <Button
            label={t('freeStudy.startExam')}
            isBusy={query.isPlaceholderData}
            onPress={() => router.replace(quizHref(ids, 'exam'))}
          />
        )
      }
    >
      <Column>
        <Text color="textMuted">{t('freeStudy.examRule')}</Text>
        <Loaded query={query} skeleton={[72, 148]}>
          {(exam) => <ExamSetup exam={exam} size={size} onChooseSize={setSize} />}
        </Loaded>
      </Column>
    </Screen>
  );
}

interface ExamSetupProps {
  exam: MockExam;
  size: number;
  onChooseSize: (size: number) => void;
}

function ExamSetup({
  exam: { shares, archiveSize },
  size,
  onChooseSize,
}: ExamSetupProps): ReactNode {
  const { t } = useTranslation();
  if (archiveSize === 0) return <HomeRedirect />;
  const choices = [...new Set(SIZES.map((choice) => Math.min(choice, archiveSize)))];

  return (
    <>
      {choices.length > 1 ? (
        <Field label={t('freeStudy.size')}>
          <ChipWrap>
            {choices.map((choice) => (
              <Chip
                key={choice}
                label={String(choice)}
                isOn={choice === Math.min(size, archiveSize)}
                onPress={() => onChooseSize(choice)}
              />
            ))}
          </ChipWrap>
        </Field>
      ) : (
        <Note>{t('freeStudy.examTakesAll', { count: archiveSize })}</Note>
      )}
      <Card style={styles.shares}>
        {shares.map((share) => (
          <SubjectShare key={share.id} {...share} />
        ))}
      </Card>
    </>
  );
}

function SubjectShare({ id, name, count }: CountedLabel): ReactNode {
  const { t } = useTranslation();
  const questions = t('common.questions', { count });

  return (
    <View accessible aria-label={`${name}, ${questions}`} style={styles.share}>
      <SubjectDot subjectId={id} />
      <Text kind="small" style={styles.name}>
        {name}
      </Text>
      <Note>{questions}</Note>
    </View>
  );
}

const styles = StyleSheet.create({
  shares: { marginTop: space.s8 },
  share: { flexDirection: 'row', alignItems: 'center', gap: space.s8 },
  name: { flex: 1 },
});
