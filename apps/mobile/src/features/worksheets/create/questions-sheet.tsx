import { corners, space } from '@ramak/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useApp } from '@/application/app';
import { shownPhoto } from '@/application/questions/shown-photo';
import { Chip, ChipWrap } from '@/shared/components/controls/chip';
import { DoubleTapGuard } from '@/shared/components/controls/double-tap-guard';
import { RoundButton } from '@/shared/components/controls/round-button';
import { SubjectDot } from '@/shared/components/display/subject-dot';
import { Note, Text } from '@/shared/components/display/text';
import { Sheet } from '@/shared/components/overlays/sheet';
import type { Overlay } from '@/shared/components/overlays/use-overlay';
import { Photo } from '@/shared/components/photos/photo';
import type { Subject } from '@/shared/core/labels';
import { shuffled } from '@/shared/core/lists';
import type { Question } from '@/shared/core/question';
import { useTranslation } from '@/shared/i18n/use-translation';

interface QuestionsSheetProps {
  overlay: Overlay;
  questions: Question[];
  subjects: Subject[];
  /** The numbers of the questions that would print too small. */
  tooSmall: number[];
  onChange: (questions: Question[]) => void;
  /** Brings back the questions as they were picked. `null` while they still are. */
  onReset: (() => void) | null;
}

/** The worksheet's questions in their printed order, to be removed, shuffled or grouped. */
export function QuestionsSheet({
  overlay,
  questions,
  subjects,
  tooSmall,
  onChange,
  onReset,
}: QuestionsSheetProps): ReactNode {
  const { files } = useApp();
  const { t } = useTranslation();
  const subjectIds = [...new Set(questions.map(({ subjectId }) => subjectId))];
  const hasOnlyOne = questions.length === 1;

  function groupBySubject(): void {
    onChange(subjectIds.flatMap((id) => questions.filter(({ subjectId }) => subjectId === id)));
  }

  return (
    <Sheet
      overlay={overlay}
      title={t('common.questions', { count: questions.length })}
      action={
        <ChipWrap>
          <Chip
            icon="shuffle"
            label={t('worksheets.shuffle')}
            disabled={hasOnlyOne}
            onPress={() => onChange(shuffled(questions))}
          />
          <Chip
            label={t('worksheets.groupBySubject')}
            disabled={subjectIds.length === 1}
            onPress={groupBySubject}
          />
          <Chip
            label={t('worksheets.resetQuestions')}
            disabled={!onReset}
            onPress={() => onReset?.()}
          />
        </ChipWrap>
      }
    >
      {/* The next row moves under the finger that removed one. */}
      <DoubleTapGuard step={questions.length} style={styles.rows}>
        {questions.map((question, index) => (
          <View key={question.id} style={styles.row}>
            <Text kind="count" color="textMuted" style={styles.number}>
              {index + 1}
            </Text>
            <Photo photo={shownPhoto(files, question)} style={styles.photo} />
            <View accessible style={styles.fill}>
              <View style={styles.row}>
                <SubjectDot subjectId={question.subjectId} />
                <Text numberOfLines={1} style={styles.fill}>
                  {subjects.find(({ id }) => id === question.subjectId)?.name ?? ''}
                </Text>
              </View>
              {question.topic !== null && <Note numberOfLines={1}>{question.topic}</Note>}
              {tooSmall.includes(index + 1) && (
                <Text kind="small" color="due">
                  {t('worksheets.printsSmall')}
                </Text>
              )}
            </View>
            <RoundButton
              icon="close"
              label={t('worksheets.removeQuestion', { number: index + 1 })}
              disabled={hasOnlyOne}
              onPress={() => onChange(questions.filter((other) => other !== question))}
            />
          </View>
        ))}
      </DoubleTapGuard>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  rows: { gap: space.s8 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.s8 },
  number: { minWidth: space.s16, textAlign: 'right' },
  photo: { width: 72, height: 54, borderRadius: corners.badge },
  fill: { flex: 1 },
});
