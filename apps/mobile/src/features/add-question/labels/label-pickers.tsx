import { space } from '@ramak/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { changeFields } from '@/application/draft/change-draft';
import { asChoices } from '@/application/labels/choices';
import { ChoiceKey, KeyGrid } from '@/shared/components/controls/choice-key';
import { DoubleTapGuard } from '@/shared/components/controls/double-tap-guard';
import { PickerField } from '@/shared/components/controls/picker-field';
import { Field } from '@/shared/components/controls/text-field';
import { useOverlay } from '@/shared/components/overlays/use-overlay';
import type { DraftLabels } from '@/shared/core/draft/draft';
import { useTranslation } from '@/shared/i18n/use-translation';
import { useLayout } from '@/shared/theme/use-layout';
import { useDraft, useDraftStore } from '../draft/draft-context';
import { ChoiceSheet, type ChoiceSheetProps } from './choice-sheet';
import { SubjectField } from './subject-field';
import { useTopicChoices, type LabelChoices } from './use-choices';

interface LabelPickersProps {
  labels: DraftLabels;
  choices: LabelChoices;
  onChange: (labels: Partial<DraftLabels>) => void;
  /** The source is the whole draft's, so it stands with the labels that are. */
  hasSource?: boolean;
  /** The subjects are then laid out alone. The optional labels take their room once one is chosen. */
  isSubjectMissing?: boolean;
}

export function LabelPickers({
  labels,
  choices,
  onChange,
  hasSource,
  isSubjectMissing,
}: LabelPickersProps): ReactNode {
  const { t } = useTranslation();
  const { hasLargeText } = useLayout();
  const hasSubject = !isSubjectMissing;

  return (
    <DoubleTapGuard step={Number(hasSubject)} style={styles.fields}>
      <View style={[styles.pair, !hasLargeText && styles.row]}>
        <SubjectField
          hasKeys={isSubjectMissing}
          subject={labels.subject}
          choices={choices.subjects}
          onChange={(subject) => onChange({ subject })}
          style={!hasLargeText && styles.subject}
        />
        {hasSubject && (
          <TopicField labels={labels} onChange={onChange} style={!hasLargeText && styles.topic} />
        )}
      </View>
      {hasSubject && (
        <Field label={t('draft.reason')}>
          <KeyGrid>
            {choices.reasons.map(({ id, name }) => (
              <ChoiceKey
                key={id}
                label={name}
                isOn={id === labels.reasonId}
                onPress={() => onChange({ reasonId: id === labels.reasonId ? null : id })}
              />
            ))}
          </KeyGrid>
        </Field>
      )}
      {hasSubject && hasSource && <SourceField recent={choices.sources} />}
    </DoubleTapGuard>
  );
}

function TopicField({
  labels,
  onChange,
  style,
}: Pick<LabelPickersProps, 'labels' | 'onChange'> & { style: StyleProp<ViewStyle> }): ReactNode {
  const topics = useTopicChoices(labels.subject);
  return (
    <View style={style}>
      <OptionalField
        kind="topic"
        value={labels.topic}
        choices={asChoices(topics)}
        onChange={(topic) => onChange({ topic })}
      />
    </View>
  );
}

function SourceField({ recent }: { recent: string[] }): ReactNode {
  const store = useDraftStore();
  const source = useDraft((draft) => draft.source);
  return (
    <OptionalField
      kind="source"
      value={source}
      choices={asChoices(recent)}
      onChange={(name) => changeFields(store, { source: name })}
    />
  );
}

function OptionalField(props: Omit<ChoiceSheetProps, 'overlay'>): ReactNode {
  const { t } = useTranslation();
  const sheet = useOverlay();
  return (
    <>
      <PickerField
        label={t(`common.${props.kind}`)}
        value={props.value}
        placeholder={t('draft.optional')}
        onPress={sheet.open}
      />
      <ChoiceSheet overlay={sheet} {...props} />
    </>
  );
}

const styles = StyleSheet.create({
  fields: { gap: space.s8 },
  pair: { gap: space.s4 },
  row: { flexDirection: 'row' },
  subject: { flex: 4 },
  topic: { flex: 5 },
});
