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
import { useLayout } from '@/shared/theme/use-layout';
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

  if (showsDefaults) {
    return (
      <View>
        {isBatch && <DefaultsHeading onDone={hasSubject ? () => setUnfoldedAtId(null) : null} />}
        <LabelPickers
          hasSource
          isSubjectMissing={!hasSubject}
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
    <View>
      <LabelPickers
        labels={labels}
        choices={choices}
        onChange={(changes) => changeQuestion(store, question.id, changes)}
      />
      <DefaultsLine
        summary={summary || t('draft.noDefaults')}
        onPress={() => setUnfoldedAtId(question.id)}
      />
    </View>
  );
}

function DefaultsHeading({ onDone }: { onDone: (() => void) | null }): ReactNode {
  const { t } = useTranslation();
  const count = useDraft((draft) => draft.questionIds.length);
  return (
    <View style={[styles.line, styles.heading]}>
      <Text kind="overline" color="accent" role="heading" style={styles.rest}>
        {t('draft.forAllCount', { count })}
      </Text>
      {onDone && (
        <Button kind="plain" label={t('common.done')} onPress={onDone} style={styles.done} />
      )}
    </View>
  );
}

function DefaultsLine({ summary, onPress }: { summary: string; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const { hasLargeText } = useLayout();
  return (
    <Touchable
      label={`${t('draft.forAll')}, ${summary}`}
      onPress={onPress}
      style={[styles.line, styles.foot]}
    >
      <View style={[styles.rest, !hasLargeText && styles.line]}>
        <Text kind="overline" color="accent">
          {t('draft.forAll')}
        </Text>
        <Note numberOfLines={2} style={styles.summary}>
          {summary}
        </Note>
      </View>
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
  },
  // Their own height is room enough, so they take back the form’s spacing.
  heading: { marginTop: -space.s8 },
  foot: { marginBottom: -space.s8 },
  note: { marginTop: space.s8 },
  summary: { flexShrink: 1 },
  rest: { flex: 1 },
  done: { minHeight: sizes.target, marginRight: -space.s12 },
});
