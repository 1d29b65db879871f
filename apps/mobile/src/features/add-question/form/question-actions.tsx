import { space } from '@ramak/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/shared/components/controls/button';
import { ToolButton } from '@/shared/components/controls/tool-button';
import { useOverlay } from '@/shared/components/overlays/use-overlay';
import { Banner } from '@/shared/components/status/banner';
import type { DraftQuestion } from '@/shared/core/draft/records';
import { useTranslation } from '@/shared/i18n/use-translation';
import { SourceSheet } from '../photo/photo-source';
import { PickStatus } from '../photo/pick-provider';
import { SolutionSheet } from '../photo/solution-sheet';
import { AnswerField } from './answer-field';
import { NoteSheet } from './note-sheet';
import type { Saving } from './use-save-draft';

/** What stays within reach of the thumb, and above the keyboard. */
export function QuestionActions({
  question,
  save,
}: {
  question: DraftQuestion;
  save: Saving;
}): ReactNode {
  const { t } = useTranslation();
  const sourceSheet = useOverlay();
  const solutionSheet = useOverlay();
  const noteSheet = useOverlay();
  const hasSolution = question.solutionId !== null;

  return (
    <>
      <SourceSheet
        overlay={sourceSheet}
        title={t('common.solutionPhoto')}
        target={{ slot: 'solution', questionId: question.id }}
      />
      <PickStatus />
      <Banner message={save.warning} />
      <Banner message={save.error} />
      <AnswerField question={question} />
      <View style={styles.row}>
        <View style={styles.extras}>
          <ToolButton
            icon="photo"
            caption={t('draft.solution')}
            spokenLabel={t(hasSolution ? 'draft.editSolution' : 'draft.addSolution')}
            isActive={hasSolution}
            onPress={hasSolution ? solutionSheet.open : sourceSheet.open}
          />
          <ToolButton
            icon="note"
            caption={t('common.note')}
            isActive={question.note !== ''}
            onPress={noteSheet.open}
          />
        </View>
        <Button {...save.button} style={styles.save} />
      </View>
      <SolutionSheet overlay={solutionSheet} question={question} onReplace={sourceSheet.open} />
      <NoteSheet overlay={noteSheet} question={question} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.s8 },
  extras: { flexDirection: 'row', gap: space.s4 },
  save: { flex: 1 },
});
