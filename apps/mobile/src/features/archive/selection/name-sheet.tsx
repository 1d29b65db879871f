import { useState, type ReactNode } from 'react';
import { Button } from '@/shared/components/controls/button';
import { ListRow, RowGroup } from '@/shared/components/controls/list-row';
import { TextField } from '@/shared/components/controls/text-field';
import { Sheet } from '@/shared/components/overlays/sheet';
import type { Overlay } from '@/shared/components/overlays/use-overlay';
import type { NamedAction } from '@/shared/components/status/banner';
import { findNameProblem, normalizeText, searchKey, TEXT_LIMITS } from '@/shared/core/text';
import { useTranslation } from '@/shared/i18n/use-translation';

const MAX_ROWS = 30;

interface NameSheetProps {
  kind: 'topic' | 'source' | 'subject';
  overlay: Overlay;
  header?: ReactNode;
  choices: { name: string; marker?: ReactNode }[];
  /** Called once the sheet has closed, as is `removal`. */
  onChoose: (name: string) => void;
  removal?: NamedAction;
}

/** Offers the names in use. Typing narrows them, or gives a new one. */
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
  const limit = TEXT_LIMITS[kind];
  const canSave = findNameProblem(typed, limit) === null;
  const typedKey = searchKey(typed);
  const rows = choices
    .filter(({ name }) => typedKey === '' || searchKey(name).includes(typedKey))
    .slice(0, MAX_ROWS);

  function choose(name: string): void {
    overlay.closeThen(() => onChoose(name));
  }

  function save(): void {
    if (canSave) choose(normalizeText(typed));
  }

  return (
    <Sheet
      overlay={overlay}
      title={t(`archive.${kind}Title`)}
      action={
        removal && typedKey === '' ? (
          <Button
            kind="plain"
            label={removal.label}
            onPress={() => overlay.closeThen(removal.onPress)}
          />
        ) : (
          <Button label={t('common.save')} disabled={!canSave} onPress={save} />
        )
      }
    >
      {header}
      <TextField
        label={t(`common.${kind}`)}
        placeholder={choices.length > 0 ? t('archive.pickOrType') : undefined}
        limit={limit}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={save}
      />
      {rows.length > 0 && (
        <RowGroup>
          {rows.map(({ name, marker }) => (
            <ListRow key={name} label={name} marker={marker} onPress={() => choose(name)} />
          ))}
        </RowGroup>
      )}
    </Sheet>
  );
}
