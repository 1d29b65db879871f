import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { findChoice, type Choice } from '@/application/labels/choices';
import { NameChoices, type NameKind } from '@/application/labels/name-choices';
import { Sheet } from '@/shared/components/overlays/sheet';
import type { Overlay } from '@/shared/components/overlays/use-overlay';
import { normalizeText } from '@/shared/core/text';
import { useTranslation } from '@/shared/i18n/use-translation';

export interface ChoiceSheetProps {
  overlay: Overlay;
  kind: NameKind;
  value: string;
  choices: Choice[];
  /** Called for every keystroke too, so closing the sheet loses nothing. */
  onChange: (value: string) => void;
  autoFocus?: boolean;
}

/** A tap chooses and closes. A tap on the chosen name clears it, unless it is the subject. */
export function ChoiceSheet(props: ChoiceSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet overlay={props.overlay} title={t(`common.${props.kind}`)}>
      <Choices {...props} />
    </Sheet>
  );
}

function Choices({
  overlay,
  kind,
  value,
  choices,
  onChange,
  autoFocus,
}: ChoiceSheetProps): ReactNode {
  const chosen = findChoice(choices, value);
  const [whenCleared] = useState(kind === 'subject' ? value : '');
  const [typed, setTyped] = useState(chosen ? '' : value);

  function type(text: string): void {
    setTyped(text);
    onChange(normalizeText(text) || whenCleared);
  }

  function choose(name: string): void {
    onChange(typed === '' && name === chosen?.name ? whenCleared : name);
    Keyboard.dismiss();
    void overlay.close();
  }

  return (
    <NameChoices
      kind={kind}
      choices={choices}
      chosen={chosen}
      typed={typed}
      autoFocus={autoFocus}
      onType={type}
      onChoose={choose}
    />
  );
}
