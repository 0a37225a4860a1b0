import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { toOptions } from '@/components/options';
import { SelectField } from '@/components/SelectField';
import { useCurrentTime } from '@/contexts/ClockContext';
import {
  CHANNEL_LABELS,
  CHANNELS,
  createOutreachFormSchema,
  type OutreachValues,
} from '@/domain/contacts/outreach';
import { type CalendarDay, getDayStart, toCalendarDay } from '@/domain/dates/calendarDay';
import { formatDay } from '@/domain/dates/formatDate';
import { useDatePicker } from '@/hooks/useDatePicker';

import { FollowUpField } from '../common/FollowUpField';
import { FormChipField } from '../common/FormChipField';
import { FormNoteField } from '../common/FormNoteField';
import { FormScreen, type RecordFormProps } from '../common/FormScreen';

const CHANNEL_OPTIONS = toOptions(CHANNELS, CHANNEL_LABELS);

export function OutreachForm({
  initialValues,
  ...screenProps
}: RecordFormProps<OutreachValues>): ReactElement {
  const now = useCurrentTime();
  const pickTime = useDatePicker();
  const form = useForm<OutreachValues>({
    defaultValues: initialValues,
    resolver: zodResolver(createOutreachFormSchema(initialValues, now)),
  });
  const { control, setValue } = form;

  async function changeDate(date: CalendarDay): Promise<void> {
    const time = await pickTime({ title: 'Date', mode: 'date', initialTime: getDayStart(date) });
    if (time !== null)
      setValue('date', toCalendarDay(time), { shouldDirty: true, shouldValidate: true });
  }

  return (
    <FormScreen form={form} {...screenProps}>
      <FormChipField control={control} name="channel" label="Channel" options={CHANNEL_OPTIONS} />
      <Controller
        control={control}
        name="date"
        render={({ field, fieldState }) => (
          <SelectField
            label="Date"
            error={fieldState.error?.message}
            icon="calendar-outline"
            value={formatDay(field.value, now)}
            onPress={() => changeDate(field.value)}
          />
        )}
      />
      <FormNoteField
        control={control}
        name="summary"
        label="Summary"
        placeholder="What they said, and what you promised"
      />
      <FollowUpField control={control} name="followUpAt" />
    </FormScreen>
  );
}
