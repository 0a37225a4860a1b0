import { type ReactElement } from 'react';
import { Controller, type UseFormReturn, useWatch } from 'react-hook-form';

import { Banner } from '@/components/Banner';
import { Column } from '@/components/Layout';
import { NO_EMPLOYER } from '@/domain/contacts/contact';
import { type PipelineEntryValues } from '@/domain/pipeline/pipelineEntry';
import { useFirmOptions } from '@/hooks/useEmployerOptions';
import { useTrackedFirmIds } from '@/hooks/usePipeline';

import { FirmField } from '../common/FirmField';

export function NewEntryFirmField({
  form,
}: {
  form: UseFormReturn<PipelineEntryValues>;
}): ReactElement {
  const options = useFirmOptions();
  const trackedFirmIds = useTrackedFirmIds();
  const firmId = useWatch({ control: form.control, name: 'firmId' });

  return (
    <Column gap="sm">
      <Controller
        control={form.control}
        name="firmName"
        render={({ field, fieldState }) => (
          <FirmField
            ref={field.ref}
            autoFocus
            options={options}
            error={fieldState.error?.message}
            value={{ ...NO_EMPLOYER, company: field.value, firmId }}
            onChange={(employer) => {
              form.setValue('firmId', employer.firmId);
              field.onChange(employer.company);
            }}
          />
        )}
      />
      {firmId !== null && trackedFirmIds?.has(firmId) && (
        <Banner
          tone="info"
          icon="funnel-outline"
          title="Already in your pipeline"
          message="Saving opens that entry and adds what you enter here to it."
        />
      )}
    </Column>
  );
}
