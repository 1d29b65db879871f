import { corners, sizes, space } from '@ramak/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useColors } from '@/shared/theme/colors';
import { Icon } from '../display/icon';
import { Text } from '../display/text';
import { Touchable } from './touchable';

interface PickerFieldProps {
  label: string;
  /** Empty if nothing is chosen. */
  value: string;
  placeholder: string;
  /** Stands before the value, as a subject's dot does. */
  marker?: ReactNode;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** A labelled value that is chosen in a sheet. */
export function PickerField({
  label,
  value,
  placeholder,
  marker,
  onPress,
  style,
}: PickerFieldProps): ReactNode {
  const colors = useColors();
  return (
    <Touchable
      label={`${label}, ${value || placeholder}`}
      onPress={onPress}
      style={[styles.field, { backgroundColor: colors.card, borderColor: colors.rule }, style]}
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
      <Icon name="down" color="textHint" size={sizes.smallIcon} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.control,
    paddingLeft: space.s12,
    paddingRight: space.s8,
    paddingVertical: space.s4,
    borderRadius: corners.control,
    borderWidth: 1,
  },
  text: { flex: 1 },
  valueRow: { flexDirection: 'row', alignItems: 'center', gap: space.s4 },
  value: { flexShrink: 1 },
});
