import type { ReactNode } from 'react';
import { Chip, ChipWrap } from '@/shared/components/controls/chip';
import { TextField } from '@/shared/components/controls/text-field';
import { SubjectDot } from '@/shared/components/display/subject-dot';
import { findNameProblem, normalizeText, TEXT_LIMITS } from '@/shared/core/text';
import { useTranslation } from '@/shared/i18n/use-translation';
import { findChoice, narrowed, type Choice } from './choices';

/** Typing finds the rest. */
const MAX_CHIPS = 80;

export type NameKind = 'subject' | 'topic' | 'source';

interface NameChoicesProps {
  kind: NameKind;
  choices: Choice[];
  /** The choice that is ticked. */
  chosen?: Choice;
  typed: string;
  autoFocus?: boolean;
  onType: (text: string) => void;
  onChoose: (name: string) => void;
}

/** Names to tap, under a field that narrows them or gives a new one. */
export function NameChoices({
  kind,
  choices,
  chosen,
  typed,
  autoFocus = false,
  onType,
  onChoose,
}: NameChoicesProps): ReactNode {
  const { t } = useTranslation();
  const limit = TEXT_LIMITS[kind];
  const isValid = findNameProblem(typed, limit) === null;
  const match = findChoice(choices, typed);
  const typedName = match?.name ?? normalizeText(typed);

  function submit(): void {
    if (isValid) onChoose(typedName);
  }

  return (
    <>
      <TextField
        autoFocus={autoFocus || choices.length === 0}
        label={t(`choices.${kind}`)}
        limit={limit}
        value={typed}
        onChangeText={onType}
        onSubmitEditing={submit}
      />
      <ChipWrap>
        {narrowed(choices, typed)
          .slice(0, MAX_CHIPS)
          .map((choice) => (
            <Chip
              key={choice.name}
              label={choice.name}
              marker={<ChoiceDot choice={choice} />}
              isOn={choice === chosen}
              onPress={() => onChoose(choice.name)}
            />
          ))}
        {isValid && !match && (
          <Chip icon="add" label={t('choices.use', { name: typedName })} onPress={submit} />
        )}
      </ChipWrap>
    </>
  );
}

/** Only a subject that has been saved has a colour. */
export function ChoiceDot({ choice }: { choice: Choice | undefined }): ReactNode {
  return choice?.id !== undefined && <SubjectDot subjectId={choice.id} />;
}
