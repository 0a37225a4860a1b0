import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement } from 'react';
import { Controller, useForm, type UseFormReturn, useWatch } from 'react-hook-form';

import { useCurrentTime } from '@/contexts/ClockContext';
import { useContent } from '@/contexts/ContentContext';
import { createEntryFormSchema, type PipelineEntryValues } from '@/domain/pipeline/pipelineEntry';

import { ClosedEntryBanner } from './ClosedEntryBanner';
import { STAGE_OPTIONS } from './useStageSheet';
import { FollowUpField } from '../common/FollowUpField';
import { FormNoteField } from '../common/FormNoteField';
import { FormScreen, type RecordFormProps } from '../common/FormScreen';
import { OptionField } from '../common/OptionField';

interface EntryFormProps<Output> extends RecordFormProps<PipelineEntryValues, Output> {
  renderFirmField: (form: UseFormReturn<PipelineEntryValues>) => ReactElement;
  shouldFocusNotes?: boolean;
}

export function EntryForm<Output>({
  initialValues,
  renderFirmField,
  shouldFocusNotes,
  ...screenProps
}: EntryFormProps<Output>): ReactElement {
  const headhunterOptions = useContent('headhunters').map(({ id, name }) => ({
    value: id,
    label: name,
  }));
  const form = useForm<PipelineEntryValues>({
    defaultValues: initialValues,
    resolver: zodResolver(createEntryFormSchema(initialValues, useCurrentTime())),
  });
  const { control } = form;
  const [stage, followUpAt] = useWatch({ control, name: ['stage', 'followUpAt'] });

  return (
    <FormScreen form={form} {...screenProps}>
      {renderFirmField(form)}
      <Controller
        control={control}
        name="stage"
        render={({ field }) => (
          <OptionField
            label="Stage"
            options={STAGE_OPTIONS}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <FollowUpField control={control} name="followUpAt" />
      {followUpAt !== null && <ClosedEntryBanner stage={stage} />}
      <Controller
        control={control}
        name="headhunterId"
        render={({ field }) => (
          <OptionField
            label="Headhunter"
            options={headhunterOptions}
            value={field.value}
            onChange={field.onChange}
            onClear={() => field.onChange(null)}
          />
        )}
      />
      <FormNoteField
        control={control}
        name="notes"
        label="Notes"
        autoFocus={shouldFocusNotes}
        placeholder="Why this firm, and what to ask"
      />
    </FormScreen>
  );
}
