import { space } from '@ramak/tokens';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { openIndexOf } from '@/application/draft/draft-store';
import { RoundButton } from '@/shared/components/controls/round-button';
import { Screen, useColumnStyle } from '@/shared/components/layout/screen';
import { TopBar } from '@/shared/components/navigation/top-bar';
import { useOverlay } from '@/shared/components/overlays/use-overlay';
import { NEW_QUESTIONS } from '@/shared/core/draft/draft';
import type { DraftQuestion } from '@/shared/core/draft/records';
import { useTranslation } from '@/shared/i18n/use-translation';
import { useColors } from '@/shared/theme/colors';
import { useLayout } from '@/shared/theme/use-layout';
import { useDraft, useDraftStore } from '../draft/draft-context';
import { QuestionLabels } from '../labels/question-labels';
import type { LabelChoices } from '../labels/use-choices';
import { PhotoCard } from '../photo/photo-card';
import { SourceSheet, WholePagesSwitch } from '../photo/photo-source';
import { DraftStrip } from './draft-strip';
import { QuestionActions } from './question-actions';
import { useSaveDraft } from './use-save-draft';

export function QuestionStep({
  question,
  choices,
}: {
  question: DraftQuestion;
  choices: LabelChoices;
}): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const column = useColumnStyle();
  const { hasTwoPanes } = useLayout();
  const scrollView = useRef<ScrollView>(null);
  const save = useSaveDraft(question);
  const addSheet = useOverlay();
  const [target, setTarget] = useState(NEW_QUESTIONS);

  useEffect(() => {
    scrollView.current?.scrollTo({ y: 0 });
  }, [question.id]);

  // The error takes room from the form, which on a small phone would hide the subjects.
  function keepSubjectsInView(): void {
    if (save.needsSubject) scrollView.current?.scrollToEnd();
  }

  return (
    <Screen
      topBar={<FormBar onAdd={addSheet.open} />}
      actions={<QuestionActions question={question} save={save} />}
    >
      <ScrollView
        ref={scrollView}
        onLayout={keepSubjectsInView}
        keyboardShouldPersistTaps="handled"
        style={[styles.scroll, { borderColor: colors.rule }]}
        contentContainerStyle={[column, styles.content, hasTwoPanes && styles.panes]}
      >
        <SourceSheet overlay={addSheet} title={t('draft.addPhotos')} target={target}>
          <WholePagesSwitch target={target} onChange={setTarget} />
        </SourceSheet>
        <View style={[styles.photo, hasTwoPanes && styles.photoPane]}>
          <DraftStrip />
          <PhotoCard question={question} />
        </View>
        <View style={hasTwoPanes && styles.labelPane}>
          <QuestionLabels question={question} choices={choices} />
        </View>
      </ScrollView>
    </Screen>
  );
}

function FormBar({ onAdd }: { onAdd: () => void }): ReactNode {
  const { t } = useTranslation();
  const { kind } = useDraftStore();
  const total = useDraft((draft) => draft.questionIds.length);
  const number = useDraft(openIndexOf) + 1;
  const count = useDraft((draft) => draft.waitingCount);
  if (kind === 'edit') return <TopBar exit="close" title={t('draft.editTitle')} />;

  return (
    <TopBar
      exit="close"
      title={total > 1 ? t('draft.questionOf', { number, total }) : t('draft.addTitle')}
      subtitle={count > 0 ? t('draft.preparingCount', { count }) : undefined}
      action={<RoundButton icon="add" label={t('draft.addPhotos')} onPress={onAdd} />}
    />
  );
}

const styles = StyleSheet.create({
  scroll: { borderBottomWidth: 1 },
  content: { flexGrow: 1, gap: space.s8, paddingTop: 0, paddingBottom: space.s8 },
  photo: { flexGrow: 1, gap: space.s8 },
  panes: { flexDirection: 'row', maxWidth: '100%', gap: space.s28 },
  photoPane: { flexBasis: 0 },
  labelPane: { justifyContent: 'flex-end', width: '40%' },
});
