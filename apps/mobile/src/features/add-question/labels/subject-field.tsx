import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { ChoiceKey, KeyGrid } from '@/shared/components/controls/choice-key';
import { PickerField } from '@/shared/components/controls/picker-field';
import { Field } from '@/shared/components/controls/text-field';
import { SubjectDot } from '@/shared/components/display/subject-dot';
import { useOverlay } from '@/shared/components/overlays/use-overlay';
import { nameKey, TEXT_LIMITS } from '@/shared/core/text';
import { useTranslation } from '@/shared/i18n/use-translation';
import { ChoiceSheet } from './choice-sheet';
import type { SubjectChoices } from './choices';

interface SubjectFieldProps {
  subject: string;
  choices: SubjectChoices;
  onChange: (subject: string) => void;
  /** Lays the subjects out, so that choosing takes one tap. */
  hasKeys?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SubjectField({
  subject,
  choices,
  onChange,
  hasKeys,
  style,
}: SubjectFieldProps): ReactNode {
  const { t } = useTranslation();
  const sheet = useOverlay();
  const all = [...choices.shown, ...choices.more];

  function dotOf(name: string): ReactNode {
    const choice = all.find((other) => nameKey(other.name) === nameKey(name));
    return <SubjectDot subjectId={choice?.id ?? null} />;
  }

  return (
    <View style={style}>
      {hasKeys ? (
        <Field label={t('common.subject')}>
          <KeyGrid>
            {choices.shown.map(({ id, name }) => (
              <ChoiceKey
                key={name}
                label={name}
                marker={<SubjectDot subjectId={id} />}
                onPress={() => onChange(name)}
              />
            ))}
            <ChoiceKey label={t('draft.otherSubject')} onPress={sheet.open} />
          </KeyGrid>
        </Field>
      ) : (
        <PickerField
          label={t('common.subject')}
          value={subject}
          placeholder={t('draft.choose')}
          marker={dotOf(subject)}
          onPress={sheet.open}
        />
      )}
      <ChoiceSheet
        isRequired
        overlay={sheet}
        title={t('common.subject')}
        fieldLabel={t('draft.subjectName')}
        limit={TEXT_LIMITS.subject}
        value={subject}
        choices={all.map(({ name }) => name)}
        markerOf={dotOf}
        onChange={onChange}
      />
    </View>
  );
}
