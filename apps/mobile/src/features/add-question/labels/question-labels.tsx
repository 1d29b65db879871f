import { sizes, space } from '@ramak/tokens';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/shallow';
import { changeFields, changeQuestion } from '@/application/draft/change-draft';
import { labelsOf } from '@/application/draft/question-labels';
import { Button } from '@/shared/components/controls/button';
import { Touchable } from '@/shared/components/controls/touchable';
import { Icon } from '@/shared/components/display/icon';
import { Note, Text } from '@/shared/components/display/text';
import type { DraftLabels } from '@/shared/core/draft/draft';
import type { DraftQuestion } from '@/shared/core/draft/records';
import { nameOf } from '@/shared/core/labels';
import { useTranslation } from '@/shared/i18n/use-translation';
import { useDraft, useDraftStore } from '../draft/draft-context';
import { LabelPickers } from './label-pickers';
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

  return (
    <View>
      {isBatch && (
        <DefaultsLine
          summary={showsDefaults ? null : summary || t('draft.noDefaults')}
          onPress={hasSubject ? () => setUnfoldedAtId(showsDefaults ? null : question.id) : null}
        />
      )}
      {showsDefaults ? (
        <LabelPickers
          hasSource
          isSubjectMissing={!hasSubject}
          labels={defaults}
          choices={choices}
          onChange={changeDefaults}
        />
      ) : (
        <LabelPickers
          labels={labels}
          choices={choices}
          onChange={(changes) => changeQuestion(store, question.id, changes)}
        />
      )}
    </View>
  );
}

interface DefaultsLineProps {
  /** `null` while the defaults are unfolded. The line is then their heading. */
  summary: string | null;
  onPress: (() => void) | null;
}

function DefaultsLine({ summary, onPress }: DefaultsLineProps): ReactNode {
  const { t } = useTranslation();
  const count = useDraft((draft) => draft.questionIds.length);

  if (summary === null || !onPress) {
    return (
      <View style={styles.line}>
        <Text kind="overline" color="accent" role="heading" style={styles.rest}>
          {t('draft.forAllCount', { count })}
        </Text>
        {onPress && (
          <Button kind="plain" label={t('common.done')} onPress={onPress} style={styles.done} />
        )}
      </View>
    );
  }
  return (
    <Touchable label={`${t('draft.forAll')}, ${summary}`} onPress={onPress} style={styles.line}>
      <Text kind="overline" color="accent">
        {t('draft.forAll')}
      </Text>
      <Note numberOfLines={2} style={styles.rest}>
        {summary}
      </Note>
      <Icon name="edit" color="accent" size={sizes.smallIcon} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s8,
    minHeight: sizes.target,
    marginTop: -space.s12,
  },
  rest: { flex: 1 },
  done: { minHeight: sizes.target, marginRight: -space.s12 },
});
