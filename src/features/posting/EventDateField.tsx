import { useDevice } from '@/native';
import { FIELD_BOX, FieldFrame } from '@/ui';
import { earliestEventDate, todayInIreland } from '@lorg/contract';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { useEditorForm } from './formValues';

export function EventDateField(): ReactNode {
  const { DayPicker } = useDevice();
  const { control } = useEditorForm();
  const { field, fieldState } = useController({ control, name: 'eventDate' });
  const label = `Date ${useWatch({ control, name: 'type' }) ?? 'lost or found'}`;
  // An old listing keeps its date, which the picker would otherwise move into range.
  const earliest = field.value < earliestEventDate() ? field.value : earliestEventDate();

  return (
    <FieldFrame label={label} error={fieldState.error?.message}>
      <View className={`${FIELD_BOX} border-line-strong`}>
        <DayPicker
          label={label}
          value={field.value}
          earliest={earliest}
          latest={todayInIreland()}
          onChange={field.onChange}
        />
      </View>
    </FieldFrame>
  );
}
