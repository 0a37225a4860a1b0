import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';

import { toOptions } from '@/components/options';
import { formatMinutes } from '@/domain/dates/formatDuration';
import {
  EVENT_KIND_LABELS,
  EVENT_KINDS,
  eventFormSchema,
  type InterviewEventValues,
} from '@/domain/events/interviewEvent';
import { usePipelineEntry } from '@/hooks/usePipeline';

import { AttendeeField } from './AttendeeField';
import { OverlapBanner } from './OverlapBanner';
import { DateTimeField } from '../common/DateTimeField';
import { FormChipField } from '../common/FormChipField';
import { FormScreen, type RecordFormProps } from '../common/FormScreen';
import { FormTextField } from '../common/FormTextField';
import { OptionField } from '../common/OptionField';
import { ClosedEntryBanner } from '../pipeline/ClosedEntryBanner';

const KIND_OPTIONS = toOptions(EVENT_KINDS, EVENT_KIND_LABELS);
const DURATION_OPTIONS = [15, 30, 45, 60, 90, 120, 180, 240, 360].map((value) => ({
  value,
  label: formatMinutes(value),
}));

export function EventForm({
  initialValues,
  ...screenProps
}: RecordFormProps<InterviewEventValues & { id?: string }>): ReactElement {
  const form = useForm<InterviewEventValues>({
    defaultValues: initialValues,
    resolver: zodResolver(eventFormSchema),
  });
  const { control } = form;
  const entry = usePipelineEntry(initialValues.pipelineEntryId);
  const [kind, startsAt, durationMinutes] = useWatch({
    control,
    name: ['kind', 'startsAt', 'durationMinutes'],
  });

  return (
    <FormScreen form={form} {...screenProps}>
      <FormChipField control={control} name="kind" label="Kind" options={KIND_OPTIONS} />
      <Controller
        control={control}
        name="startsAt"
        render={({ field }) => (
          <DateTimeField label="Time" value={field.value} onChange={field.onChange} />
        )}
      />
      {entry && <ClosedEntryBanner stage={entry.stage} />}
      <OverlapBanner event={{ id: initialValues.id, kind, startsAt, durationMinutes }} />
      {entry && kind !== 'offerDeadline' && (
        <>
          <Controller
            control={control}
            name="durationMinutes"
            render={({ field }) => (
              <OptionField
                label="Duration"
                options={DURATION_OPTIONS}
                value={field.value}
                onChange={field.onChange}
                onClear={() => field.onChange(null)}
              />
            )}
          />
          <FormTextField
            control={control}
            name="location"
            label="Location"
            placeholder="An address, or Zoom"
            returnKeyType="done"
          />
          <Controller
            control={control}
            name="contactIds"
            render={({ field }) => (
              <AttendeeField entry={entry} value={field.value} onChange={field.onChange} />
            )}
          />
        </>
      )}
    </FormScreen>
  );
}
