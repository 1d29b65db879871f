import { corners, sizes, space } from '@ramak/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '@/shared/theme/colors';
import { Icon } from '../display/icon';
import { Text } from '../display/text';
import type { NamedAction } from '../status/banner';
import { Touchable } from './touchable';

interface PickerFieldProps {
  label: string;
  /** Empty if nothing is chosen. */
  value: string;
  placeholder: string;
  /** Stands before the value, as a subject's dot does. */
  marker?: ReactNode;
  onPress: () => void;
  /** A keyboard key in place of the arrow, for a value that can also be typed. */
  typing?: NamedAction;
}

/** A labelled value that is chosen in a sheet. */
export function PickerField({
  label,
  value,
  placeholder,
  marker,
  onPress,
  typing,
}: PickerFieldProps): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.field, { backgroundColor: colors.card, borderColor: colors.rule }]}>
      <Touchable
        label={`${label}, ${value || placeholder}`}
        onPress={onPress}
        style={[styles.picker, !typing && styles.withArrow]}
      >
        <View style={styles.text}>
          <Text kind="tag" color="textHint">
            {label}
          </Text>
          <View style={styles.valueRow}>
            {value !== '' && marker}
            <Text
              kind="small"
              color={value ? 'text' : 'textHint'}
              numberOfLines={2}
              style={styles.value}
            >
              {value || placeholder}
            </Text>
          </View>
        </View>
        {!typing && <Icon name="down" color="textHint" size={sizes.smallIcon} />}
      </Touchable>
      {typing && (
        <Touchable {...typing} style={styles.key}>
          <Icon name="keyboard" color="accent" />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexGrow: 1,
    flexDirection: 'row',
    minHeight: sizes.control,
    overflow: 'hidden',
    borderRadius: corners.control,
    borderWidth: 1,
  },
  picker: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.s12,
    paddingVertical: space.s4,
  },
  withArrow: { paddingRight: space.s8 },
  key: { alignItems: 'center', justifyContent: 'center', width: sizes.target },
  text: { flex: 1 },
  valueRow: { flexDirection: 'row', alignItems: 'center', gap: space.s4 },
  value: { flexShrink: 1 },
});
