import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';

import { type ContactValues, createContactFormSchema } from '@/domain/contacts/contact';
import { resolveEmployer } from '@/domain/contacts/employerOptions';
import { useEmployerOptions } from '@/hooks/useEmployerOptions';

import { FirmField } from '../common/FirmField';
import { FormNoteField } from '../common/FormNoteField';
import { FormScreen, type RecordFormProps } from '../common/FormScreen';
import { FormTextField } from '../common/FormTextField';

/** Autofill would offer the candidate's own details, not the contact's. */
const NAME_PROPS = { autoCapitalize: 'words', autoComplete: 'off', autoCorrect: false } as const;
const ADDRESS_PROPS = { ...NAME_PROPS, autoCapitalize: 'none' } as const;

export function ContactForm<Output>({
  initialValues,
  onSave,
  ...screenProps
}: RecordFormProps<ContactValues, Output>): ReactElement {
  const options = useEmployerOptions();
  const form = useForm<ContactValues>({
    defaultValues: initialValues,
    resolver: zodResolver(createContactFormSchema(initialValues)),
  });
  const { control, setValue } = form;
  const [pipelineEntryId, firmId, headhunterId] = useWatch({
    control,
    name: ['pipelineEntryId', 'firmId', 'headhunterId'],
  });

  return (
    <FormScreen
      {...screenProps}
      form={form}
      onSave={(values) => onSave({ ...values, ...resolveEmployer(values, options) })}
    >
      <FormTextField
        control={control}
        name="name"
        label="Name"
        autoFocus={initialValues.name === ''}
        {...NAME_PROPS}
      />
      <Controller
        control={control}
        name="company"
        render={({ field, fieldState }) => (
          <FirmField
            ref={field.ref}
            options={options}
            error={fieldState.error?.message}
            value={{ company: field.value, pipelineEntryId, firmId, headhunterId }}
            onChange={(employer) => {
              setValue('pipelineEntryId', employer.pipelineEntryId);
              setValue('firmId', employer.firmId);
              setValue('headhunterId', employer.headhunterId);
              field.onChange(employer.company);
            }}
          />
        )}
      />
      <FormTextField
        control={control}
        name="role"
        label="Role"
        placeholder="Associate, VP, recruiter"
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="source"
        label="Source"
        placeholder="How you know them"
      />
      <FormTextField
        control={control}
        name="email"
        label="Email"
        inputMode="email"
        {...ADDRESS_PROPS}
      />
      <FormTextField
        control={control}
        name="phone"
        label="Phone"
        inputMode="tel"
        {...ADDRESS_PROPS}
      />
      <FormTextField
        control={control}
        name="linkedinUrl"
        label="LinkedIn"
        placeholder="linkedin.com/in/name"
        inputMode="url"
        {...ADDRESS_PROPS}
      />
      <FormNoteField
        control={control}
        name="notes"
        label="Notes"
        placeholder="Background, deals and what you have in common"
      />
    </FormScreen>
  );
}
