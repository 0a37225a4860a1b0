import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactElement } from 'react';
import { Platform } from 'react-native';

import { type DatePicker, type DateRequest, type InlinePickerProps } from './DatePicker';

function openAndroidDialog(mode: 'date' | 'time', value: Date): Promise<Date | null> {
  return new Promise((resolve) => {
    DateTimePickerAndroid.open({
      mode,
      value,
      onValueChange: (_event, date) => resolve(date),
      onDismiss: () => resolve(null),
    });
  });
}

/** Android has no combined picker, so a date and time takes two dialogs. */
export async function pickAndroidDate({ mode, value }: DateRequest): Promise<Date | null> {
  const date = await openAndroidDialog('date', value);
  return date && mode === 'datetime' ? openAndroidDialog('time', date) : date;
}

export function IosInlinePicker({ mode, value, onChange }: InlinePickerProps): ReactElement {
  return (
    <DateTimePicker
      display="inline"
      style={{ alignSelf: 'center' }}
      mode={mode}
      value={value}
      onValueChange={(_event, date) => onChange(date)}
    />
  );
}

export const nativeDatePicker: DatePicker =
  Platform.OS === 'android'
    ? { presentation: 'dialog', pickDate: pickAndroidDate }
    : { presentation: 'inline', InlinePicker: IosInlinePicker };
