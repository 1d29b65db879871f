import type { ReactNode } from 'react';
import { ChoiceKey, KeyGrid } from '@/shared/components/controls/choice-key';
import { PickerField } from '@/shared/components/controls/picker-field';
import { Sheet } from '@/shared/components/overlays/sheet';
import { useOverlay } from '@/shared/components/overlays/use-overlay';
import { nameOf, type Label } from '@/shared/core/labels';
import { useTranslation } from '@/shared/i18n/use-translation';

interface ReasonProps {
  reasons: Label[];
  reasonId: number | null;
  onChange: (reasonId: number | null) => void;
}

/** A tap on the chosen reason clears it. */
export function ReasonKeys({ reasons, reasonId, onChange }: ReasonProps): ReactNode {
  return (
    <KeyGrid>
      {reasons.map(({ id, name }) => (
        <ChoiceKey
          key={id}
          label={name}
          isOn={id === reasonId}
          onPress={() => onChange(id === reasonId ? null : id)}
        />
      ))}
    </KeyGrid>
  );
}

/** The same keys in a sheet, for a form that has no room for them. */
export function ReasonField({ reasons, reasonId, onChange }: ReasonProps): ReactNode {
  const { t } = useTranslation();
  const sheet = useOverlay();

  function choose(id: number | null): void {
    sheet.closeThen(() => onChange(id));
  }

  return (
    <>
      <PickerField
        label={t('common.reason')}
        value={nameOf(reasons, reasonId) ?? ''}
        placeholder={t('draft.optional')}
        onPress={sheet.open}
      />
      <Sheet overlay={sheet} title={t('common.reason')}>
        <ReasonKeys reasons={reasons} reasonId={reasonId} onChange={choose} />
      </Sheet>
    </>
  );
}
