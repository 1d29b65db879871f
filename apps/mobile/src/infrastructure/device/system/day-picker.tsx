import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import type { Picker, WheelProps } from '@/infrastructure/ports/system';
import { dayOf, startOf, type Day } from '@/shared/core/days';
import { useTranslation } from '@/shared/i18n/use-translation';

function startOfToday(): Date {
  return startOf(dayOf(new Date()));
}

export function askDay(day: Day): Promise<Day | null> {
  return new Promise((resolve, reject) => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: startOf(day),
      minimumDate: startOfToday(),
      onValueChange: (_, moment) => resolve(dayOf(moment)),
      onDismiss: () => resolve(null),
      onError: reject,
    });
  });
}

export function DayWheel({ value, onChange }: WheelProps<Day>): ReactNode {
  const { language } = useTranslation();
  return (
    <DateTimePicker
      mode="date"
      display="spinner"
      locale={language}
      value={startOf(value)}
      minimumDate={startOfToday()}
      onValueChange={(_, moment) => onChange(dayOf(moment))}
      style={{ alignSelf: 'center' }}
    />
  );
}

export const dayPicker: Picker<Day> =
  Platform.OS === 'android' ? { kind: 'dialog', ask: askDay } : { kind: 'wheel', Wheel: DayWheel };
