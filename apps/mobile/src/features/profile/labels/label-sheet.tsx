import { useState, type ReactNode } from 'react';
import { useAction } from '@/application/hooks/use-action';
import type { CountedLabel } from '@/application/labels/read-labels';
import { Button } from '@/shared/components/controls/button';
import { TextField } from '@/shared/components/controls/text-field';
import { Sheet } from '@/shared/components/overlays/sheet';
import { useOverlay, type Overlay } from '@/shared/components/overlays/use-overlay';
import { Banner } from '@/shared/components/status/banner';
import type { Label } from '@/shared/core/labels';
import { findNameProblem, TEXT_LIMITS } from '@/shared/core/text';
import { useTranslation } from '@/shared/i18n/use-translation';

export interface LabelEditing {
  overlay: Overlay;
  /** `null` while a new label is being added. */
  label: CountedLabel | null;
  start: (label: CountedLabel | null) => void;
}

export function useLabelEditing(): LabelEditing {
  const overlay = useOverlay();
  const [label, setLabel] = useState<CountedLabel | null>(null);

  function start(next: CountedLabel | null): void {
    setLabel(next);
    overlay.open();
  }

  return { overlay, label, start };
}

interface LabelSheetProps {
  kind: 'subject' | 'reason';
  editing: LabelEditing;
  /** Every name in use, the edited label's own included. */
  existing: Label[];
  onSave: (name: string) => Promise<void>;
  onDelete: (label: CountedLabel) => void;
}

/** Adds, renames or deletes a subject or an error reason. */
export function LabelSheet(props: LabelSheetProps): ReactNode {
  const { t } = useTranslation();
  const { kind, editing } = props;
  return (
    <Sheet overlay={editing.overlay} title={editing.label?.name ?? t(`labels.${kind}Add`)}>
      <LabelForm {...props} />
    </Sheet>
  );
}

function LabelForm({
  kind,
  editing: { overlay, label },
  existing,
  onSave,
  onDelete,
}: LabelSheetProps): ReactNode {
  const { t } = useTranslation();
  const [name, setName] = useState(label?.name ?? '');
  const [error, setError] = useState<string | null>(null);
  const limit = TEXT_LIMITS[kind];

  const save = useAction('save label', async () => {
    const takenNames = existing.filter(({ id }) => id !== label?.id).map((other) => other.name);
    const problem = findNameProblem(name, limit, takenNames);
    if (problem) {
      setError(t(`common.${problem}`, { limit }));
      return;
    }
    await onSave(name);
    await overlay.close();
  });

  function changeName(text: string): void {
    setName(text);
    setError(null);
  }

  return (
    <>
      <TextField
        autoFocus={!label}
        label={t('labels.name')}
        limit={limit}
        value={name}
        error={error}
        onChangeText={changeName}
        onSubmitEditing={save.run}
      />
      <Banner message={save.message} />
      <Button label={t('common.save')} onPress={save.run} />
      {label && (
        <Button
          kind="destructive"
          label={t('common.delete')}
          onPress={() => overlay.closeThen(() => onDelete(label))}
        />
      )}
    </>
  );
}
