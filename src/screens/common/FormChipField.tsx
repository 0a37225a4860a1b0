import { type ReactElement } from 'react';
import {
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
  useController,
} from 'react-hook-form';

import { ChipGroup } from '@/components/ChipGroup';
import { Field } from '@/components/Field';
import { type Option } from '@/components/options';

interface FormChipFieldProps<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
  ParsedValues,
> {
  control: Control<Values, unknown, ParsedValues>;
  name: Name;
  label: string;
  options: readonly Option<FieldPathValue<Values, Name>>[];
}

export function FormChipField<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
  ParsedValues,
>({ control, name, label, options }: FormChipFieldProps<Values, Name, ParsedValues>): ReactElement {
  const { field } = useController({ control, name });
  return (
    <Field label={label}>
      <ChipGroup label={label} options={options} value={field.value} onChange={field.onChange} />
    </Field>
  );
}
