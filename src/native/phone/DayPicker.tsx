import { formatDay, type Day } from '@lorg/contract';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform, Pressable, Text, View } from 'react-native';
import type { DayPickerProps } from '../device';

/** The pickers work in the phone's time zone, where `toISOString` could give the day before. */
function toDay(date: Date): Day {
  const parts = [date.getFullYear(), date.getMonth() + 1, date.getDate()];
  return parts.map((part) => String(part).padStart(2, '0')).join('-');
}

export function DayPicker({ label, value, earliest, latest, onChange }: DayPickerProps): ReactNode {
  const picker = {
    value: new Date(`${value}T12:00:00`),
    minimumDate: new Date(`${earliest}T00:00:00`),
    maximumDate: new Date(`${latest}T23:59:59`),
    onValueChange: (_event: unknown, date: Date) => onChange(toDay(date)),
  };

  if (Platform.OS === 'ios') {
    return (
      <View className="min-h-12 items-start justify-center px-1">
        <DateTimePicker accessibilityLabel={label} mode="date" display="compact" {...picker} />
      </View>
    );
  }

  // Android's component reopens its dialog whenever a callback changes, so the dialog is called.
  return (
    <Pressable
      role="button"
      aria-label={`${label}: ${formatDay(value)}`}
      onPress={() => DateTimePickerAndroid.open({ mode: 'date', ...picker })}
      className="min-h-12 justify-center px-3 active:opacity-80"
    >
      <Text className="font-regular text-body text-ink">{formatDay(value)}</Text>
    </Pressable>
  );
}
