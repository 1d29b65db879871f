import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import type { Picker, WheelProps } from '@/infrastructure/ports/system';
import { clockTimeOf, dateAt, type ClockTime } from '@/shared/core/clock-time';

export function askTime(time: ClockTime): Promise<ClockTime | null> {
  return new Promise((resolve, reject) => {
    DateTimePickerAndroid.open({
      mode: 'time',
      is24Hour: true,
      value: dateAt(time),
      onValueChange: (_, moment) => resolve(clockTimeOf(moment)),
      onDismiss: () => resolve(null),
      onError: reject,
    });
  });
}

export function TimeWheel({ value, onChange }: WheelProps<ClockTime>): ReactNode {
  return (
    <DateTimePicker
      mode="time"
      display="spinner"
      // The app writes times in 24 hours in both languages, and the wheel has no words.
      locale="tr"
      value={dateAt(value)}
      onValueChange={(_, moment) => onChange(clockTimeOf(moment))}
      style={{ alignSelf: 'center' }}
    />
  );
}

export const timePicker: Picker<ClockTime> =
  Platform.OS === 'android'
    ? { kind: 'dialog', ask: askTime }
    : { kind: 'wheel', Wheel: TimeWheel };
