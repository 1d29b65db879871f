import { useState, type ReactNode } from 'react';
import type { Choice } from '@/application/labels/choices';
import { NameChoices, type NameKind } from '@/application/labels/name-choices';
import { Button } from '@/shared/components/controls/button';
import { Sheet } from '@/shared/components/overlays/sheet';
import type { Overlay } from '@/shared/components/overlays/use-overlay';
import type { NamedAction } from '@/shared/components/status/banner';
import { useTranslation } from '@/shared/i18n/use-translation';

interface NameSheetProps {
  kind: NameKind;
  overlay: Overlay;
  header?: ReactNode;
  choices: Choice[];
  /** Called once the sheet has closed, as is `removal`. */
  onChoose: (name: string) => void;
  removal?: NamedAction;
}

/** Gives the selection a subject, topic or source. */
export function NameSheet({
  kind,
  overlay,
  header,
  choices,
  onChoose,
  removal,
}: NameSheetProps): ReactNode {
  const { t } = useTranslation();
  // Kept outside the sheet, so that it is still there after a failed save.
  const [typed, setTyped] = useState('');

  return (
    <Sheet
      overlay={overlay}
      title={t(`archive.${kind}Title`)}
      action={
        removal &&
        typed === '' && (
          <Button
            kind="plain"
            label={removal.label}
            onPress={() => overlay.closeThen(removal.onPress)}
          />
        )
      }
    >
      {header}
      <NameChoices
        kind={kind}
        choices={choices}
        typed={typed}
        onType={setTyped}
        onChoose={(name) => overlay.closeThen(() => onChoose(name))}
      />
    </Sheet>
  );
}
