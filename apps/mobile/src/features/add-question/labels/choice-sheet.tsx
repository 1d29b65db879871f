import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { Chip, ChipWrap } from '@/shared/components/controls/chip';
import { TextField } from '@/shared/components/controls/text-field';
import { Sheet } from '@/shared/components/overlays/sheet';
import type { Overlay } from '@/shared/components/overlays/use-overlay';
import { findNameProblem, isTooLong, nameKey, normalizeText } from '@/shared/core/text';
import { useTranslation } from '@/shared/i18n/use-translation';
import { narrowed } from './choices';

export interface ChoiceSheetProps {
  overlay: Overlay;
  title: string;
  fieldLabel: string;
  limit: number;
  value: string;
  choices: string[];
  /** Called for every keystroke too, so closing the sheet loses nothing. */
  onChange: (value: string) => void;
  /** The value can be replaced but not cleared. */
  isRequired?: boolean;
  markerOf?: (choice: string) => ReactNode;
}

/** A tap chooses and closes. Typing narrows the choices, or makes a new one. */
export function ChoiceSheet(props: ChoiceSheetProps): ReactNode {
  return (
    <Sheet overlay={props.overlay} title={props.title}>
      <Choices {...props} />
    </Sheet>
  );
}

function Choices({
  overlay,
  fieldLabel,
  limit,
  value,
  choices,
  onChange,
  isRequired,
  markerOf,
}: ChoiceSheetProps): ReactNode {
  const { t } = useTranslation();
  const [whenCleared] = useState(isRequired ? value : '');
  const [typed, setTyped] = useState<string | null>(null);
  const isChosen = (choice: string): boolean => nameKey(choice) === nameKey(value);
  const newName =
    typed !== null && !findNameProblem(typed, limit, choices) ? normalizeText(typed) : null;

  function type(text: string): void {
    setTyped(text);
    onChange(normalizeText(text) || whenCleared);
  }

  function choose(choice: string): void {
    onChange(choice);
    Keyboard.dismiss();
    void overlay.close();
  }

  function submit(): void {
    if (!isTooLong(value, limit)) choose(choices.find(isChosen) ?? value);
  }

  return (
    <>
      <TextField
        autoFocus={choices.length === 0}
        label={fieldLabel}
        limit={limit}
        value={typed ?? (choices.some(isChosen) ? '' : value)}
        onChangeText={type}
        onSubmitEditing={submit}
      />
      <ChipWrap>
        {narrowed(choices, typed ?? '').map((choice) => (
          <Chip
            key={choice}
            label={choice}
            marker={markerOf?.(choice)}
            isOn={isChosen(choice)}
            onPress={() => choose(isChosen(choice) && typed === null ? whenCleared : choice)}
          />
        ))}
        {newName !== null && (
          <Chip icon="add" label={t('draft.useName', { name: newName })} onPress={submit} />
        )}
      </ChipWrap>
    </>
  );
}
