import { useState, type ReactNode } from 'react';
import { useAction } from '@/application/hooks/use-action';
import type { Picker } from '@/infrastructure/ports/system';
import { Button } from '@/shared/components/controls/button';
import { LinkRow } from '@/shared/components/controls/list-row';
import type { IconName } from '@/shared/components/display/icon-names';
import { Sheet } from '@/shared/components/overlays/sheet';
import { useOverlay } from '@/shared/components/overlays/use-overlay';
import { Banner } from '@/shared/components/status/banner';
import { useTranslation } from '@/shared/i18n/use-translation';

interface PickerRowProps<Value> {
  icon: IconName;
  label: string;
  /** The present setting in words. */
  text: string;
  picker: Picker<Value>;
  /** What the picker shows as it opens. */
  initialValue: Value;
  onPick: (value: Value) => void;
}

/** A row that opens the system's time or date picker. */
export function PickerRow<Value>({
  icon,
  label,
  text,
  picker,
  initialValue,
  onPick,
}: PickerRowProps<Value>): ReactNode {
  const { t } = useTranslation();
  const sheet = useOverlay();
  const [wheelValue, setWheelValue] = useState(initialValue);

  const pick = useAction('open picker', async () => {
    if (picker.kind === 'wheel') {
      setWheelValue(initialValue);
      sheet.open();
      return;
    }
    const value = await picker.ask(initialValue);
    if (value !== null) onPick(value);
  });

  const saveWheelValue = (): void => sheet.closeThen(() => onPick(wheelValue));

  return (
    <>
      <LinkRow icon={icon} label={label} value={text} onPress={pick.run} />
      <Banner message={pick.message} />
      {picker.kind === 'wheel' && (
        <Sheet
          overlay={sheet}
          title={label}
          action={<Button label={t('common.save')} onPress={saveWheelValue} />}
        >
          <picker.Wheel value={wheelValue} onChange={setWheelValue} />
        </Sheet>
      )}
    </>
  );
}
