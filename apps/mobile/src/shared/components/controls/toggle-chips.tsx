import { useState, type ReactNode } from 'react';
import { toggled } from '@/shared/core/lists';
import { useTranslation } from '@/shared/i18n/use-translation';
import { Chip, ChipWrap } from './chip';

export interface ToggleOption<Value> {
  value: Value;
  label: string;
  /** It shows only once the student asks for more. */
  isFolded?: boolean;
}

export interface Toggle {
  key: string;
  label: string;
  isFolded: boolean;
  isOn: boolean;
  onPress: () => void;
}

/** A toggle for each option, which adds its value to those chosen or takes it out. */
export function togglesOf<Value extends string | number | null>(
  options: ToggleOption<Value>[],
  chosen: Value[],
  onChange: (chosen: Value[]) => void,
): Toggle[] {
  return options.map(({ value, label, isFolded = false }) => ({
    key: JSON.stringify(value),
    label,
    isFolded,
    isOn: chosen.includes(value),
    onPress: () => onChange(toggled(chosen, value)),
  }));
}

/** Chips of which several can be on. */
export function ToggleChips({ toggles }: { toggles: Toggle[] }): ReactNode {
  const { t } = useTranslation();
  const [showsAll, setShowsAll] = useState(false);
  // These stay when they are turned off, so that no chip moves under the finger.
  const [keysOnAtFirst] = useState(() => toggles.filter(({ isOn }) => isOn).map(({ key }) => key));
  const shown = toggles.filter(
    ({ key, isFolded }) => showsAll || !isFolded || keysOnAtFirst.includes(key),
  );

  return (
    <ChipWrap>
      {shown.map(({ key, label, isOn, onPress }) => (
        <Chip key={key} label={label} isOn={isOn} onPress={onPress} />
      ))}
      {shown.length < toggles.length && (
        <Chip
          icon="add"
          label={t('common.showMore', { count: toggles.length - shown.length })}
          onPress={() => setShowsAll(true)}
        />
      )}
    </ChipWrap>
  );
}
