import { useState, type ReactNode } from 'react';
import { changeFields } from '@/application/draft/change-draft';
import { Chip, ChipWrap } from '@/shared/components/controls/chip';
import { Field, TextField } from '@/shared/components/controls/text-field';
import type { Label } from '@/shared/core/labels';
import { nameKey, TEXT_LIMITS } from '@/shared/core/text';
import { useTranslation } from '@/shared/i18n/use-translation';
import { useDraft, useDraftStore } from '../draft/draft-context';
import { subjectChoices } from './subject-choices';

interface SubjectFieldProps {
  subjects: Label[];
  /** Set once Save has been tapped. */
  isRequiredNow: boolean;
}

export function SubjectField({ subjects, isRequiredNow }: SubjectFieldProps): ReactNode {
  const { t, language } = useTranslation();
  const store = useDraftStore();
  const subject = useDraft((draft) => draft.subject);
  const ownNames = subjects.map(({ name }) => name);
  const choices = subjectChoices(ownNames, language);
  const [isTyping, setIsTyping] = useState(subject !== '' && !choices.includes(subject));
  const key = nameKey(subject);

  function choose(name: string): void {
    setIsTyping(false);
    changeFields(store, { subject: name });
  }

  function startTyping(): void {
    setIsTyping(true);
    changeFields(store, { subject: '' });
  }

  return (
    <Field
      label={t('common.subject')}
      error={isRequiredNow && key === '' ? t('draft.subjectNeeded') : null}
    >
      <ChipWrap>
        {choices.map((name) => (
          <Chip key={name} label={name} isOn={nameKey(name) === key} onPress={() => choose(name)} />
        ))}
        {!isTyping && <Chip icon="add" label={t('draft.newSubject')} onPress={startTyping} />}
      </ChipWrap>
      {isTyping && (
        <TextField
          autoFocus
          autoCapitalize="words"
          label={t('draft.subjectName')}
          limit={TEXT_LIMITS.subject}
          value={subject}
          onChangeText={(name) => changeFields(store, { subject: name })}
        />
      )}
    </Field>
  );
}
