import { palettes, sizes, space } from '@ramak/tokens';
import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { useColors } from '@/shared/theme/colors';
import { useLayout } from '@/shared/theme/use-layout';
import { cardSurface } from '../display/card';
import { Icon } from '../display/icon';
import type { IconName } from '../display/icon-names';
import { Note, Text } from '../display/text';
import { Touchable } from './touchable';

interface RowWords {
  label: string;
  icon?: IconName;
  /** A second line under the label. */
  detail?: string;
  /** Stands at the right, or under the label in large text. */
  value?: string;
  isDestructive?: boolean;
}

interface ListRowProps extends RowWords {
  /** Without it, the row only shows its words. */
  onPress?: () => void;
  endIcon?: IconName;
  disabled?: boolean;
}

export function ListRow({ onPress, endIcon, disabled, ...words }: ListRowProps): ReactNode {
  const content = (
    <RowContent {...words}>
      {endIcon && <Icon name={endIcon} color="textHint" size={18} />}
    </RowContent>
  );
  if (!onPress) return <View accessible>{content}</View>;
  return (
    <Touchable label={spoken(words)} disabled={disabled} onPress={onPress}>
      {content}
    </Touchable>
  );
}

/** A row that opens another screen or a sheet. */
export function LinkRow(props: RowWords & { onPress: () => void }): ReactNode {
  return <ListRow endIcon="forward" {...props} />;
}

interface ChoiceRowProps extends RowWords {
  isChosen: boolean;
  onPress: () => void;
  disabled?: boolean;
}

export function ChoiceRow({ isChosen, onPress, disabled, ...words }: ChoiceRowProps): ReactNode {
  const colors = useColors();
  return (
    <Touchable
      role="radio"
      label={spoken(words)}
      aria-checked={isChosen}
      disabled={disabled}
      onPress={onPress}
      style={isChosen && { backgroundColor: colors.accentTint }}
    >
      <RowContent {...words}>
        <View style={styles.tick}>{isChosen && <Icon name="tick" color="accent" />}</View>
      </RowContent>
    </Touchable>
  );
}

interface SwitchRowProps extends RowWords {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ isOn, onChange, ...words }: SwitchRowProps): ReactNode {
  const colors = useColors();
  return (
    <Touchable
      role="switch"
      label={spoken(words)}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
    >
      <RowContent {...words}>
        <View aria-hidden style={styles.untouchable}>
          <Switch
            value={isOn}
            trackColor={{ true: colors.accent, false: colors.edge }}
            thumbColor={palettes.light.card}
          />
        </View>
      </RowContent>
    </Touchable>
  );
}

/** Rows in one card, with a line between each two. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  const colors = useColors();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={[cardSurface(colors), styles.group]}>
      {rows.map((row, index) => (
        <View key={row.key} style={index > 0 && { borderTopWidth: 1, borderTopColor: colors.rule }}>
          {row}
        </View>
      ))}
    </View>
  );
}

function RowContent({
  label,
  icon,
  detail,
  value,
  isDestructive,
  children,
}: RowWords & { children: ReactNode }): ReactNode {
  const colors = useColors();
  const { hasLargeText } = useLayout();
  const valueText = value !== undefined && <Note>{value}</Note>;

  return (
    <View style={[styles.row, detail !== undefined && styles.tallRow]}>
      {icon && (
        <View
          style={[
            styles.icon,
            { backgroundColor: isDestructive ? colors.errorTint : colors.accentTint },
          ]}
        >
          <Icon name={icon} color={isDestructive ? 'error' : 'accent'} size={18} />
        </View>
      )}
      <View style={styles.words}>
        <Text color={isDestructive ? 'error' : 'text'}>{label}</Text>
        {detail !== undefined && <Note>{detail}</Note>}
        {hasLargeText && valueText}
      </View>
      {!hasLargeText && valueText}
      {children}
    </View>
  );
}

function spoken({ label, detail, value }: RowWords): string {
  return [label, detail, value].filter(Boolean).join(', ');
}

const styles = StyleSheet.create({
  group: { overflow: 'hidden' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s12,
    minHeight: sizes.bar,
    paddingHorizontal: space.s16,
    paddingVertical: space.s8,
  },
  tallRow: { minHeight: 72 },
  icon: { width: 32, height: 32, alignItems: 'center', justifyContent: 'center', borderRadius: 8 },
  words: { flex: 1 },
  tick: { width: sizes.icon },
  untouchable: { pointerEvents: 'none' },
});
