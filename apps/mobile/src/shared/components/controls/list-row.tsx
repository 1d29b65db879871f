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

interface RowText {
  label: string;
  icon?: IconName;
  /** Stands before the label, as a subject's dot does. */
  marker?: ReactNode;
  /** A second line under the label. */
  detail?: string;
  /** Shown at the right, or under the label in large text. */
  value?: string;
  isDestructive?: boolean;
}

interface ListRowProps extends RowText {
  /** Without it, the row cannot be tapped. */
  onPress?: () => void;
  endIcon?: IconName;
  disabled?: boolean;
}

export function ListRow({ onPress, endIcon, disabled, ...text }: ListRowProps): ReactNode {
  const content = (
    <RowContent {...text}>
      {endIcon && <Icon name={endIcon} color="textHint" size={18} />}
    </RowContent>
  );
  if (!onPress) return <View accessible>{content}</View>;
  return (
    <Touchable label={spokenLabel(text)} disabled={disabled} onPress={onPress}>
      {content}
    </Touchable>
  );
}

/** A row that opens another screen or a sheet. */
export function LinkRow(props: RowText & { onPress: () => void }): ReactNode {
  return <ListRow endIcon="forward" {...props} />;
}

interface ChoiceRowProps extends RowText {
  isChosen: boolean;
  onPress: () => void;
  disabled?: boolean;
}

export function ChoiceRow({ isChosen, onPress, disabled, ...text }: ChoiceRowProps): ReactNode {
  const colors = useColors();
  return (
    <Touchable
      role="radio"
      label={spokenLabel(text)}
      aria-checked={isChosen}
      disabled={disabled}
      onPress={onPress}
      style={isChosen && { backgroundColor: colors.accentTint }}
    >
      <RowContent {...text}>
        <View style={styles.tick}>{isChosen && <Icon name="tick" color="accent" />}</View>
      </RowContent>
    </Touchable>
  );
}

interface SwitchRowProps extends RowText {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ isOn, onChange, ...text }: SwitchRowProps): ReactNode {
  const colors = useColors();
  return (
    <Touchable
      role="switch"
      label={spokenLabel(text)}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
    >
      <RowContent {...text}>
        <View aria-hidden style={styles.ignoresTouches}>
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

/** Rows in one card, with dividers between them. */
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
  marker,
  detail,
  value,
  isDestructive,
  children,
}: RowText & { children: ReactNode }): ReactNode {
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
      {marker}
      <View style={styles.text}>
        <Text color={isDestructive ? 'error' : 'text'}>{label}</Text>
        {detail !== undefined && <Note>{detail}</Note>}
        {hasLargeText && valueText}
      </View>
      {!hasLargeText && valueText}
      {children}
    </View>
  );
}

function spokenLabel({ label, detail, value }: RowText): string {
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
  text: { flex: 1 },
  tick: { width: sizes.icon },
  ignoresTouches: { pointerEvents: 'none' },
});
