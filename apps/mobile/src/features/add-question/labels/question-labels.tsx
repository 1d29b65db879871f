import { sizes, space } from '@ramak/tokens';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/shallow';
import { changeFields, changeQuestion } from '@/application/draft/change-draft';
import { labelsOf } from '@/application/draft/question-labels';
import { Button } from '@/shared/components/controls/button';
import { PickerField } from '@/shared/components/controls/picker-field';
import { Note, Text } from '@/shared/components/display/text';
import type { DraftLabels } from '@/shared/core/draft/draft';
import type { DraftQuestion } from '@/shared/core/draft/records';
import { nameOf } from '@/shared/core/labels';
import { useTranslation } from '@/shared/i18n/use-translation';
import { useDraft, useDraftStore } from '../draft/draft-context';
import { LabelPickers } from './label-pickers';
import { SourceField } from './name-fields';
import type { LabelChoices } from './use-choices';

interface QuestionLabelsProps {
  question: DraftQuestion;
  choices: LabelChoices;
}

/** A lone question has the draft's labels. In a batch those are defaults, and fold into a line. */
export function QuestionLabels({ question, choices }: QuestionLabelsProps): ReactNode {
  const { t } = useTranslation();
  const store = useDraftStore();
  const defaults = useDraft(
    useShallow(({ subject, topic, reasonId, source }) => ({ subject, topic, reasonId, source })),
  );
  const hasMany = useDraft(
    (draft) => draft.questionIds.length > 1 || draft.wholePageIds.length > 0,
  );
  // The defaults fold by themselves when another question opens.
  const [unfoldedAtId, setUnfoldedAtId] = useState<number | null>(null);
  if (unfoldedAtId !== null && unfoldedAtId !== question.id) setUnfoldedAtId(null);

  const labels = labelsOf(store, question);
  const hasSubject = labels.subject !== '';
  const hasOwnLabels =
    question.subject !== null || question.topic !== null || question.reasonId !== 'shared';
  const isBatch = hasMany || hasOwnLabels;
  const showsDefaults = !isBatch || !hasSubject || unfoldedAtId !== null;
  const summary = [
    defaults.subject,
    defaults.topic,
    nameOf(choices.reasons, defaults.reasonId),
    defaults.source,
  ]
    .filter(Boolean)
    .join(' · ');

  function changeDefaults(changes: Partial<DraftLabels>): void {
    setUnfoldedAtId(question.id);
    changeFields(store, changes);
  }

  if (showsDefaults) {
    const subjectPrompt = t(isBatch ? 'draft.subjectForAll' : 'common.subject');
    return (
      <View>
        {isBatch && hasSubject && <DefaultsHeading onDone={() => setUnfoldedAtId(null)} />}
        <LabelPickers
          draftField={<SourceField recent={choices.sources} />}
          subjectPrompt={hasSubject ? undefined : subjectPrompt}
          labels={defaults}
          choices={choices}
          onChange={changeDefaults}
        />
        {(hasOwnLabels || labels.subject !== defaults.subject) && (
          <Note style={styles.note}>{t('draft.ownComeFirst')}</Note>
        )}
      </View>
    );
  }
  return (
    <LabelPickers
      labels={labels}
      choices={choices}
      onChange={(changes) => changeQuestion(store, question.id, changes)}
      draftField={
        <PickerField
          label={t('draft.forAll')}
          value={summary}
          placeholder={t('draft.noDefaults')}
          onPress={() => setUnfoldedAtId(question.id)}
        />
      }
    />
  );
}

function DefaultsHeading({ onDone }: { onDone: () => void }): ReactNode {
  const { t } = useTranslation();
  const count = useDraft((draft) => draft.questionIds.length);
  return (
    <View style={styles.heading}>
      <Text kind="overline" color="accent" role="heading" style={styles.rest}>
        {t('draft.forAllCount', { count })}
      </Text>
      <Button kind="plain" label={t('common.done')} onPress={onDone} style={styles.done} />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s8,
    minHeight: sizes.target,
    // Its own height is room enough, so it takes back the form’s spacing.
    marginTop: -space.s8,
  },
  note: { marginTop: space.s8 },
  rest: { flex: 1 },
  done: { minHeight: sizes.target, marginRight: -space.s12 },
});
