import { type ReactElement } from 'react';

import { ChipGroup } from '@/components/ChipGroup';
import { SelectField } from '@/components/SelectField';
import { useCurrentTime } from '@/contexts/ClockContext';
import { getPresetTime, listPresetTimes } from '@/domain/agenda/followUpTime';
import { formatDateTime } from '@/domain/dates/formatDate';
import { useDatePicker } from '@/hooks/useDatePicker';

interface DateTimeFieldProps {
  label: string;
  value: number | null;
  onChange: (time: number) => void;
  onClear?: () => void;
  error?: string;
}

/** Opens the native picker, and offers Tomorrow, In 3 days and Next week beside it. */
export function DateTimeField({
  label,
  value,
  onChange,
  ...fieldProps
}: DateTimeFieldProps): ReactElement {
  const now = useCurrentTime();
  const pickTime = useDatePicker();

  async function handlePress(): Promise<void> {
    const time = await pickTime({
      title: label,
      mode: 'datetime',
      initialTime: value ?? getPresetTime(1, now),
    });
    if (time !== null) onChange(time);
  }

  return (
    <SelectField
      {...fieldProps}
      label={label}
      icon="calendar-outline"
      placeholder="Choose a date and time"
      value={value === null ? undefined : formatDateTime(value, now)}
      onPress={handlePress}
    >
      <ChipGroup
        label={`${label} shortcuts`}
        options={listPresetTimes(now)}
        value={value}
        onChange={onChange}
      />
    </SelectField>
  );
}
