import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { toOptions } from '@/components/options';
import { type DealValues, VERDICT_LABELS, VERDICTS } from '@/domain/deals/deal';
import { dealFormSchema, toDealFormValues } from '@/domain/deals/dealForm';

import { ConfidentialityNotice } from './ConfidentialityNotice';
import { FieldGrid } from './FieldGrid';
import { SIGNED_KEYBOARD_PROPS } from './signedKeyboardProps';
import { FormChipField } from '../common/FormChipField';
import { FormNoteField } from '../common/FormNoteField';
import { FormNumberField } from '../common/FormNumberField';
import { FormScreen, type RecordFormProps } from '../common/FormScreen';
import { FormTextField } from '../common/FormTextField';

export function DealForm({
  initialValues,
  ...screenProps
}: RecordFormProps<DealValues, string>): ReactElement {
  const form = useForm({
    defaultValues: toDealFormValues(initialValues),
    resolver: zodResolver(dealFormSchema),
  });
  const { control } = form;

  return (
    <FormScreen {...screenProps} form={form}>
      <ConfidentialityNotice />
      <FormTextField
        control={control}
        name="codeName"
        label="Code name"
        placeholder="Project Falcon"
        hint="Leave the client's name out. The rest is optional."
        autoFocus={initialValues.codeName === ''}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="industry"
        label="Industry"
        placeholder="Packaging, software, healthcare"
      />
      <FormTextField
        control={control}
        name="role"
        label="Your role"
        placeholder="Your side, and what you owned"
      />
      <FieldGrid>
        <FormNumberField control={control} unit="money" name="revenue" label="Revenue" />
        <FormNumberField
          control={control}
          unit="money"
          name="ebitda"
          label="EBITDA"
          {...SIGNED_KEYBOARD_PROPS}
        />
        <FormNumberField
          control={control}
          unit="money"
          name="enterpriseValue"
          label="Enterprise value"
        />
        <FormNumberField control={control} unit="money" name="debt" label="Debt" />
        <FormNumberField
          control={control}
          unit="percent"
          name="growth"
          label="Revenue growth"
          {...SIGNED_KEYBOARD_PROPS}
        />
      </FieldGrid>
      <FormNoteField
        control={control}
        name="thesis"
        label="Thesis"
        placeholder="Why a buyer would want this business"
      />
      <FormNoteField
        control={control}
        name="risks"
        label="Risks"
        placeholder="What could go wrong, and what limits it"
      />
      <FormChipField
        control={control}
        name="verdict"
        label="Would you invest?"
        options={toOptions(VERDICTS, VERDICT_LABELS)}
      />
      <FormNoteField
        control={control}
        name="verdictReason"
        label="Why"
        placeholder="Your reason, and the price you would pay"
      />
    </FormScreen>
  );
}
