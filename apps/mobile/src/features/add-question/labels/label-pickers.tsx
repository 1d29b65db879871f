import { space } from '@ramak/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DoubleTapGuard } from '@/shared/components/controls/double-tap-guard';
import { Field } from '@/shared/components/controls/text-field';
import type { DraftLabels } from '@/shared/core/draft/draft';
import { useTranslation } from '@/shared/i18n/use-translation';
import { useLayout } from '@/shared/theme/use-layout';
import { TopicField } from './name-fields';
import { ReasonField, ReasonKeys } from './reason-field';
import { SubjectField } from './subject-field';
import type { LabelChoices } from './use-choices';

/** On a shorter screen the keys would leave no room for the photo. */
const MIN_HEIGHT_FOR_REASON_KEYS = 720;

interface LabelPickersProps {
  labels: DraftLabels;
  choices: LabelChoices;
  onChange: (labels: Partial<DraftLabels>) => void;
  /** The field after the reason. It belongs to the whole draft. */
  draftField: ReactNode;
  /** Asks for a missing subject. The optional labels take its room once one is chosen. */
  subjectPrompt?: string;
}

export function LabelPickers({
  labels,
  choices,
  onChange,
  draftField,
  subjectPrompt,
}: LabelPickersProps): ReactNode {
  const { t } = useTranslation();
  const { hasLargeText } = useLayout();
  const hasSubject = subjectPrompt === undefined;
  const hasReasonKeys = useUsableHeight() >= MIN_HEIGHT_FOR_REASON_KEYS && !hasLargeText;
  const pair = [styles.pair, !hasLargeText && styles.row];
  const half = !hasLargeText && styles.half;
  const reason = {
    reasons: choices.reasons,
    reasonId: labels.reasonId,
    onChange: (reasonId: number | null) => onChange({ reasonId }),
  };

  return (
    <DoubleTapGuard step={Number(hasSubject)} style={styles.fields}>
      <View style={pair}>
        <SubjectField
          prompt={subjectPrompt}
          subject={labels.subject}
          choices={choices.subjects}
          onChange={(subject) => onChange({ subject })}
          style={half}
        />
        {hasSubject && (
          <View style={half}>
            <TopicField labels={labels} onChange={(topic) => onChange({ topic })} />
          </View>
        )}
      </View>
      {hasSubject && hasReasonKeys && (
        <>
          <Field label={t('draft.reason')}>
            <ReasonKeys {...reason} />
          </Field>
          {draftField}
        </>
      )}
      {hasSubject && !hasReasonKeys && (
        <View style={pair}>
          <View style={half}>
            <ReasonField {...reason} />
          </View>
          <View style={half}>{draftField}</View>
        </View>
      )}
    </DoubleTapGuard>
  );
}

function useUsableHeight(): number {
  const { top, bottom } = useSafeAreaInsets();
  return useWindowDimensions().height - top - bottom;
}

const styles = StyleSheet.create({
  fields: { gap: space.s8 },
  pair: { gap: space.s8 },
  row: { flexDirection: 'row' },
  half: { flex: 1 },
});
