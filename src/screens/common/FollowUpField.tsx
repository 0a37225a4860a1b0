import { type ReactElement } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';

import { useReminders } from '@/contexts/RemindersContext';

import { DateTimeField } from './DateTimeField';

/** A form's follow-up time. Choosing the first one asks for permission to send reminders. */
export function FollowUpField<Values extends FieldValues>(props: {
  control: Control<Values>;
  name: FieldPath<Values>;
}): ReactElement {
  const { field, fieldState } = useController(props);
  const { requestPermission } = useReminders();

  function handleChange(time: number): void {
    field.onChange(time);
    void requestPermission();
  }

  return (
    <DateTimeField
      label="Follow-up"
      value={field.value}
      error={fieldState.error?.message}
      onChange={handleChange}
      onClear={() => field.onChange(null)}
    />
  );
}
