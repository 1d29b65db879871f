import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { findChoice, type SubjectChoices } from '@/application/labels/choices';
import { ChoiceDot } from '@/application/labels/name-choices';
import { ChoiceKey, KeyGrid } from '@/shared/components/controls/choice-key';
import { PickerField } from '@/shared/components/controls/picker-field';
import { Field } from '@/shared/components/controls/text-field';
import { useOverlay } from '@/shared/components/overlays/use-overlay';
import { useTranslation } from '@/shared/i18n/use-translation';
import { ChoiceSheet } from './choice-sheet';

interface SubjectFieldProps {
  subject: string;
  choices: SubjectChoices;
  onChange: (subject: string) => void;
  /** Lays the subjects out under this label, so that choosing takes one tap. */
  prompt?: string;
  style?: StyleProp<ViewStyle>;
}

export function SubjectField({
  subject,
  choices,
  onChange,
  prompt,
  style,
}: SubjectFieldProps): ReactNode {
  const { t } = useTranslation();
  const sheet = useOverlay();
  const all = [...choices.shown, ...choices.more];

  return (
    <View style={style}>
      {prompt ? (
        <Field label={prompt}>
          <KeyGrid>
            {choices.shown.map((choice) => (
              <ChoiceKey
                key={choice.name}
                label={choice.name}
                marker={<ChoiceDot choice={choice} />}
                onPress={() => onChange(choice.name)}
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
          marker={<ChoiceDot choice={findChoice(all, subject)} />}
          onPress={sheet.open}
        />
      )}
      <ChoiceSheet
        overlay={sheet}
        kind="subject"
        value={subject}
        choices={all}
        onChange={onChange}
      />
    </View>
  );
}
